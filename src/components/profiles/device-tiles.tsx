import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDeviceIcon } from '@/components/devices/device-icon';
import { IconTile, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useNow } from '@/hooks/use-now';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { isPausedAt } from '@/lib/pause-boundary';

const MAX_TILE_COUNT = 3;

/** Decorative: the profile's card states the device count. */
export function DeviceTiles({ devices }: { devices: readonly DeviceResponse[] }): ReactElement {
  const now = useNow();
  const tileCount = devices.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : devices.length;
  return (
    <View aria-hidden style={styles.row}>
      {devices.slice(0, tileCount).map((device) => (
        <IconTile
          key={device.id}
          size="small"
          icon={getDeviceIcon(device)}
          tone={isPausedAt(device.pauseState, now) ? 'info' : 'text'}
        />
      ))}
      {devices.length > tileCount && (
        <Text variant="captionStrong" color="textMuted">
          +{devices.length - tileCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
});
