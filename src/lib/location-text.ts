import type { AdminRole, LocationResponse } from './api/generated/models';
import { formatCount, joinDetails } from './format-quantity';
import { formatMoment, formatTimeAgo } from './format-time';
import { formatMbps } from './speed-text';

const SETUP_STEP_COUNT = 8;

export const ROLE_LABELS: Record<AdminRole, string> = { owner: 'Owner', admin: 'Admin' };

export function describeLocation({ deviceCount, role }: LocationResponse): string {
  return joinDetails(
    deviceCount === 0 ? 'No devices yet' : formatCount(deviceCount, 'device'),
    ROLE_LABELS[role],
  );
}

export function describeOutage({ offlineSince }: LocationResponse, now: number): string {
  return offlineSince ? `Unreachable since ${formatMoment(offlineSince, now)}` : 'Unreachable';
}

function describeOnlineLocation(
  { latestSpeed, onlineDeviceCount }: LocationResponse,
  now: number,
): string {
  if (latestSpeed) {
    return joinDetails(
      formatMbps(latestSpeed.downMbps),
      `Tested ${formatTimeAgo(latestSpeed.at, now)}`,
    );
  }
  return `${onlineDeviceCount || 'Nothing'} connected right now`;
}

export function describeLocationStatus(location: LocationResponse, now: number): string {
  switch (location.status) {
    case 'online':
      return describeOnlineLocation(location, now);
    case 'offline':
      return describeOutage(location, now);
    case 'setup':
      return `Continue at step ${location.setupStep} of ${SETUP_STEP_COUNT}`;
  }
}
