import type { AdminRole, LocationResponse } from '@/lib/api/generated/models';
import { SETUP_STEP_COUNT } from '@/lib/setup-steps';

import { formatCount, joinDetails } from './format-quantity';
import { formatMoment, formatTimeAgo } from './format-time';
import { formatMbps } from './speed-text';

export const ROLE_LABELS: Record<AdminRole, string> = { owner: 'Owner', admin: 'Admin' };

export const RELEASED_GATEWAY_NOTICE =
  'Your Wi-Fi keeps its name and password until someone sets the gateway up again. Reset it to factory settings before you return it or give it away.';

export function describeLocation({ deviceCount, role }: LocationResponse): string {
  return joinDetails(
    deviceCount === 0 ? 'No devices yet' : formatCount(deviceCount, 'device'),
    ROLE_LABELS[role],
  );
}

export function describeOutage(
  { offlineSince, utcOffsetPeriods }: LocationResponse,
  now: number,
): string {
  return offlineSince
    ? `Unreachable since ${formatMoment(offlineSince, now, utcOffsetPeriods)}`
    : 'Unreachable';
}

function describeOnlineLocation(
  { latestSpeed, onlineDeviceCount }: LocationResponse,
  now: number,
  isLive: boolean,
): string {
  if (latestSpeed) {
    return joinDetails(
      formatMbps(latestSpeed.downMbps),
      `Tested ${formatTimeAgo(latestSpeed.at, now)}`,
    );
  }
  return `${onlineDeviceCount || 'Nothing'} connected ${isLive ? 'right now' : 'at the last update'}`;
}

export function describeLocationStatus(
  location: LocationResponse,
  now: number,
  isLive: boolean,
): string {
  switch (location.status) {
    case 'online':
      return describeOnlineLocation(location, now, isLive);
    case 'offline':
      return describeOutage(location, now);
    case 'setup':
      return `Continue at step ${location.setupStep} of ${SETUP_STEP_COUNT}`;
  }
}
