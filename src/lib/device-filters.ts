import type { DeviceResponse } from './api/generated/models';
import { isAwaitingDecision } from './pause-actions';
import { isPausedAt } from './pause-boundary';
import { normalizeSearchText } from './search-text';

const DEVICE_FILTERS = {
  all: () => true,
  online: (device) => device.online,
  offline: (device) => !device.online,
  paused: (device, now) => isPausedAt(device.pauseState, now),
} satisfies Record<string, (device: DeviceResponse, now: number) => boolean>;

export type DeviceFilter = keyof typeof DEVICE_FILTERS;

const MAC_FRAGMENT_PATTERN = /^[0-9a-f]{2}[0-9a-f:.\s-]{2,}$/;

export function filterDevices(
  devices: readonly DeviceResponse[],
  filter: DeviceFilter,
  now: number,
): DeviceResponse[] {
  return devices.filter((device) => DEVICE_FILTERS[filter](device, now));
}

function keepHexDigits(text: string): string {
  return text.toLowerCase().replace(/[^0-9a-f]/g, '');
}

/** Returns the devices whose name and profile hold every word of `query`, or whose IP or MAC holds it. */
export function searchDevices(
  devices: readonly DeviceResponse[],
  query: string,
): readonly DeviceResponse[] {
  const text = normalizeSearchText(query).trim();
  if (text === '') return devices;

  const words = text.split(/\s+/);
  const isIpFragment = /^[\d.]+$/.test(text) && text.includes('.');
  const macFragment = MAC_FRAGMENT_PATTERN.test(text) && !isIpFragment ? keepHexDigits(text) : null;

  return devices.filter((device) => {
    const names = normalizeSearchText(`${device.name} ${device.profileName ?? ''}`);
    return (
      words.every((word) => names.includes(word)) ||
      device.ip?.includes(text) ||
      (macFragment !== null && keepHexDigits(device.mac).includes(macFragment))
    );
  });
}

/** Moves this phone, and then the devices that await approval, to the front. */
export function prioritizeDevices(
  devices: readonly DeviceResponse[],
  thisPhoneId: string | null,
): DeviceResponse[] {
  const getRank = (device: DeviceResponse): number => {
    if (device.id === thisPhoneId) return 0;
    return isAwaitingDecision(device) ? 1 : 2;
  };
  return [...devices].sort((first, second) => getRank(first) - getRank(second));
}
