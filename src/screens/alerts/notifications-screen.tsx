import { type ReactElement, useState } from 'react';

import { AlertList } from '@/components/alerts/alert-list';
import { Screen, SegmentedControl } from '@/components/ui';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import type { AlertStatus } from '@/lib/api/generated/models';

export function NotificationsScreen(): ReactElement {
  const [status, setStatus] = useState<AlertStatus>('open');
  const openCount = useDashboard().data?.alerts.openCount;

  return (
    <Screen testID="notifications" isScrollable={false}>
      <SegmentedControl<AlertStatus>
        label="Alerts to show"
        options={[
          { value: 'open', label: openCount ? `Open ${openCount}` : 'Open' },
          { value: 'resolved', label: 'Resolved' },
        ]}
        value={status}
        onChange={setStatus}
      />
      <AlertList key={status} status={status} />
    </Screen>
  );
}
