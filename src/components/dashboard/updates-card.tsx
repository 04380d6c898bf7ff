import type { ReactElement } from 'react';

import { AlertRow } from '@/components/alerts/alert-row';
import { LatestTuningRow } from '@/components/tuning/tuning-rows';
import { ListGroup } from '@/components/ui';
import type { DashboardResponse } from '@/lib/api/generated/models';
import { formatCount } from '@/lib/text/format-quantity';

/** The top alert and the latest tuning change. */
export function UpdatesCard({ dashboard }: { dashboard: DashboardResponse }): ReactElement | null {
  const { alerts, latestTuningChange } = dashboard;
  if (!alerts.topAlert && !latestTuningChange) {
    return null;
  }
  return (
    <ListGroup>
      {alerts.topAlert && (
        <AlertRow
          alert={alerts.topAlert}
          detail={formatCount(alerts.topAlert.steps.length, 'step')}
        />
      )}
      {latestTuningChange && <LatestTuningRow change={latestTuningChange} />}
    </ListGroup>
  );
}
