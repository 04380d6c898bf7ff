import { useQueryClient } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { isLocationQuery } from '@/lib/api/invalidation';

/** Returns a function that refetches everything shown of the current location, for pull to refresh. */
export function useRefreshLocation(): () => Promise<void> {
  const queryClient = useQueryClient();
  const locationId = useLocationId();
  return () =>
    queryClient.invalidateQueries({
      predicate: (query) =>
        query.queryKey[0] === '/locations' || isLocationQuery(query, locationId),
    });
}
