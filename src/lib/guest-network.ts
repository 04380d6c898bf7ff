import type { WifiCredentials } from '@/lib/schemas/wifi-schema';
import { formatMoment, type LocationClock } from '@/lib/text/format-time';

import type { GuestNetworkResponse } from './api/generated/models';

/** Returns null unless the network is on. A copy stored for offline use can outlive its end time. */
export function getGuestCredentials(
  guest: GuestNetworkResponse,
  now: number,
): WifiCredentials | null {
  const hasEnded = guest.endsAt !== null && Date.parse(guest.endsAt) <= now;
  return guest.isEnabled && !hasEnded && guest.password !== null
    ? { ssid: guest.ssid, password: guest.password }
    : null;
}

export function describeGuestStatus(
  guest: GuestNetworkResponse,
  { now, zone }: LocationClock,
): string {
  if (!getGuestCredentials(guest, now)) return 'Off';
  return guest.endsAt ? `On until ${formatMoment(guest.endsAt, now, zone)}` : 'On';
}
