import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { ApiError } from '@/lib/api/api-error';
import { getListActivityQueryKey, listActivity } from '@/lib/api/generated/endpoints/activity';
import type { ActivityEntryResponse } from '@/lib/api/generated/models';

export function useActivity(): UseInfiniteQueryResult<ActivityEntryResponse[], ApiError> {
  const locationId = useLocationId();
  return usePagedQuery(getListActivityQueryKey(locationId), (cursor, signal) =>
    listActivity(locationId, { cursor }, { signal }),
  );
}
