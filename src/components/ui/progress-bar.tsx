import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useTheme } from '@/design-system';

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  value: number;
  /** The accessibility label. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'primary' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.full, overflow: 'hidden' },
});
