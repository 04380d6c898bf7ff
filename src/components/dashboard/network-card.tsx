import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, StatusPill, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { spacing } from '@/design-system';
import type { DashboardResponse } from '@/lib/api/generated/models';
import { formatCount, joinDetails } from '@/lib/format-quantity';

import { MiniTopology } from './mini-topology';

const STATUS_PILLS = {
  live: { label: 'Live', tone: 'primary' },
  stale: { label: 'Not live', tone: 'textMuted' },
  offline: { label: 'Offline', tone: 'danger' },
} as const;

export function NetworkCard({ dashboard }: { dashboard: DashboardResponse }): ReactElement {
  const isStale = useConnectionStatus() !== 'online';
  const isOffline = dashboard.location.status === 'offline';
  const currentStatus = isOffline ? 'offline' : 'live';
  const status = isStale ? 'stale' : currentStatus;

  const title = `Internet ${isStale ? 'was' : 'is'} ${isOffline ? 'offline' : 'online'}`;
  const counts = isOffline
    ? `${formatCount(dashboard.deviceCount, 'device')} at this location`
    : joinDetails(
        `${formatCount(dashboard.onlineDeviceCount, 'device')} online`,
        dashboard.pausedDeviceCount > 0 && `${dashboard.pausedDeviceCount} paused`,
      );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textMuted">
            {counts}
          </Text>
        </View>
        <StatusPill {...STATUS_PILLS[status]} />
      </View>
      <MiniTopology nodes={dashboard.nodes} status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
