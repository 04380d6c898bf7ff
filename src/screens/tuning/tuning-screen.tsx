import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextPageButton } from '@/components/history/next-page-button';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { ChangeCard } from '@/components/tuning/change-card';
import { NoChanges } from '@/components/tuning/no-changes';
import { TuningSwitch } from '@/components/tuning/tuning-switch';
import {
  Screen,
  SectionHeader,
  SkeletonCard,
  SkeletonList,
  useListContentStyle,
  useRefreshControl,
} from '@/components/ui';
import { spacing } from '@/design-system';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useTuningChanges, useTuningStatus } from '@/hooks/tuning/use-tuning';
import type { TuningStatus } from '@/lib/api/generated/models';
import { isTuningAvailable } from '@/lib/text/tuning-text';

export function TuningScreen(): ReactElement {
  const query = useTuningStatus();
  return (
    <Screen testID="tuning" isScrollable={false}>
      <QueryContent query={query} skeleton={<TuningSkeleton />}>
        {(status) => <TuningContent status={status} updatedAt={query.dataUpdatedAt} />}
      </QueryContent>
    </Screen>
  );
}

interface TuningContentProps {
  status: TuningStatus;
  updatedAt: number;
}

function TuningContent({ status, updatedAt }: TuningContentProps): ReactElement {
  const query = useTuningChanges();
  const refreshControl = useRefreshControl(useRefreshLocation());
  const contentStyle = useListContentStyle();
  const clock = useLocationClock();
  const changes = query.data ?? [];

  const header = (
    <View style={styles.header}>
      <ConnectionBanner updatedAt={updatedAt} />
      {isTuningAvailable(status) && <TuningSwitch status={status} />}
      {changes.length > 0 && <SectionHeader title="Recent changes" />}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <QueryContent query={query} skeleton={<SkeletonCard height={150} />}>
        {() => changes.length === 0 && <NoChanges status={status} />}
      </QueryContent>
      <NextPageButton query={query} label="Show older changes" />
    </View>
  );

  return (
    <FlashList
      data={changes}
      keyExtractor={(change) => change.id}
      renderItem={({ item }) => <ChangeCard change={item} clock={clock} />}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // A new change has to appear at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      showsVerticalScrollIndicator={false}
    />
  );
}

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

function TuningSkeleton(): ReactElement {
  return (
    <>
      <SkeletonList rowCount={1} />
      <SkeletonCard height={150} />
      <SkeletonCard height={150} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  gap: { height: spacing.md },
});
