import { useLocationSelection } from '@/contexts/current-location-context';
import type { LocationResponse } from '@/lib/api/generated/models';

import { useLocations } from './use-locations';

/** Undefined while no location is open or the list has not loaded. */
export function useCurrentLocation(): LocationResponse | undefined {
  const { locationId } = useLocationSelection();
  return useLocations().data?.find((location) => location.id === locationId);
}
