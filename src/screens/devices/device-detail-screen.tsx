import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConnectionCard } from '@/components/devices/connection-card';
import { DeviceFacts } from '@/components/devices/device-facts';
import { DeviceHeader } from '@/components/devices/device-header';
import { DevicePauseControls } from '@/components/devices/device-pause-controls';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { EmptyState, Screen, SkeletonCard, SkeletonList } from '@/components/ui';
import { useDevices } from '@/hooks/use-devices';
import { useRefreshLocation } from '@/hooks/use-refresh-location';
import type { DeviceResponse } from '@/lib/api/generated/models';

export function DeviceDetailScreen({
  route,
}: StaticScreenProps<{ deviceId: string }>): ReactElement {
  // The list is the source, so that every listed device also opens offline.
  const query = useDevices();
  const refreshLocation = useRefreshLocation();

  return (
    <Screen testID="device-detail" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<DeviceSkeleton />}>
        {(devices) => {
          const device = devices.find((candidate) => candidate.id === route.params.deviceId);
          if (device) return <DeviceDetails device={device} />;
          return query.isFetching ? <DeviceSkeleton /> : <MissingDevice />;
        }}
      </QueryContent>
    </Screen>
  );
}

function DeviceDetails({ device }: { device: DeviceResponse }): ReactElement {
  return (
    <>
      <DeviceHeader device={device} />
      <DevicePauseControls device={device} />
      <ConnectionCard device={device} />
      <DeviceFacts device={device} />
    </>
  );
}

function DeviceSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard height={140} />
      <SkeletonList rowCount={4} />
    </>
  );
}

function MissingDevice(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="devices"
      tone="textMuted"
      title="This device is gone"
      message="It was removed or merged with another device."
      action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
    />
  );
}
