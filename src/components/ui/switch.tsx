import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { lightColors, radius, shadows, sizes, useTheme, withAlpha } from '@/design-system';
import { haptics } from '@/lib/haptics';

import { PressableScale } from './pressable-scale';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Shows a spinner in the thumb and ignores presses. */
  isLoading?: boolean;
}

/** Unlike the native switch, it moves only when `value` changes, so it never shows an unconfirmed state. */
export function Switch({
  label,
  value,
  onChange,
  isDisabled = false,
  isLoading = false,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : withAlpha(colors.textMuted, 0.35) },
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isLoading && <ActivityIndicator aria-hidden color={lightColors.primary} />}
        </Animated.View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: lightColors.surface,
    ...shadows.thumb,
  },
});
