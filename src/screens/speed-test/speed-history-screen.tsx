import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportButton } from '@/components/history/export-button';
import { NextPageButton } from '@/components/history/next-page-button';
import { SpeedChart } from '@/components/speed-test/speed-chart';
import { SpeedTestRow } from '@/components/speed-test/speed-test-row';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import {
  ListItemFrame,
  Screen,
  SectionHeader,
  SkeletonList,
  useListContentStyle,
  useRefreshControl,
} from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { spacing } from '@/design-system';
import { useNow } from '@/hooks/use-now';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useSpeedTests } from '@/hooks/speed-test/use-speed-tests';
import { exportSpeedTests } from '@/lib/api/generated/endpoints/speed-tests';
import type { SpeedTestKind } from '@/lib/api/generated/models';
import { hasEnded, KIND_LABELS } from '@/lib/text/speed-text';

export function SpeedHistoryScreen({
  route,
}: StaticScreenProps<{ kind: SpeedTestKind }>): ReactElement {
  const { kind } = route.params;
  const locationId = useLocationId();
  const query = useSpeedTests(kind);
  const refreshControl = useRefreshControl(useRefreshLocation());
  const contentStyle = useListContentStyle();
  const now = useNow();
  const tests = query.data?.filter(hasEnded) ?? [];

  const header = (
    <View style={styles.section}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <SpeedChart tests={tests} />
      {tests.some(({ status }) => status === 'done') && (
        <ExportButton
          fileName={`trellis-${kind}-speed.csv`}
          fetchCsv={() => exportSpeedTests(locationId, { kind })}
        />
      )}
      <SectionHeader title={`${KIND_LABELS[kind]} tests`} />
    </View>
  );
  const footer = (
    <View style={styles.section}>
      <NextPageButton query={query} label="Show older results" />
    </View>
  );

  return (
    <Screen testID="speed-history" isScrollable={false}>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={8} />}>
        {() => (
          <FlashList
            data={tests}
            keyExtractor={(test) => test.id}
            renderItem={({ item, index }) => (
              <ListItemFrame isFirst={index === 0} isLast={index === tests.length - 1}>
                <SpeedTestRow test={item} now={now} />
              </ListItemFrame>
            )}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            refreshControl={refreshControl}
            contentContainerStyle={contentStyle}
            showsVerticalScrollIndicator={false}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, paddingVertical: spacing.sm } });
