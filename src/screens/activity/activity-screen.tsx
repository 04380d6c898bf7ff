import type { ReactElement } from 'react';

import { ActivityRow } from '@/components/activity/activity-row';
import { PagedList } from '@/components/history/paged-list';
import { EmptyState, Screen, Text } from '@/components/ui';
import { useActivity } from '@/hooks/history/use-activity';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { formatDay } from '@/lib/text/format-time';

export function ActivityScreen(): ReactElement {
  const query = useActivity();
  const { now, zone } = useLocationClock();

  return (
    <Screen testID="activity" isScrollable={false}>
      <PagedList
        query={query}
        getHeading={(entry) => formatDay(entry.createdAt, now, zone)}
        renderRow={(entry) => <ActivityRow entry={entry} zone={zone} />}
        nextPageLabel="Show older activity"
        emptyState={
          <EmptyState
            icon="history"
            title="No recent changes"
            message="When an admin pauses a device or changes a setting, you’ll see who did it and when."
          />
        }
        footer={
          query.isSuccess &&
          !query.hasNextPage && (
            <Text variant="caption" color="textMuted" align="center">
              Activity is kept for 90 days.
            </Text>
          )
        }
      />
    </Screen>
  );
}
