import { useNavigation } from '@react-navigation/native';

import { useLocationSelection } from '@/contexts/current-location-context';

export const LOCATION_HOME_STATE = {
  index: 1,
  routes: [{ name: 'Locations' as const }, { name: 'Tabs' as const }],
};

/** Returns a function that makes a location the current one and shows its Home. */
export function useOpenLocation(): (locationId: string) => void {
  const navigation = useNavigation();
  const { selectLocation } = useLocationSelection();

  return (locationId) => {
    selectLocation(locationId);
    navigation.reset(LOCATION_HOME_STATE);
  };
}
