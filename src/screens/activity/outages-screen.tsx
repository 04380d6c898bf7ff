import type { ReactElement } from 'react';

import { ExportButton } from '@/components/history/export-button';
import { PagedList } from '@/components/history/paged-list';
import { OutageRow } from '@/components/outages/outage-row';
import { OutageSummaryCard } from '@/components/outages/outage-summary-card';
import { EmptyState, Screen, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { useLocationId } from '@/contexts/current-location-context';
import { useOutages } from '@/hooks/history/use-outages';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { exportOutages } from '@/lib/api/generated/endpoints/outages';
import { formatMonth } from '@/lib/text/format-time';

export function OutagesScreen(): ReactElement {
  const locationId = useLocationId();
  const query = useOutages();
  const clock = useLocationClock();
  const observedAt =
    useConnectionStatus() === 'online'
      ? Math.max(clock.now, query.dataUpdatedAt)
      : query.dataUpdatedAt;
  const latestOutage = query.data?.[0];

  return (
    <Screen testID="outages" isScrollable={false}>
      <PagedList
        query={query}
        getHeading={(outage) => formatMonth(outage.startedAt, clock.zone)}
        renderRow={(outage) => <OutageRow outage={outage} observedAt={observedAt} clock={clock} />}
        nextPageLabel="Show older outages"
        emptyState={
          <EmptyState
            icon="web-check"
            title="No outages"
            message="If your internet goes down, you’ll see when, for how long and why, ready to send to your provider."
          />
        }
        header={
          <>
            <OutageSummaryCard isOngoing={latestOutage?.endedAt === null} />
            <ExportButton
              fileName="trellis-outages.csv"
              fetchCsv={() => exportOutages(locationId)}
            />
          </>
        }
        footer={
          latestOutage && (
            <Text variant="caption" color="textMuted" align="center">
              We find the cause once the gateway is back. Unplugging it looks like a power outage,
              and a loose cable like a provider outage. Restarts from the app aren’t in the totals.
              Outages are kept for a year.
            </Text>
          )
        }
      />
    </Screen>
  );
}
