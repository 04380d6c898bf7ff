import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, type IconName, IconTile, StatusPill, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { TuningChangeResponse, TuningKind } from '@/lib/api/generated/models';
import { formatDayAndTime, type LocationClock } from '@/lib/text/format-time';
import {
  describeChangeReason,
  describeChangeResult,
  getChangeTitle,
  TUNING_OUTCOMES,
} from '@/lib/text/tuning-text';

import { ChangeComparison } from './change-comparison';

const ICONS: Record<TuningKind, IconName> = {
  channel: 'auto-fix',
  undo: 'undo-variant',
  steering: 'swap-horizontal',
};

interface ChangeCardProps {
  change: TuningChangeResponse;
  clock: LocationClock;
}

export function ChangeCard({ change, clock }: ChangeCardProps): ReactElement {
  const outcome = TUNING_OUTCOMES[change.outcome];
  const title = getChangeTitle(change);
  const time = formatDayAndTime(change.createdAt, clock.now, clock.zone);
  const reason = describeChangeReason(change);
  const result = describeChangeResult(change);

  return (
    <Card accessibilityLabel={`${title}. ${time}. ${reason} ${result}. ${outcome.label}.`}>
      <View style={styles.header}>
        <IconTile icon={ICONS[change.kind]} tone={outcome.tone} />
        <View style={styles.heading}>
          <Text variant="bodyStrong">{title}</Text>
          <View style={styles.details}>
            <Text variant="caption" color="textMuted">
              {time}
            </Text>
            <StatusPill label={outcome.label} tone={outcome.tone} />
          </View>
        </View>
      </View>
      <Text variant="caption" color="textMuted">
        {change.valueAfter === null ? `${reason} ${result}.` : reason}
      </Text>
      <ChangeComparison change={change} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1, gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
