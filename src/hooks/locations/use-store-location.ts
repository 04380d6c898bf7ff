import { useQueryClient } from '@tanstack/react-query';

import { getListLocationsQueryKey } from '@/lib/api/generated/endpoints/locations';
import type { LocationResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { upsertById } from '@/lib/upsert-by-id';

/** Returns the `onSuccess` handler for a mutation that responds with a changed or joined location. */
export function useStoreLocation(): (location: LocationResponse) => void {
  const queryClient = useQueryClient();
  return (location) => {
    queryClient.setQueryData<LocationResponse[]>(
      getListLocationsQueryKey(),
      (locations) => locations && upsertById(locations, location),
    );
    // The extender advice follows from the layout, and pause states from the time zone.
    void invalidateTopics(queryClient, location.id, ['location', 'nodes', 'devices', 'profiles']);
  };
}
