import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MESH_STATUSES } from '@/components/topology/node-appearance';
import { Card, Icon, StatusPill, Text } from '@/components/ui';
import { spacing, useIsLargeText } from '@/design-system';
import { useMeshStatus } from '@/hooks/equipment/use-mesh-status';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { DashboardResponse } from '@/lib/api/generated/models';
import { formatCount, joinDetails } from '@/lib/text/format-quantity';
import { formatTime } from '@/lib/text/format-time';

import { MiniTopology } from './mini-topology';

export function NetworkCard({ dashboard }: { dashboard: DashboardResponse }): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const status = useMeshStatus(dashboard.location);
  const { now, zone } = useLocationClock();
  const localTime = formatTime(now, zone);
  const { label, tone } = MESH_STATUSES[status];
  const isOffline = dashboard.location.status === 'offline';

  const title = `Internet ${status === 'stale' ? 'was' : 'is'} ${isOffline ? 'offline' : 'online'}`;
  const counts = isOffline
    ? `${formatCount(dashboard.deviceCount, 'device')} at this location`
    : joinDetails(
        `${formatCount(dashboard.onlineDeviceCount, 'device')} online`,
        dashboard.pausedDeviceCount > 0 && `${dashboard.pausedDeviceCount} paused`,
      );

  return (
    <Card onPress={() => navigation.navigate('Topology')} style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={!isLargeText && styles.titles}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textMuted">
            {counts}
          </Text>
        </View>
        <StatusPill label={label} tone={tone} />
      </View>
      <MiniTopology nodes={dashboard.nodes} status={status} />
      <View style={styles.footer}>
        <View style={styles.link}>
          <Text variant="captionStrong" color="primary">
            Network map
          </Text>
          <Icon name="chevron-right" size={18} color="primary" />
        </View>
        {localTime !== formatTime(now) && (
          <Text variant="caption" color="textMuted">
            Local time {localTime}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedHeader: { alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
});
