import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ExtenderJoinGuide } from '@/components/equipment/extender-join-guide';
import { MissingNode } from '@/components/equipment/missing-node';
import { NodeFacts } from '@/components/equipment/node-facts';
import { getParentName } from '@/components/equipment/placement-advice';
import { PlacementMeter } from '@/components/equipment/placement-meter';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Banner, Button, Screen, SkeletonCard, Text } from '@/components/ui';
import { useLinkReadings } from '@/hooks/equipment/use-link-readings';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import { useManagement } from '@/hooks/use-management';

export function ExtenderPlacementScreen({
  route,
}: StaticScreenProps<{ nodeId: string }>): ReactElement {
  const navigation = useNavigation();
  const dashboard = useDashboard();
  const readings = useLinkReadings();
  const { isEnabled } = useManagement();
  const { nodeId } = route.params;
  const storedNode = dashboard.data?.nodes.find(({ id }) => id === nodeId);
  const isLive = isEnabled && readings.isSuccess;
  const node = (isLive && readings.data.find(({ id }) => id === nodeId)) || storedNode;

  return (
    <Screen
      testID="extender-placement"
      footer={
        node && (
          <Button
            label={node.online ? 'Done' : 'Finish later'}
            variant={node.online && node.linkQuality !== 'weak' ? 'primary' : 'secondary'}
            onPress={navigation.goBack}
          />
        )
      }
    >
      <ConnectionBanner updatedAt={dashboard.dataUpdatedAt} />
      {isEnabled && readings.isError && (
        <Banner tone="warning" icon="sync-alert" message="No new reading yet. Still trying…" />
      )}
      <QueryContent query={dashboard} skeleton={<SkeletonCard height={320} />}>
        {({ nodes }) => {
          if (!node || !storedNode) return <MissingNode />;
          if (!node.online) return <ExtenderJoinGuide />;
          return (
            <>
              <PlacementMeter node={node} parentName={getParentName(node, nodes)} isLive={isLive} />
              <Text variant="caption" color="textMuted" align="center">
                After a move, it takes about 2 minutes to rejoin.
              </Text>
              <NodeFacts node={storedNode} />
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
