import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/design-system';

import { Text } from './text';

interface MetricProps {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
}

export function Metric({ label, value, unit, tone = 'text' }: MetricProps): ReactElement {
  return (
    <View
      accessible
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
      style={styles.metric}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.reading}>
        <Text variant="metric" color={tone}>
          {value}
        </Text>
        {unit ? (
          <Text variant="caption" color="textMuted">
            {unit}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, maxWidth: '100%' },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: 3 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
