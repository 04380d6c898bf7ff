import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useDevicePause } from '@/hooks/use-device-pause';
import { useManagement } from '@/hooks/use-management';
import type { DeviceResponse } from '@/lib/api/generated/models';

export function DevicePauseControls({ device }: { device: DeviceResponse }): ReactElement {
  const { pauseDevice, resumeDevice, isPending } = useDevicePause();
  const isDisabled = !useManagement().isEnabled;

  return device.paused ? (
    <Button
      label="Resume internet"
      icon="play"
      isLoading={isPending}
      isDisabled={isDisabled}
      onPress={() => resumeDevice(device)}
    />
  ) : (
    <Button
      label="Pause internet"
      icon="pause"
      isLoading={isPending}
      isDisabled={isDisabled}
      onPress={() => pauseDevice(device)}
    />
  );
}
