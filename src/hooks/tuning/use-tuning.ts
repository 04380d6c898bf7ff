import {
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { ApiError } from '@/lib/api/api-error';
import {
  getGetTuningQueryKey,
  getListTuningChangesQueryKey,
  listTuningChanges,
  useGetTuning,
  useUpdateTuning,
} from '@/lib/api/generated/endpoints/tuning';
import type { TuningChangeResponse, TuningStatus } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

export function useTuningStatus(): UseQueryResult<TuningStatus, ApiError> {
  return useGetTuning<TuningStatus>(useLocationId(), { query: PERSISTED_QUERY });
}

export function useSaveTuning(): ReturnType<typeof useUpdateTuning<ApiError>> {
  const queryClient = useQueryClient();
  return useUpdateTuning({
    mutation: {
      onSuccess: (status, { locationId }) =>
        queryClient.setQueryData(getGetTuningQueryKey(locationId), status),
    },
  });
}

/** Returns the changes that have been loaded so far, newest first. */
export function useTuningChanges(): UseInfiniteQueryResult<TuningChangeResponse[], ApiError> {
  const locationId = useLocationId();
  return usePagedQuery(getListTuningChangesQueryKey(locationId), (cursor, signal) =>
    listTuningChanges(locationId, { cursor }, { signal }),
  );
}
