import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import type { ApiError } from '@/lib/api/api-error';
import {
  getGetSpeedSettingsQueryKey,
  useGetSpeedSettings,
  useUpdateSpeedSettings,
} from '@/lib/api/generated/endpoints/speed-tests';
import type { SpeedSettings } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

export function useSpeedSettings(): UseQueryResult<SpeedSettings, ApiError> {
  return useGetSpeedSettings<SpeedSettings>(useLocationId(), { query: PERSISTED_QUERY });
}

export function usePlanSpeed(): number | null {
  return useSpeedSettings().data?.planSpeedMbps ?? null;
}

export function useSaveSpeedSettings(): ReturnType<typeof useUpdateSpeedSettings<ApiError>> {
  const queryClient = useQueryClient();
  return useUpdateSpeedSettings({
    mutation: {
      onSuccess: (settings, { locationId }) =>
        queryClient.setQueryData(getGetSpeedSettingsQueryKey(locationId), settings),
    },
  });
}
