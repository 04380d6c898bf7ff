import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { DeviceDetails } from '@/components/devices/device-details';
import { RenameDeviceButton } from '@/components/devices/rename-device-button';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { EmptyState, Screen, SkeletonCard, SkeletonList } from '@/components/ui';
import { useDevices } from '@/hooks/devices/use-devices';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';

export function DeviceDetailScreen({
  route,
}: StaticScreenProps<{ deviceId: string }>): ReactElement {
  const navigation = useNavigation();
  const refreshLocation = useRefreshLocation();
  // The list is the source, so that every listed device also opens offline.
  const query = useDevices();
  const device = query.data?.find(({ id }) => id === route.params.deviceId);

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => device && <RenameDeviceButton device={device} /> });
  }, [navigation, device]);

  return (
    <Screen testID="device-detail" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<DeviceSkeleton />}>
        {() => {
          if (device) return <DeviceDetails device={device} />;
          // A link can name a device that joined after the cached list was read.
          return query.isFetching && !query.isFetchedAfterMount ? (
            <DeviceSkeleton />
          ) : (
            <MissingDevice />
          );
        }}
      </QueryContent>
    </Screen>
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
