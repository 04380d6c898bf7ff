import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, StatusPill, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useManagement } from '@/hooks/use-management';
import { useNow } from '@/hooks/use-now';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { describePause } from '@/lib/text/pause-text';

import { DEVICE_STATUSES, getDeviceStatus } from './device-appearance';
import { getDeviceIcon } from './device-icon';

export function DeviceHeader({ device }: { device: DeviceResponse }): ReactElement {
  const now = useNow();
  const isThisPhone = useThisPhoneId() === device.id;
  const utcOffsetMinutes = useCurrentLocation()?.utcOffsetMinutes;
  const { label, tone } = DEVICE_STATUSES[getDeviceStatus(device, useManagement().isEnabled)];
  const pauseText = describePause(device.pauseState, {
    profileName: device.profileName,
    now,
    utcOffsetMinutes,
  });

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
