import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import {
  EmptyState,
  Icon,
  InlineError,
  ListItemFrame,
  ListRow,
  Screen,
  SearchField,
  SkeletonList,
  useListContentStyle,
} from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useTheme } from '@/design-system';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useManagement } from '@/hooks/use-management';
import { useNow } from '@/hooks/use-now';
import { useStoreLocation } from '@/hooks/locations/use-store-location';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useListTimeZones, useSetTimeZone } from '@/lib/api/generated/endpoints/locations';
import type { TimeZoneResponse } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/text/format-quantity';
import { formatTime } from '@/lib/text/format-time';
import { notify } from '@/lib/notify';
import { getTimeZoneCity, searchTimeZones } from '@/lib/text/time-zone-text';

export function TimeZoneScreen(): ReactElement {
  const navigation = useNavigation();
  const locationId = useLocationId();
  const currentName = useCurrentLocation()?.timeZone ?? '';
  const { isEnabled } = useManagement();
  const storeLocation = useStoreLocation();
  const query = useListTimeZones<TimeZoneResponse[]>();
  const contentStyle = useListContentStyle();
  const [search, setSearch] = useState('');
  const update = useSetTimeZone({
    mutation: {
      onSuccess(location) {
        storeLocation(location);
        notify.success(`Schedules now follow ${getTimeZoneCity(location.timeZone)} time`);
        if (navigation.isFocused()) navigation.goBack();
      },
    },
  });
  const zones = searchTimeZones(query.data ?? [], search, currentName);

  function selectZone(timeZone: string): void {
    if (!update.isPending) update.mutate({ locationId, data: { timeZone } });
  }

  return (
    <Screen isScrollable={false}>
      <ConnectionBanner />
      <SearchField value={search} onChangeText={setSearch} placeholder="Search city or country" />
      <InlineError message={update.error && getErrorMessage(update.error)} />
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
                  isSaving={update.isPending && item.name === update.variables.data.timeZone}
                  isDisabled={!isEnabled}
                  onPress={() => selectZone(item.name)}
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
    </Screen>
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
