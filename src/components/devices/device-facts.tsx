import type { ReactElement } from 'react';

import { FactRow, ListGroup } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { formatDayAndTime } from '@/lib/text/format-time';

import { PrivateAddressRow } from './private-address-row';

export function DeviceFacts({ device }: { device: DeviceResponse }): ReactElement {
  const { now, zone } = useLocationClock();
  // While the phone or the gateway is offline, `device.online` may be out of date.
  const isSeenNow = useManagement().isEnabled && device.online;
  return (
    <ListGroup>
      {device.ip !== null && <FactRow label="IP address" value={device.ip} />}
      <FactRow label="MAC address" value={device.mac} />
      {device.isPrivateAddress && <PrivateAddressRow />}
      <FactRow
        label="Last seen"
        value={isSeenNow ? 'Now' : formatDayAndTime(device.lastSeen, now, zone)}
      />
      <FactRow label="First joined" value={formatDayAndTime(device.firstSeen, now, zone)} />
    </ListGroup>
  );
}
