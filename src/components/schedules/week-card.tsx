import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, CardHeader, Text } from '@/components/ui';
import { radius, spacing, useTheme } from '@/design-system';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { WeekSegment } from '@/lib/api/generated/models';
import { formatTime, getMinuteOfWeek, is24HourClock } from '@/lib/text/format-time';
import {
  describeDay,
  describeWeek,
  getShortDayName,
  getWeekDays,
  MINUTES_PER_DAY,
} from '@/lib/text/schedule-text';

const DAY_LABEL_WIDTH = 38;
const MAX_LABEL_SCALE = 1.3;
const TRACK_HEIGHT = 11;
const TWELVE_HOUR_LABELS = ['12 AM', '6 AM', 'Noon', '6 PM'];
const TWENTY_FOUR_HOUR_LABELS = ['00:00', '06:00', '12:00', '18:00'];

function toPercentage(minutes: number): DimensionValue {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

/** The merged pauses of the enabled schedules, with a marker at the location's current time. */
export function WeekCard({ week }: { week: readonly WeekSegment[] }): ReactElement {
  const { colors } = useTheme();
  const { now, utcOffsetMinutes } = useLocationClock();
  const labelWidth = DAY_LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const minuteOfWeek = getMinuteOfWeek(now, utcOffsetMinutes);
  const today = Math.floor(minuteOfWeek / MINUTES_PER_DAY);

  return (
    <Card>
      <CardHeader
        title="This week"
        trailing={
          <View style={styles.legend}>
            <View style={[styles.legendMarker, { backgroundColor: colors.text }]} />
            <Text variant="micro" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              Now, {formatTime(now, utcOffsetMinutes)}
            </Text>
          </View>
        }
      />
      <View style={styles.days}>
        {getWeekDays().map((day) => (
          <DayTrack
            key={day}
            day={day}
            segments={week.filter((segment) => segment.day === day)}
            markerMinute={day === today ? minuteOfWeek % MINUTES_PER_DAY : null}
            labelWidth={labelWidth}
          />
        ))}
        <View aria-hidden style={[styles.axis, { marginLeft: labelWidth }]}>
          {(is24HourClock() ? TWENTY_FOUR_HOUR_LABELS : TWELVE_HOUR_LABELS).map((label) => (
            <View key={label} style={[styles.tick, { borderColor: colors.border }]}>
              <Text variant="micro" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption" color="textMuted">
        {describeWeek(week)}
      </Text>
    </Card>
  );
}

interface DayTrackProps {
  day: number;
  segments: readonly WeekSegment[];
  /** Null on every day but today. */
  markerMinute: number | null;
  labelWidth: number;
}

function DayTrack({ day, segments, markerMinute, labelWidth }: DayTrackProps): ReactElement {
  const { colors } = useTheme();
  const isToday = markerMinute !== null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${isToday ? 'Today, ' : ''}${describeDay(day, segments)}`}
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
        {segments.map(({ startMinute, endMinute }) => (
          <View
            key={startMinute}
            style={[
              styles.segment,
              {
                left: toPercentage(startMinute),
                width: toPercentage(endMinute - startMinute),
                backgroundColor: colors.info,
              },
            ]}
          />
        ))}
        {isToday && (
          <View
            style={[
              styles.marker,
              {
                left: toPercentage(markerMinute),
                backgroundColor: colors.text,
                borderColor: colors.surface,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendMarker: { width: 2, height: 14, borderRadius: radius.full },
  days: { gap: 3 },
  day: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, height: TRACK_HEIGHT, borderRadius: radius.full },
  segment: { position: 'absolute', minWidth: 3, height: TRACK_HEIGHT, borderRadius: radius.full },
  marker: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 4,
    marginLeft: -2,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  tick: { flex: 1, paddingLeft: spacing.xs, borderLeftWidth: 1 },
});
