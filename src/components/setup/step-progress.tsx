import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, spacing, useTheme } from '@/design-system';

export interface Progress {
  /** Counts from 1. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: Progress): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Setup progress"
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < step ? colors.primary : getTint('textMuted', 0.35) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.full },
});
