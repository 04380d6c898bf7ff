import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PushRow } from '@/components/settings/push-row';
import { ListGroup, ListRow } from '@/components/ui';
import { useAlertCoverage } from '@/hooks/alerts/use-alerts';
import { formatCount } from '@/lib/text/format-quantity';

export function AlertSettings(): ReactElement {
  const navigation = useNavigation();
  const unsupportedCount = useAlertCoverage().data?.unsupportedRules.length ?? 0;

  return (
    <ListGroup title="Stay informed">
      <PushRow />
      <ListRow
        icon="shield-search"
        title="What Trellis watches"
        subtitle={
          unsupportedCount > 0
            ? `Your gateway can’t do ${formatCount(unsupportedCount, 'check')}`
            : 'Performance and security checks'
        }
        onPress={() => navigation.navigate('AlertCoverage')}
      />
    </ListGroup>
  );
}
