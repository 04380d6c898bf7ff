import type { DeviceResponse, DeviceType, SignalQuality } from '@/lib/api/generated/models';
import { getQuickAction, type PauseAction, toDeviceSubject } from '@/lib/pause-actions';
import { joinDetails } from '@/lib/text/format-quantity';
import { formatTimeAgo, type LocationClock } from '@/lib/text/format-time';
import { describePause } from '@/lib/text/pause-text';

import { DEVICE_TYPES, type DeviceStatus, getDeviceStatus } from './device-appearance';

/** Only primitives, so that a row re-renders only when what it displays changes. */
export interface DeviceSummary {
  deviceId: string;
  name: string;
  type: DeviceType;
  details: string;
  status: DeviceStatus;
  isWired: boolean;
  signalQuality: SignalQuality | null;
  pauseActionLabel: string;
  pauseActionIcon: PauseAction['icon'];
}

interface SummaryContext extends LocationClock {
  thisPhoneId: string | null;
  isLive: boolean;
}

export function summarizeDevice(
  device: DeviceResponse,
  { now, zone, thisPhoneId, isLive }: SummaryContext,
): DeviceSummary {
  const status = getDeviceStatus(device, isLive, now);
  const facts = joinDetails(
    device.id === thisPhoneId ? 'This phone' : DEVICE_TYPES[device.type].label,
    device.profileName,
    device.online && device.isWired && 'Wired',
    !device.online && `seen ${formatTimeAgo(device.lastSeen, now)}`,
    status === 'new' && `joined ${formatTimeAgo(device.firstSeen, now)}`,
  );
  const pauseText = describePause(device.pauseState, {
    profileName: device.profileName,
    now,
    zone,
  });
  const pauseAction = getQuickAction(toDeviceSubject(device));

  return {
    deviceId: device.id,
    name: device.name,
    type: device.type,
    details: pauseText ? `${facts}\n${pauseText}` : facts,
    status,
    isWired: device.isWired,
    signalQuality: device.signalQuality,
    pauseActionLabel: pauseAction.shortLabel,
    pauseActionIcon: pauseAction.icon,
  };
}
