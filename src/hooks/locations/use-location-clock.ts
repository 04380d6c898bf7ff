import { getCalendars } from 'expo-localization';

import { useNow } from '@/hooks/use-now';
import type { LocationClock } from '@/lib/text/format-time';

import { useCurrentLocation } from './use-current-location';

/** Returns what the `format-time` functions need to state a time on the current location's clock. */
export function useLocationClock(): LocationClock {
  const now = useNow();
  const location = useCurrentLocation();
  // Unlike one offset, the phone's own zone is also right before a daylight-saving change.
  const isPhoneZone = location?.timeZone === getCalendars()[0].timeZone;
  return { now, utcOffsetMinutes: isPhoneZone ? undefined : location?.utcOffsetMinutes };
}
