import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import {
  ListItemFrame,
  SectionHeader,
  SkeletonList,
  useListContentStyle,
  useRefreshControl,
} from '@/components/ui';
import { spacing } from '@/design-system';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';

import { NextPageButton } from './next-page-button';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Consecutive items with the same heading share a card. */
  getHeading: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  nextPageLabel: string;
  emptyState: ReactNode;
  /** Shown only above items. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A location's history, newest first, in every state of its query. */
export function PagedList<Item extends { id: string }>({
  query,
  getHeading,
  renderRow,
  nextPageLabel,
  emptyState,
  header,
  footer,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(useRefreshLocation());
  const contentStyle = useListContentStyle();
  const items = query.data ?? [];
  const banner = <ConnectionBanner updatedAt={query.dataUpdatedAt} />;

  // A list's footer cannot grow to fill the screen, which centering these states needs.
  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.placeholder]}
        showsVerticalScrollIndicator={false}
      >
        {banner}
        <QueryContent query={query} skeleton={<SkeletonList rowCount={6} />}>
          {() => emptyState}
        </QueryContent>
        {footer}
      </ScrollView>
    );
  }

  const headings = items.map(getHeading);
  const rows = items.map((item, index) => ({
    item,
    heading: headings[index] === headings[index - 1] ? undefined : headings[index],
    isLast: headings[index] !== headings[index + 1],
  }));

  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item, heading, isLast } }) => (
        <>
          {heading && (
            <View style={styles.heading}>
              <SectionHeader title={heading} />
            </View>
          )}
          <ListItemFrame isFirst={heading !== undefined} isLast={isLast}>
            {renderRow(item)}
          </ListItemFrame>
        </>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <NextPageButton query={query} label={nextPageLabel} />
          {footer}
        </View>
      }
      // A new item has to appear at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, gap: spacing.md },
  header: { gap: spacing.md },
  heading: { paddingVertical: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
