import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { spacing, type Tone, useIsLargeText } from '@/design-system';
import type { SignalQuality, TuningChangeResponse } from '@/lib/api/generated/models';
import { formatDbm } from '@/lib/text/format-quantity';
import { formatChangeValue, getMeasureName, TUNING_OUTCOMES } from '@/lib/text/tuning-text';

const EMPTY_BAR_DBM = -90;
const FULL_BAR_DBM = -40;

/** The values before and after a change, side by side. */
export function ChangeComparison({ change }: { change: TuningChangeResponse }): ReactElement {
  const isLargeText = useIsLargeText();
  const measureName = getMeasureName(change.kind);
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Reading
        label={`${measureName} before`}
        value={change.valueBefore}
        quality={change.qualityBefore}
        tone="textMuted"
      />
      <Reading
        label={`${measureName} after`}
        value={change.valueAfter}
        quality={change.qualityAfter}
        tone={TUNING_OUTCOMES[change.outcome].tone}
      />
    </View>
  );
}

interface ReadingProps {
  label: string;
  value: number | null;
  quality: SignalQuality | null;
  tone: Tone;
}

function Reading({ label, value, quality, tone }: ReadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.reading, !isLargeText && styles.cell]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant="subheading" color={value === null ? 'textMuted' : 'text'}>
          {value === null ? '–' : formatChangeValue(value, quality)}
        </Text>
        {quality && value !== null && (
          <Text variant="caption" color="textMuted">
            {formatDbm(value)}
          </Text>
        )}
      </View>
      <ProgressBar label={label} value={getFraction(value ?? 0, quality)} tone={tone} />
    </View>
  );
}

function getFraction(value: number, quality: SignalQuality | null): number {
  const fraction = quality ? (value - EMPTY_BAR_DBM) / (FULL_BAR_DBM - EMPTY_BAR_DBM) : value / 100;
  return Math.min(1, Math.max(0, fraction));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { gap: spacing.md },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  cell: { flex: 1 },
  reading: { justifyContent: 'flex-end', gap: spacing.xs },
});
