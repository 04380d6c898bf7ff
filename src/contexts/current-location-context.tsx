import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { LAST_LOCATION_KEY } from '@/lib/storage/storage-keys';

import { useRequiredContext } from './use-required-context';

interface LocationSelection {
  locationId: string | null;
  selectLocation(locationId: string | null): void;
}

const LocationSelectionContext = createContext<LocationSelection | null>(null);

/** Holds the location that the tabs show, and remembers it for the next start. */
export function CurrentLocationProvider({ children }: PropsWithChildren): ReactElement | null {
  // Undefined until the stored value has been read.
  const [locationId, setLocationId] = useState<string | null>();

  useEffect(() => {
    AsyncStorage.getItem(LAST_LOCATION_KEY).then(setLocationId, () => setLocationId(null));
  }, []);

  const selectLocation = useCallback((newLocationId: string | null) => {
    setLocationId(newLocationId);
    void (newLocationId === null
      ? AsyncStorage.removeItem(LAST_LOCATION_KEY)
      : AsyncStorage.setItem(LAST_LOCATION_KEY, newLocationId));
  }, []);

  if (locationId === undefined) {
    return null;
  }
  return (
    <LocationSelectionContext value={{ locationId, selectLocation }}>
      {children}
    </LocationSelectionContext>
  );
}

export function useLocationSelection(): LocationSelection {
  return useRequiredContext(LocationSelectionContext, 'CurrentLocationProvider');
}

/** The current location's id, for screens of the navigator's `location` group. */
export function useLocationId(): string {
  const { locationId } = useLocationSelection();
  if (locationId === null) {
    throw new Error('useLocationId requires a screen of the location group');
  }
  return locationId;
}
