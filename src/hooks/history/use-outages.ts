import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { ApiError } from '@/lib/api/api-error';
import {
  getListOutagesQueryKey,
  listOutages,
  useGetOutageSummary,
} from '@/lib/api/generated/endpoints/outages';
import type { OutageResponse, OutageSummary } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

// The totals grow during an outage without any event.
const ONGOING_REFETCH_INTERVAL_MS = 30_000;

export function useOutages(): UseInfiniteQueryResult<OutageResponse[], ApiError> {
  const locationId = useLocationId();
  return usePagedQuery(getListOutagesQueryKey(locationId), (cursor, signal) =>
    listOutages(locationId, { cursor }, { signal }),
  );
}

export function useOutageSummary(isOngoing: boolean): UseQueryResult<OutageSummary, ApiError> {
  return useGetOutageSummary<OutageSummary>(useLocationId(), {
    query: { ...PERSISTED_QUERY, refetchInterval: isOngoing && ONGOING_REFETCH_INTERVAL_MS },
  });
}
