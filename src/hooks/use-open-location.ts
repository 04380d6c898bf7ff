import { useNavigation } from '@react-navigation/native';

import { useLocationSelection } from '@/contexts/current-location-context';

/** Returns a function that makes a location the current one and shows its Home. */
export function useOpenLocation(): (locationId: string) => void {
  const navigation = useNavigation();
  const { selectLocation } = useLocationSelection();

  return (locationId) => {
    selectLocation(locationId);
    navigation.reset({ index: 1, routes: [{ name: 'Locations' }, { name: 'Tabs' }] });
  };
}
