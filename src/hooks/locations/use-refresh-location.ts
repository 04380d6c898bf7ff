import { type Query, useQueryClient } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { isLocationQuery } from '@/lib/api/invalidation';

/** Returns an `onRefresh` that refetches every mounted query of the current location. */
export function useRefreshLocation(): () => Promise<void> {
  const queryClient = useQueryClient();
  const locationId = useLocationId();
  const predicate = (query: Query): boolean =>
    query.queryKey[0] === '/locations' || isLocationQuery(query, locationId);

  return usePullToRefresh(() =>
    queryClient.invalidateQueries({ predicate }, { throwOnError: true }).then(
      () => ({ error: null }),
      (error: Error) => ({ error }),
    ),
  );
}
