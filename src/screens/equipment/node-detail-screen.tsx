import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { ExtenderActions } from '@/components/equipment/extender-actions';
import { ExtenderLinkCard } from '@/components/equipment/extender-link-card';
import { GatewayActions } from '@/components/equipment/gateway-actions';
import { MissingNode } from '@/components/equipment/missing-node';
import { NodeDevices } from '@/components/equipment/node-devices';
import { NodeFacts } from '@/components/equipment/node-facts';
import { NodeHeader } from '@/components/equipment/node-header';
import { getParentName } from '@/components/equipment/placement-advice';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { NODE_ROLES } from '@/components/topology/node-appearance';
import { Screen, SkeletonCard, SkeletonList } from '@/components/ui';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';

export function NodeDetailScreen({ route }: StaticScreenProps<{ nodeId: string }>): ReactElement {
  const navigation = useNavigation();
  const query = useDashboard();
  const refreshLocation = useRefreshLocation();
  const node = query.data?.nodes.find(({ id }) => id === route.params.nodeId);
  const role = node?.role;

  useLayoutEffect(() => {
    if (role) navigation.setOptions({ title: NODE_ROLES[role].label });
  }, [navigation, role]);

  return (
    <Screen testID="node-detail" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonCard height={190} />
            <SkeletonList rowCount={4} />
          </>
        }
      >
        {({ nodes }) =>
          node ? (
            <>
              <NodeHeader node={node} />
              {role === 'gateway' ? (
                <GatewayActions />
              ) : (
                <ExtenderLinkCard node={node} parentName={getParentName(node, nodes)} />
              )}
              <NodeFacts node={node} />
              {node.online && <NodeDevices nodeId={node.id} />}
              {role === 'extender' && <ExtenderActions node={node} />}
            </>
          ) : (
            <MissingNode />
          )
        }
      </QueryContent>
    </Screen>
  );
}
