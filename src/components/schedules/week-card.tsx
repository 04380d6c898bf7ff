import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, CardHeader, Text } from '@/components/ui';
import { getTint, radius, spacing, useTheme, withAlpha } from '@/design-system';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { ProfileResponse } from '@/lib/api/generated/models';
import { formatTime, getMinuteOfWeek, is24HourClock } from '@/lib/text/format-time';
import { describeWeek, getWeekDays, MINUTES_PER_DAY } from '@/lib/text/schedule-text';
import { getManualSegments } from '@/lib/week-segments';

import { DayTrack, MAX_LABEL_SCALE } from './day-track';

const DAY_LABEL_WIDTH = 38;
const TWELVE_HOUR_LABELS = ['12 AM', '6 AM', 'Noon', '6 PM'];
const TWENTY_FOUR_HOUR_LABELS = ['00:00', '06:00', '12:00', '18:00'];

/** The profile's schedules, manual pause and allowance, with a marker at the current time. */
export function WeekCard({ profile }: { profile: ProfileResponse }): ReactElement {
  const { colors } = useTheme();
  const clock = useLocationClock();
  const labelWidth = DAY_LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const minuteOfWeek = getMinuteOfWeek(clock.now, clock.zone);
  const today = Math.floor(minuteOfWeek / MINUTES_PER_DAY);
  const days = getWeekDays();
  const { pause, allowance } = getManualSegments(profile, clock, days.at(-1) ?? 6);
  const layers = [
    {
      label: 'Manual pause',
      description: 'paused manually',
      color: withAlpha(colors.info, 0.45),
      segments: pause,
    },
    { label: 'Schedule', description: 'paused', color: colors.info, segments: profile.week },
    {
      label: 'Extra time',
      description: 'extra time',
      color: getTint('primary', 1),
      segments: allowance,
    },
  ].filter(({ segments }) => segments.length > 0);

  return (
    <Card>
      <CardHeader
        title="This week"
        trailing={
          <LegendEntry
            label={`Now, ${formatTime(clock.now, clock.zone)}`}
            color={colors.text}
            width={2}
          />
        }
      />
      <View style={styles.days}>
        {days.map((day) => (
          <DayTrack
            key={day}
            day={day}
            layers={layers}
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
      {pause.length + allowance.length > 0 && (
        <View aria-hidden style={styles.legend}>
          {layers.map(({ label, color }) => (
            <LegendEntry key={label} label={label} color={color} width={12} />
          ))}
        </View>
      )}
      <Text variant="caption" color="textMuted">
        {describeWeek(profile.week)}
      </Text>
    </Card>
  );
}

interface LegendEntryProps {
  label: string;
  color: string;
  width: number;
}

function LegendEntry({ label, color, width }: LegendEntryProps): ReactElement {
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.swatch, { width, backgroundColor: color }]} />
      <Text variant="micro" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: 3 },
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  tick: { flex: 1, paddingLeft: spacing.xs, borderLeftWidth: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { height: 12, borderRadius: radius.full },
});
