import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useLocationSelection } from '@/contexts/current-location-context';
import { getListLocationsQueryKey } from '@/lib/api/generated/endpoints/locations';
import type { LocationResponse } from '@/lib/api/generated/models';

/** Returns a function that closes and unlists a location that the user has deleted or left. */
export function useDropLocation(): (locationId: string) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { locationId: openLocationId } = useLocationSelection();

  return (locationId) => {
    if (locationId === openLocationId) navigation.reset({ routes: [{ name: 'Locations' }] });
    // Leaving the list also deletes the location's cached data and stored password.
    queryClient.setQueryData<LocationResponse[]>(getListLocationsQueryKey(), (locations) =>
      locations?.filter(({ id }) => id !== locationId),
    );
  };
}
