import type { ReactElement } from 'react';

import { Banner, SkeletonCard } from '@/components/ui';
import { useDeviceHistory } from '@/hooks/devices/use-device-history';
import { useMergePairs } from '@/hooks/devices/use-device-merges';
import type { DeviceResponse } from '@/lib/api/generated/models';

import { ConnectionCard } from './connection-card';
import { DeviceFacts } from './device-facts';
import { DeviceHeader } from './device-header';
import { DevicePauseControls } from './device-pause-controls';
import { DeviceSettings } from './device-settings';
import { MergeCard } from './merge-card';
import { RemoveDeviceButton } from './remove-device-button';
import { UsageCard } from './usage-card';

export function DeviceDetails({ device }: { device: DeviceResponse }): ReactElement {
  const historyQuery = useDeviceHistory(device);
  const history = historyQuery.data;
  const mergePairs = useMergePairs().filter((pair) => pair.device.id === device.id);

  return (
    <>
      <DeviceHeader device={device} />
      <DevicePauseControls device={device} />
      {mergePairs.map((pair) => (
        <MergeCard key={pair.previousDevice.id} {...pair} />
      ))}
      <ConnectionCard device={device} signal={history?.signal ?? []} />
      <DeviceSettings device={device} />
      <DeviceFacts device={device} />
      {historyQuery.isLoading && <SkeletonCard height={120} />}
      {history && history.usage.length > 0 && <UsageCard usage={history.usage} />}
      {historyQuery.isLoadingError && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          message="We couldn’t load this device’s signal and data use."
          action={{ label: 'Retry', onPress: () => void historyQuery.refetch() }}
        />
      )}
      {!device.online && <RemoveDeviceButton device={device} />}
    </>
  );
}
