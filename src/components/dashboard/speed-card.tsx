import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeedMetrics } from '@/components/speed-test/speed-metrics';
import { Button, Card, CardHeader, Icon, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { DashboardResponse } from '@/lib/api/generated/models';
import { formatDayAndTime } from '@/lib/text/format-time';
import { describeReadings } from '@/lib/text/speed-text';

export function SpeedCard({ dashboard }: { dashboard: DashboardResponse }): ReactElement {
  const navigation = useNavigation();
  const { now, zone } = useLocationClock();
  const { latestSpeed } = dashboard.location;
  const testTime = latestSpeed && formatDayAndTime(latestSpeed.at, now, zone);

  return (
    <Card
      accessibilityLabel={
        latestSpeed
          ? `Speed, ${testTime}, ${describeReadings(latestSpeed)}`
          : 'Speed, not tested yet'
      }
      onPress={() => navigation.navigate('SpeedTest')}
    >
      <CardHeader
        title="Speed"
        subtitle={latestSpeed ? undefined : 'Not tested yet. See how fast your internet is.'}
        trailing={
          <View style={styles.trailing}>
            {latestSpeed && (
              <Text variant="caption" color="textMuted" style={styles.time}>
                {testTime}
              </Text>
            )}
            <Icon name="chevron-right" size={20} color="textMuted" />
          </View>
        }
      />
      {latestSpeed && <SpeedMetrics {...latestSpeed} />}
    </Card>
  );
}

export function TestSpeedButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Test speed"
      icon="speedometer"
      variant="secondary"
      onPress={() => navigation.navigate('SpeedTest')}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flexShrink: 1 },
});
