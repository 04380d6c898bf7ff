import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceList } from '@/components/devices/device-list';
import { MergesBanner } from '@/components/devices/merges-banner';
import { NoDevices } from '@/components/devices/no-devices';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { ChipGroup, Screen, SearchField, SkeletonList } from '@/components/ui';
import { spacing } from '@/design-system';
import { useDevices } from '@/hooks/devices/use-devices';
import { useNow } from '@/hooks/use-now';
import { type DeviceFilter, filterDevices, searchDevices } from '@/lib/device-filters';

const FILTER_OPTIONS: { value: DeviceFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'online', label: 'Online' },
  { value: 'offline', label: 'Offline' },
  { value: 'paused', label: 'Paused' },
];

export function DevicesScreen(): ReactElement {
  const query = useDevices();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<DeviceFilter>('all');

  const matches = query.data && searchDevices(query.data, searchText);
  const filterOptions = FILTER_OPTIONS.map((option) => ({
    ...option,
    count: matches && filterDevices(matches, option.value, now).length,
  }));

  function showAllDevices(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Screen testID="devices" isScrollable={false}>
      {query.data?.length !== 0 && (
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search name, IP or MAC"
          />
          <ChipGroup
            label="Filter devices"
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
      <QueryContent query={query} skeleton={<SkeletonList />}>
        {() => (
          <DeviceList
            selectionKey={`${filter} ${searchText}`}
            devices={filterDevices(matches ?? [], filter, now)}
            header={
              <View style={styles.header}>
                <ConnectionBanner updatedAt={query.dataUpdatedAt} />
                {filter === 'all' && searchText === '' && <MergesBanner />}
                <View />
              </View>
            }
            emptyState={
              <NoDevices
                searchText={searchText.trim()}
                filter={filter}
                onShowAll={showAllDevices}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

// The header ends in an empty view, so that the gap follows the last banner but takes no space without one.
const styles = StyleSheet.create({ header: { gap: spacing.md } });
