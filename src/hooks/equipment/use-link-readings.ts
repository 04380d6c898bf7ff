import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { useManagement } from '@/hooks/use-management';
import type { ApiError } from '@/lib/api/api-error';
import { SELF_REPORTING_QUERY } from '@/lib/api/failed-refetch';
import { useReadNodeLinks } from '@/lib/api/generated/endpoints/nodes';
import type { NodeResponse } from '@/lib/api/generated/models';

const READING_INTERVAL_MS = 2000;

/** Polls the gateway for its links while the screen is visible. No reading outlives the screen. */
export function useLinkReadings(): UseQueryResult<NodeResponse[], ApiError> {
  const isFocused = useIsFocused();
  const { isEnabled } = useManagement();
  return useReadNodeLinks<NodeResponse[]>(useLocationId(), {
    query: {
      ...SELF_REPORTING_QUERY,
      enabled: isFocused && isEnabled,
      refetchInterval: READING_INTERVAL_MS,
      staleTime: 0,
      gcTime: 0,
    },
  });
}
