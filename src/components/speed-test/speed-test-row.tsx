import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import type { SpeedTestResponse } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/text/format-quantity';
import { formatDay, formatTime, type LocationClock } from '@/lib/text/format-time';
import { describeReadings, formatMbps, formatReading, isResult } from '@/lib/text/speed-text';

interface SpeedTestRowProps {
  test: SpeedTestResponse;
  clock: LocationClock;
}

export function SpeedTestRow({ test, clock }: SpeedTestRowProps): ReactElement {
  const day = formatDay(test.at, clock.now, clock.zone);
  const details = joinDetails(
    formatTime(test.at, clock.zone),
    test.isNightly && 'Nightly',
    test.isEstimate && 'Estimate',
  );
  const isFailed = test.status === 'failed';
  const status = isFailed ? 'Didn’t finish' : 'Testing…';
  const outcome = isResult(test) ? describeReadings(test) : status;

  return (
    <View accessible aria-label={`${day}, ${details}, ${outcome}`} style={styles.row}>
      <View>
        <Text variant="bodyStrong">{day}</Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      {isResult(test) ? (
        <View style={styles.readings}>
          <Text variant="bodyStrong">
            {`↓ ${formatReading(test.downMbps)}   ↑ ${formatMbps(test.upMbps)}`}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${formatReading(test.latencyMs)} ms latency`}
          </Text>
        </View>
      ) : (
        <Text color={isFailed ? 'danger' : 'textMuted'}>{status}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  readings: { flexGrow: 1, alignItems: 'flex-end' },
});
