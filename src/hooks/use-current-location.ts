import { useLocationSelection } from '@/contexts/current-location-context';
import type { Location } from '@/lib/api/generated/models';

import { useLocations } from './use-locations';

/** Undefined while no location is open or the list has not loaded. */
export function useCurrentLocation(): Location | undefined {
  const { locationId } = useLocationSelection();
  return useLocations().data?.find((location) => location.id === locationId);
}
