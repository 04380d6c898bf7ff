import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useLocationSelection } from '@/contexts/current-location-context';
import { useServices } from '@/contexts/services-context';
import { isLocationQuery } from '@/lib/api/invalidation';
import { clearLocationData } from '@/lib/storage/session-storage';

import { useLocations } from './use-locations';

/** Deletes the data of a location that leaves the user's list, and closes it if it is open. */
export function useLostLocationCleanup(): void {
  const queryClient = useQueryClient();
  const { keystore } = useServices();
  const { locationId, selectLocation } = useLocationSelection();
  const { data: locations, isFetchedAfterMount, isSuccess } = useLocations();
  const knownIds = useRef([locationId, ...(locations ?? []).map(({ id }) => id)]);

  useEffect(() => {
    // The restored list may predate the last opened location.
    if (!isFetchedAfterMount || !isSuccess) {
      return;
    }
    const currentIds = locations.map(({ id }) => id);
    for (const id of new Set(knownIds.current)) {
      if (id === null || currentIds.includes(id)) {
        continue;
      }
      queryClient.removeQueries({ predicate: (query) => isLocationQuery(query, id) });
      void clearLocationData(keystore, id);
      if (id === locationId) {
        selectLocation(null);
      }
    }
    knownIds.current = currentIds;
  }, [
    locations,
    isFetchedAfterMount,
    isSuccess,
    locationId,
    selectLocation,
    queryClient,
    keystore,
  ]);
}
