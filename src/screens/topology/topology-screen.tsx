import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { InternetRow } from '@/components/topology/internet-row';
import { TopologyList } from '@/components/topology/topology-list';
import { Screen, SkeletonCard } from '@/components/ui';
import { spacing } from '@/design-system';
import { useDevices } from '@/hooks/devices/use-devices';
import { useMeshStatus } from '@/hooks/equipment/use-mesh-status';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import type { DashboardResponse } from '@/lib/api/generated/models';

export function TopologyScreen(): ReactElement {
  const query = useDashboard();
  return (
    <Screen testID="topology" isScrollable={false}>
      <QueryContent query={query} skeleton={<TopologySkeleton />}>
        {(dashboard) => <NetworkMap dashboard={dashboard} />}
      </QueryContent>
    </Screen>
  );
}

function NetworkMap({ dashboard }: { dashboard: DashboardResponse }): ReactElement {
  const query = useDevices();
  const status = useMeshStatus(dashboard.location);
  const header = (
    <View style={styles.header}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <InternetRow status={status} />
    </View>
  );

  return (
    <QueryContent query={query} skeleton={<TopologySkeleton />}>
      {(devices) => (
        <TopologyList
          nodes={dashboard.nodes}
          devices={devices}
          isLive={status === 'live'}
          header={header}
        />
      )}
    </QueryContent>
  );
}

function TopologySkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard height={160} />
      <SkeletonCard height={80} />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
