import { memo, type ReactElement } from 'react';

import { ListRow, StatusPill } from '@/components/ui';
import type { DeviceResponse, DeviceType, SignalQuality } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/format-quantity';
import { formatTimeAgo } from '@/lib/format-time';
import { describePause } from '@/lib/pause-text';
import { SIGNAL_QUALITIES } from '@/lib/signal-quality';

import {
  DEVICE_STATUSES,
  DEVICE_TYPES,
  type DeviceStatus,
  getDeviceStatus,
} from './device-appearance';
import { LinkIndicator } from './link-indicator';

/** Only primitives, so that a row re-renders only when what it displays changes. */
interface DeviceSummary {
  deviceId: string;
  name: string;
  type: DeviceType;
  details: string;
  status: DeviceStatus;
  isWired: boolean;
  signalQuality: SignalQuality | null;
}

interface SummaryContext {
  now: number;
  utcOffsetMinutes: number | undefined;
}

export function summarizeDevice(
  device: DeviceResponse,
  { now, utcOffsetMinutes }: SummaryContext,
): DeviceSummary {
  const status = getDeviceStatus(device);
  const facts = joinDetails(
    DEVICE_TYPES[device.type].label,
    device.profileName,
    device.online && device.isWired && 'Wired',
    !device.online && `seen ${formatTimeAgo(device.lastSeen, now)}`,
    status === 'new' && `joined ${formatTimeAgo(device.firstSeen, now)}`,
  );
  const pauseText = describePause(device.pauseState, {
    profileName: device.profileName,
    now,
    utcOffsetMinutes,
  });
  return {
    deviceId: device.id,
    name: device.name,
    type: device.type,
    details: pauseText ? `${facts}\n${pauseText}` : facts,
    status,
    isWired: device.isWired,
    signalQuality: device.signalQuality,
  };
}

interface DeviceRowProps extends DeviceSummary {
  onOpen: (deviceId: string) => void;
}

export const DeviceRow = memo(function DeviceRow({
  deviceId,
  name,
  type,
  details,
  status,
  isWired,
  signalQuality,
  onOpen,
}: DeviceRowProps): ReactElement {
  const statusPill = DEVICE_STATUSES[status];
  const isOnline = status === 'online';
  const signalText = isOnline && signalQuality && `${SIGNAL_QUALITIES[signalQuality].label} signal`;

  return (
    <ListRow
      icon={DEVICE_TYPES[type].icon}
      tone={statusPill.tone}
      title={name}
      subtitle={details}
      accessibilityLabel={[name, statusPill.label, details, signalText].filter(Boolean).join(', ')}
      trailing={
        isOnline ? (
          <LinkIndicator isWired={isWired} quality={signalQuality} />
        ) : (
          <StatusPill {...statusPill} />
        )
      }
      onPress={() => onOpen(deviceId)}
    />
  );
});
