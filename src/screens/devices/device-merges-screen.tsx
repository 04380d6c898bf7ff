import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MergeCard } from '@/components/devices/merge-card';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { EmptyState, Screen, SkeletonCard, Text } from '@/components/ui';
import { useMergePairs, useMergeSuggestions } from '@/hooks/devices/use-device-merges';
import { useDevices } from '@/hooks/devices/use-devices';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';

export function DeviceMergesScreen(): ReactElement {
  const suggestionsQuery = useMergeSuggestions();
  const devicesQuery = useDevices();
  const refreshLocation = useRefreshLocation();

  return (
    <Screen testID="device-merges" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={suggestionsQuery.dataUpdatedAt} />
      <QueryContent<unknown>
        query={devicesQuery.data ? suggestionsQuery : devicesQuery}
        skeleton={<SkeletonCard height={100} />}
      >
        {() => <MergeList />}
      </QueryContent>
    </Screen>
  );
}

function MergeList(): ReactElement {
  const navigation = useNavigation();
  const pairs = useMergePairs();

  if (pairs.length === 0) {
    return (
      <EmptyState
        icon="check-circle-outline"
        title="Nothing to merge"
        message="When a device comes back under a new address, you can confirm it here."
        action={{
          label: 'See all devices',
          variant: 'secondary',
          onPress: () => navigation.navigate('Tabs', { screen: 'Devices' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <>
      <Text color="textMuted">
        Phones and laptops change their private address from time to time, and then look new. Merge
        them so that their profiles and pauses apply again.
      </Text>
      {pairs.map((pair) => (
        <MergeCard key={`${pair.device.id} ${pair.previousDevice.id}`} {...pair} />
      ))}
    </>
  );
}
