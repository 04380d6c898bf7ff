import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { QueryContent } from '@/components/status/query-content';
import {
  EmptyState,
  Icon,
  InlineError,
  ListItemFrame,
  ListRow,
  SearchField,
  SkeletonList,
  useListContentStyle,
} from '@/components/ui';
import { useTheme } from '@/design-system';
import { useNow } from '@/hooks/use-now';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useListTimeZones } from '@/lib/api/generated/endpoints/locations';
import type { TimeZoneResponse } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/text/format-quantity';
import { formatTime } from '@/lib/text/format-time';
import { getTimeZoneCity, searchTimeZones } from '@/lib/text/time-zone-text';

interface TimeZoneListProps {
  currentName?: string;
  /** The zone whose request is pending. No other can be selected meanwhile. */
  savingName: string | undefined;
  error: Error | null;
  isDisabled: boolean;
  onSelect: (name: string) => void;
}

/** The server's time zones, with a search. It scrolls by itself. */
export function TimeZoneList({
  currentName = '',
  savingName,
  error,
  isDisabled,
  onSelect,
}: TimeZoneListProps): ReactElement {
  const query = useListTimeZones<TimeZoneResponse[]>();
  const contentStyle = useListContentStyle();
  const [search, setSearch] = useState('');
  const zones = searchTimeZones(query.data ?? [], search, currentName);

  return (
    <>
      <SearchField value={search} onChangeText={setSearch} placeholder="Search city or country" />
      <InlineError message={error && getErrorMessage(error)} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={8} />}>
        {() => (
          <FlashList
            // A new search starts at the top.
            key={search}
            data={zones}
            keyExtractor={({ name }) => name}
            renderItem={({ item, index }) => (
              <ListItemFrame isFirst={index === 0} isLast={index === zones.length - 1}>
                <TimeZoneRow
                  zone={item}
                  isCurrent={item.name === currentName}
                  isSaving={item.name === savingName}
                  isDisabled={isDisabled}
                  onPress={() => {
                    if (savingName === undefined) onSelect(item.name);
                  }}
                />
              </ListItemFrame>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="earth"
                tone="textMuted"
                title="No time zone found"
                message="Try your country, the nearest large city, or a name like Central."
              />
            }
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          />
        )}
      </QueryContent>
    </>
  );
}

interface TimeZoneRowProps {
  zone: TimeZoneResponse;
  isCurrent: boolean;
  isSaving: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function TimeZoneRow({ zone, isCurrent, isSaving, ...rowProps }: TimeZoneRowProps): ReactElement {
  const { colors } = useTheme();
  const city = getTimeZoneCity(zone.name);
  const details = joinDetails(zone.country, zone.region);
  const localTime = formatTime(useNow(), zone.utcOffsetMinutes);

  return (
    <ListRow
      {...rowProps}
      title={city}
      subtitle={details}
      value={localTime}
      accessibilityLabel={`${city}, ${details}, ${localTime}${isCurrent ? ', selected' : ''}`}
      hasChevron={false}
      trailing={
        isSaving ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          isCurrent && <Icon name="check-circle" color="primary" />
        )
      }
    />
  );
}
