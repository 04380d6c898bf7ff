import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radius, useTheme } from '@/design-system';
import type { WeekSegment } from '@/lib/api/generated/models';
import { describeDay, getShortDayName, MINUTES_PER_DAY } from '@/lib/text/schedule-text';

export const MAX_LABEL_SCALE = 1.3;

const TRACK_HEIGHT = 11;

/** One kind of time in the week view. */
export interface WeekLayer {
  /** Completes "Tuesday: … 9:00 PM – 11:00 PM". */
  description: string;
  color: string;
  segments: readonly WeekSegment[];
}

interface DayTrackProps {
  day: number;
  /** A later layer covers an earlier one. */
  layers: readonly WeekLayer[];
  /** Null on every day but today. */
  markerMinute: number | null;
  labelWidth: number;
}

function toPercentage(minutes: number): DimensionValue {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

export function DayTrack({ day, layers, markerMinute, labelWidth }: DayTrackProps): ReactElement {
  const { colors } = useTheme();
  const isToday = markerMinute !== null;
  const dayLayers = layers.map((layer) => ({
    ...layer,
    segments: layer.segments.filter((segment) => segment.day === day),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${isToday ? 'Today, ' : ''}${describeDay(day, dayLayers)}`}
      style={styles.day}
    >
      <Text
        variant="micro"
        color={isToday ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ width: labelWidth }}
      >
        {getShortDayName(day)}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        {isToday && (
          <View
            style={[
              styles.marker,
              { left: toPercentage(markerMinute), backgroundColor: colors.text },
            ]}
          />
        )}
        {dayLayers.flatMap(({ description, color, segments }) =>
          segments.map(({ startMinute, endMinute }) => (
            <View
              key={`${description} ${startMinute}`}
              style={[
                styles.segment,
                {
                  left: toPercentage(startMinute),
                  width: toPercentage(endMinute - startMinute),
                  backgroundColor: color,
                },
              ]}
            />
          )),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, height: TRACK_HEIGHT, borderRadius: radius.full },
  segment: { position: 'absolute', minWidth: 4, height: TRACK_HEIGHT, borderRadius: radius.full },
  // It ends at the current minute, so that it does not hide a short allowance that starts there.
  marker: {
    position: 'absolute',
    zIndex: 1,
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -2,
    borderRadius: radius.full,
  },
});
