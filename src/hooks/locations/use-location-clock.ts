import { getCalendars } from 'expo-localization';

import { useNow } from '@/hooks/use-now';
import type { LocationClock } from '@/lib/text/format-time';

import { useCurrentLocation } from './use-current-location';

/** Returns what the `format-time` functions need to state a time on the current location's clock. */
export function useLocationClock(): LocationClock {
  const now = useNow();
  const location = useCurrentLocation();
  // The phone's own zone formats faster on Hermes, which rejects an offset as a time zone.
  const isPhoneZone = location?.timeZone === getCalendars()[0].timeZone;
  return { now, zone: isPhoneZone ? undefined : location?.utcOffsetPeriods };
}
