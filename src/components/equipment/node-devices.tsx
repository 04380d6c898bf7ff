import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { describeLink } from '@/components/devices/device-appearance';
import { getDeviceIcon } from '@/components/devices/device-icon';
import { LinkIndicator } from '@/components/devices/link-indicator';
import { QueryContent } from '@/components/status/query-content';
import { Button, ListGroup, ListRow, SkeletonList } from '@/components/ui';
import { useDevices } from '@/hooks/devices/use-devices';
import { useNow } from '@/hooks/use-now';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { isPausedAt } from '@/lib/pause-boundary';
import { describeSignal } from '@/lib/signal-quality';
import { formatNumber, joinDetails } from '@/lib/text/format-quantity';

const INITIAL_ROW_COUNT = 4;
// The rows are not virtualized, so a node with hundreds of devices reveals them in pages.
const PAGE_SIZE = 25;

export function NodeDevices({ nodeId }: { nodeId: string }): ReactElement {
  return (
    <QueryContent query={useDevices()} skeleton={<SkeletonList rowCount={2} />}>
      {(devices) => (
        <ConnectedDevices
          devices={devices.filter((device) => device.online && device.nodeId === nodeId)}
        />
      )}
    </QueryContent>
  );
}

function ConnectedDevices({ devices }: { devices: DeviceResponse[] }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = devices.length - rowCount;

  return (
    <ListGroup
      title={joinDetails('Connected devices', devices.length > 0 && formatNumber(devices.length))}
    >
      {devices.length === 0 && (
        <ListRow
          icon="devices"
          title="None right now"
          subtitle="Devices pick the nearest signal by themselves."
        />
      )}
      {devices.slice(0, rowCount).map((device) => (
        <ListRow
          key={device.id}
          icon={getDeviceIcon(device)}
          tone={isPausedAt(device.pauseState, now) ? 'info' : 'primary'}
          title={device.name}
          subtitle={joinDetails(
            isPausedAt(device.pauseState, now) && 'Paused',
            device.signalQuality && describeSignal(device.signalQuality),
            describeLink(device),
          )}
          trailing={<LinkIndicator isWired={device.isWired} quality={device.signalQuality} />}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
