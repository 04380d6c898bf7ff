import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import {
  Button,
  EmptyState,
  InlineError,
  ListItemFrame,
  SectionHeader,
  SkeletonList,
  useRefreshControl,
} from '@/components/ui';
import { spacing } from '@/design-system';
import { useAlerts } from '@/hooks/use-alerts';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useNow } from '@/hooks/use-now';
import { useRefreshLocation } from '@/hooks/use-refresh-location';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { AlertStatus } from '@/lib/api/generated/models';
import { formatDay, formatTime } from '@/lib/format-time';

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
  const refreshControl = useRefreshControl(useRefreshLocation());
  const utcOffsetMinutes = useCurrentLocation()?.utcOffsetMinutes;
  const now = useNow();
  const alerts = query.data ?? [];
  const days = alerts.map((alert) => formatDay(alert.createdAt, now, utcOffsetMinutes));
  const items = alerts.map((alert, index) => ({
    alert,
    heading: days[index] === days[index - 1] ? undefined : days[index],
    isLastOfDay: days[index] !== days[index + 1],
  }));

  const footer = (
    <View style={styles.section}>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={4} />}>
        {() => alerts.length === 0 && <EmptyState {...EMPTY_STATES[status]} />}
      </QueryContent>
      <InlineError message={query.isFetchNextPageError ? getErrorMessage(query.error) : null} />
      {query.hasNextPage && (
        <Button
          label="Show older alerts"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {status === 'open' && query.data && <AlertSettings />}
    </View>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={({ alert }) => alert.id}
      renderItem={({ item: { alert, heading, isLastOfDay } }) => (
        <>
          {heading && (
            <View style={styles.heading}>
              <SectionHeader title={heading} />
            </View>
          )}
          <ListItemFrame isFirst={heading !== undefined} isLast={isLastOfDay}>
            <AlertRow alert={alert} detail={formatTime(alert.createdAt, utcOffsetMinutes)} />
          </ListItemFrame>
        </>
      )}
      ListHeaderComponent={<ConnectionBanner updatedAt={query.dataUpdatedAt} />}
      ListFooterComponent={footer}
      // A new alert has to appear at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  section: { gap: spacing.md, paddingVertical: spacing.xl },
});
