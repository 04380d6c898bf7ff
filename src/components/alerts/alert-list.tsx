import type { ReactElement } from 'react';

import { PagedList } from '@/components/history/paged-list';
import { EmptyState } from '@/components/ui';
import { useAlerts } from '@/hooks/alerts/use-alerts';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { AlertStatus } from '@/lib/api/generated/models';
import { formatDay, formatTime } from '@/lib/text/format-time';

import { AlertRow } from './alert-row';
import { AlertSettings } from './alert-settings';

const EMPTY_STATES = {
  open: {
    icon: 'shield-check-outline',
    title: 'No open alerts',
    message: 'If your network needs attention, you’ll see it here with the steps to fix it.',
  },
  resolved: {
    icon: 'history',
    title: 'Nothing resolved yet',
    message: 'Alerts move here once they’re fixed, and stay for a year.',
  },
} as const;

export function AlertList({ status }: { status: AlertStatus }): ReactElement {
  const query = useAlerts(status);
  const { now, zone } = useLocationClock();

  return (
    <PagedList
      query={query}
      getHeading={(alert) => formatDay(alert.createdAt, now, zone)}
      renderRow={(alert) => <AlertRow alert={alert} detail={formatTime(alert.createdAt, zone)} />}
      nextPageLabel="Show older alerts"
      emptyState={<EmptyState {...EMPTY_STATES[status]} />}
      footer={status === 'open' && query.data && <AlertSettings />}
    />
  );
}
