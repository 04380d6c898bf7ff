import type { ReactElement } from 'react';

import { DevicePauseControls } from '@/components/devices/device-pause-controls';
import { MergeCard } from '@/components/devices/merge-card';
import { NotMineButton } from '@/components/pauses/not-mine-button';
import { DeviceProfileRow } from '@/components/profiles/device-profile-row';
import { ListGroup } from '@/components/ui';
import { useMergePairs } from '@/hooks/devices/use-device-merges';
import { useDevices } from '@/hooks/devices/use-devices';
import type { AlertResponse } from '@/lib/api/generated/models';

/**
 * Stays mounted after its alert resolves: pausing the device resolves it, and "Not mine" then
 * still offers to change the password.
 */
export function DeviceActions({ alert }: { alert: AlertResponse }): ReactElement | null {
  const device = useDevices().data?.find(({ id }) => id === alert.deviceId);
  const mergePairs = useMergePairs().filter((pair) => pair.device.id === alert.deviceId);
  if (!device) {
    return null;
  }
  const hasNotMineButton = device.isNew || device.pauseState.reason === 'approval';

  return (
    <>
      {mergePairs.map((pair) => (
        <MergeCard key={pair.previousDevice.id} {...pair} />
      ))}
      {alert.rule === 'new_device' && (
        <>
          <ListGroup>
            <DeviceProfileRow device={device} />
          </ListGroup>
          <DevicePauseControls device={device} />
          {!hasNotMineButton && <NotMineButton device={device} />}
        </>
      )}
    </>
  );
}
