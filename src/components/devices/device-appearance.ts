import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';
import type { DeviceResponse, DeviceType } from '@/lib/api/generated/models';
import { isAwaitingDecision } from '@/lib/pause-actions';
import { isPausedAt } from '@/lib/pause-boundary';

export const DEVICE_TYPES: Record<DeviceType, { label: string; icon: IconName }> = {
  phone: { label: 'Phone', icon: 'cellphone' },
  tablet: { label: 'Tablet', icon: 'tablet' },
  laptop: { label: 'Laptop', icon: 'laptop' },
  desktop: { label: 'Desktop', icon: 'monitor' },
  tv: { label: 'TV', icon: 'television' },
  console: { label: 'Console', icon: 'gamepad-variant-outline' },
  iot: { label: 'Smart home', icon: 'home-automation' },
  other: { label: 'Other', icon: 'devices' },
};

export const DEVICE_STATUSES = {
  awaitingApproval: { label: 'Waiting', tone: 'warning' },
  paused: { label: 'Paused', tone: 'info' },
  offline: { label: 'Offline', tone: 'textMuted' },
  new: { label: 'New', tone: 'warning' },
  unconfirmed: { label: 'Was online', tone: 'textMuted' },
  online: { label: 'Online', tone: 'primary' },
} satisfies Record<string, { label: string; tone: Tone }>;

export type DeviceStatus = keyof typeof DEVICE_STATUSES;

/** Returns the first status that applies. `isLive` is false while the phone or the gateway is offline. */
export function getDeviceStatus(
  device: DeviceResponse,
  isLive: boolean,
  now: number,
): DeviceStatus {
  if (isAwaitingDecision(device)) return 'awaitingApproval';
  if (isPausedAt(device.pauseState, now)) return 'paused';
  if (!device.online) return 'offline';
  if (device.isNew) return 'new';
  return isLive ? 'online' : 'unconfirmed';
}

/** Returns "Wired", a band such as "5 GHz", or "Wi-Fi" when the gateway reports no band. */
export function describeLink({ isWired, band }: DeviceResponse): string {
  if (isWired) return 'Wired';
  return band ? `${band} GHz` : 'Wi-Fi';
}
