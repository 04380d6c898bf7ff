import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, StatusPill, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { describePause } from '@/lib/text/pause-text';

import { DEVICE_STATUSES, getDeviceStatus } from './device-appearance';
import { getDeviceIcon } from './device-icon';

export function DeviceHeader({ device }: { device: DeviceResponse }): ReactElement {
  const clock = useLocationClock();
  const isLive = useManagement().isEnabled;
  const isThisPhone = useThisPhoneId() === device.id;
  const { label, tone } = DEVICE_STATUSES[getDeviceStatus(device, isLive, clock.now)];
  const pauseText = describePause(device.pauseState, { ...clock, profileName: device.profileName });

  return (
    <View style={styles.header}>
      <IconTile icon={getDeviceIcon(device)} tone={tone} size="large" />
      <Text variant="title" align="center" style={styles.name}>
        {device.name}
      </Text>
      {isThisPhone && <Text color="textMuted">This phone</Text>}
      <StatusPill label={pauseText ?? label} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  name: { maxWidth: '100%' },
});
