import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DEVICE_TYPES } from '@/components/devices/device-appearance';
import { getDeviceIcon } from '@/components/devices/device-icon';
import { ListGroup, ListRow } from '@/components/ui';
import { useDevices } from '@/hooks/devices/use-devices';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import type { ProfileResponse } from '@/lib/api/generated/models';
import { isPausedAt } from '@/lib/pause-boundary';
import { formatCount, joinDetails } from '@/lib/text/format-quantity';
import { describePause } from '@/lib/text/pause-text';

// The rows are not virtualized; the editor's list, which is, shows the rest.
const MAX_ROW_COUNT = 30;

export function ProfileDevices({ profile }: { profile: ProfileResponse }): ReactElement {
  const navigation = useNavigation();
  const clock = useLocationClock();
  const thisPhoneId = useThisPhoneId();
  const { isEnabled } = useManagement();
  const devices = useDevices().data?.filter(({ id }) => profile.deviceIds.includes(id)) ?? [];
  const deviceCount = profile.deviceIds.length;

  return (
    <ListGroup
      title={`Devices · ${deviceCount}`}
      footer={deviceCount === 0 ? 'Nothing is paused until this profile has a device.' : undefined}
    >
      {devices.slice(0, MAX_ROW_COUNT).map(({ id, name, type, pauseState }) => (
        <ListRow
          key={id}
          icon={getDeviceIcon({ type, name })}
          tone={isPausedAt(pauseState, clock.now) ? 'info' : 'text'}
          title={name}
          subtitle={joinDetails(
            id === thisPhoneId && 'This phone',
            describePause(pauseState, { ...clock, profileName: profile.name }) ??
              DEVICE_TYPES[type].label,
          )}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: id })}
        />
      ))}
      <ListRow
        icon={deviceCount === 0 ? 'plus' : 'playlist-edit'}
        tone="primary"
        title={deviceCount === 0 ? 'Add devices' : 'Add or remove devices'}
        subtitle={
          deviceCount > MAX_ROW_COUNT
            ? formatCount(deviceCount - MAX_ROW_COUNT, 'more device')
            : undefined
        }
        hasChevron={false}
        isDisabled={!isEnabled}
        onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
      />
    </ListGroup>
  );
}
