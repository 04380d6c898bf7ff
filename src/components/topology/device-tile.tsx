import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEVICE_TYPES } from '@/components/devices/device-appearance';
import { getDeviceIcon } from '@/components/devices/device-icon';
import { Icon, IconTile, PressableScale, SignalBars, Text } from '@/components/ui';
import { fonts, radius, spacing, useTheme } from '@/design-system';
import type { DeviceType, SignalQuality } from '@/lib/api/generated/models';
import { describeSignal, SIGNAL_QUALITIES } from '@/lib/signal-quality';

/** Only primitives, so that a tile re-renders only when what it displays changes. */
interface DeviceTileProps {
  deviceId: string;
  name: string;
  type: DeviceType;
  link: string;
  signalQuality: SignalQuality | null;
  isPaused: boolean;
  onOpen: (deviceId: string) => void;
}

export const DeviceTile = memo(function DeviceTile({
  deviceId,
  name,
  type,
  link,
  signalQuality,
  isPaused,
  onOpen,
}: DeviceTileProps): ReactElement {
  const { colors } = useTheme();
  const signal = signalQuality && SIGNAL_QUALITIES[signalQuality];
  const linkTone = signalQuality === 'weak' ? 'warning' : 'text';
  const label = [
    name,
    DEVICE_TYPES[type].label,
    link,
    signalQuality && describeSignal(signalQuality),
    isPaused && 'Paused',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <PressableScale aria-label={label} onPress={() => onOpen(deviceId)} style={styles.tile}>
      <View>
        <IconTile icon={getDeviceIcon({ type, name })} tone={isPaused ? 'info' : linkTone} />
        {isPaused && (
          <View style={[styles.badge, { backgroundColor: colors.surface }]}>
            <Icon name="pause-circle" size={18} color="info" />
          </View>
        )}
      </View>
      <Text variant="micro" align="center" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <View style={styles.link}>
        {signal && <SignalBars level={signal.level} scale={0.6} />}
        <Text variant="micro" color={linkTone === 'warning' ? 'warning' : 'textMuted'}>
          {link}
        </Text>
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, paddingHorizontal: spacing.xs },
  badge: { position: 'absolute', top: -spacing.xs, right: -6, borderRadius: radius.full },
  // Growing aligns the links of a row whose names have different line counts.
  name: { flexGrow: 1, maxWidth: '100%', marginTop: spacing.xxs, fontFamily: fonts.semibold },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
