import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import type { DashboardResponse } from '@/lib/api/generated/models';
import { formatCount } from '@/lib/text/format-quantity';

export function DevicesCard({ dashboard }: { dashboard: DashboardResponse }): ReactElement {
  const navigation = useNavigation();
  const hasDevices = dashboard.deviceCount > 0;
  return (
    <ListGroup>
      <ListRow
        icon="devices"
        tone="primary"
        title={
          hasDevices ? `See ${formatCount(dashboard.deviceCount, 'device')}` : 'No devices yet'
        }
        subtitle={hasDevices ? 'Check a connection or pause one' : 'They appear when they join'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Devices' })}
      />
    </ListGroup>
  );
}
