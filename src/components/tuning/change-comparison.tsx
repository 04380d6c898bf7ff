import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { spacing, type Tone } from '@/design-system';
import type { TuningChangeResponse, TuningKind } from '@/lib/api/generated/models';
import { formatChangeValue, getMeasureName, TUNING_OUTCOMES } from '@/lib/tuning-text';

const EMPTY_BAR_DBM = -90;
const FULL_BAR_DBM = -40;

/** The values before and after a change, side by side. */
export function ChangeComparison({ change }: { change: TuningChangeResponse }): ReactElement {
  const { kind, valueBefore, valueAfter, outcome } = change;
  return (
    <View style={styles.row}>
      <Reading kind={kind} label="before" value={valueBefore} tone="textMuted" />
      <Reading kind={kind} label="after" value={valueAfter} tone={TUNING_OUTCOMES[outcome].tone} />
    </View>
  );
}

interface ReadingProps {
  kind: TuningKind;
  label: string;
  value: number | null;
  tone: Tone;
}

function Reading({ kind, label, value, tone }: ReadingProps): ReactElement {
  const name = `${getMeasureName(kind)} ${label}`;
  return (
    <View style={styles.reading}>
      <Text variant="caption" color="textMuted">
        {name}
      </Text>
      <Text variant="subheading" color={value === null ? 'textMuted' : 'text'}>
        {value === null ? '–' : formatChangeValue(kind, value)}
      </Text>
      <ProgressBar label={name} value={value === null ? 0 : getFraction(kind, value)} tone={tone} />
    </View>
  );
}

function getFraction(kind: TuningKind, value: number): number {
  const fraction =
    kind === 'steering' ? (value - EMPTY_BAR_DBM) / (FULL_BAR_DBM - EMPTY_BAR_DBM) : value / 100;
  return Math.min(1, Math.max(0, fraction));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  reading: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
});
