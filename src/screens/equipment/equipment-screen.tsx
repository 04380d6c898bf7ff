import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ExtendersUnsupported } from '@/components/equipment/extenders-unsupported';
import { NodeRow } from '@/components/equipment/node-row';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Button, EmptyState, ListGroup, Screen, SkeletonList } from '@/components/ui';
import { useExtenderAdvice } from '@/hooks/equipment/use-extender-advice';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useManagement } from '@/hooks/use-management';
import type { NodeResponse } from '@/lib/api/generated/models';

export function EquipmentScreen(): ReactElement {
  const navigation = useNavigation();
  // The dashboard is always cached, so the equipment can be read offline on a first visit too.
  const query = useDashboard();
  const isSupported = useExtenderAdvice().data?.isSupported ?? true;
  const { isEnabled } = useManagement();
  const refreshLocation = useRefreshLocation();

  return (
    <Screen
      testID="equipment"
      onRefresh={refreshLocation}
      footer={
        isSupported && (
          <Button
            label="Add an extender"
            icon="plus"
            isDisabled={!isEnabled}
            onPress={() => navigation.navigate('AddExtender')}
          />
        )
      }
    >
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ nodes }) => <NodeGroups nodes={nodes} isSupported={isSupported} />}
      </QueryContent>
    </Screen>
  );
}

function NodeGroups({
  nodes,
  isSupported,
}: {
  nodes: NodeResponse[];
  isSupported: boolean;
}): ReactElement {
  const gateway = nodes.find(({ role }) => role === 'gateway');
  const extenders = nodes.filter(({ role }) => role === 'extender');

  return (
    <>
      <ListGroup title="Gateway">{gateway && <NodeRow node={gateway} />}</ListGroup>
      {extenders.length > 0 ? (
        <ListGroup
          title={`Extenders · ${extenders.length}`}
          footer="An extender is only as fast as its link. Open one to find it a better spot."
        >
          {extenders.map((node) => (
            <NodeRow key={node.id} node={node} />
          ))}
        </ListGroup>
      ) : isSupported ? (
        <EmptyState
          icon="access-point"
          title="No extenders yet"
          message="An extender carries your Wi-Fi to rooms that your gateway can’t reach."
        />
      ) : (
        <ExtendersUnsupported />
      )}
    </>
  );
}
