import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { TuningStatusRow } from '@/components/tuning/tuning-rows';
import { Halo, Icon, ListGroup, ListRow, Screen, Skeleton, SkeletonList } from '@/components/ui';
import { CredentialsCard } from '@/components/wifi/credentials-card';
import { GuestSwitchRow } from '@/components/wifi/guest-switch-row';
import { ShareWifiButton } from '@/components/wifi/share-wifi-button';
import { WifiChangeBanner } from '@/components/wifi/wifi-change-banner';
import { radius, sizes } from '@/design-system';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useManagement } from '@/hooks/use-management';
import { useNow } from '@/hooks/use-now';
import { useWifi } from '@/hooks/wifi/use-wifi';
import type { WifiResponse } from '@/lib/api/generated/models';
import { formatTimeAgo } from '@/lib/text/format-time';
import { describeBroadcast } from '@/lib/text/wifi-text';

export function WifiScreen(): ReactElement {
  const query = useWifi();
  const refreshLocation = useRefreshLocation();

  return (
    <Screen testID="wifi" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <WifiChangeBanner />
      <QueryContent query={query} skeleton={<WifiSkeleton />}>
        {(wifi) => <WifiContent wifi={wifi} />}
      </QueryContent>
    </Screen>
  );
}

function WifiContent({ wifi }: { wifi: WifiResponse }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { isEnabled } = useManagement();

  return (
    <>
      <CredentialsCard
        credentials={wifi}
        caption={describeBroadcast(wifi)}
        illustration={
          <Halo size={116}>
            <Icon name="wifi" size={32} color="primary" />
          </Halo>
        }
      />
      <ShareWifiButton label="Share" />
      <ListGroup footer={`The name and password were set ${formatTimeAgo(wifi.updatedAt, now)}.`}>
        <ListRow
          icon="key-outline"
          title="Change password"
          subtitle="Or the network name"
          isDisabled={!isEnabled}
          onPress={() => navigation.navigate('ChangeWifi')}
        />
        {wifi.guest ? (
          <GuestSwitchRow guest={wifi.guest} onPress={() => navigation.navigate('GuestNetwork')} />
        ) : (
          <ListRow
            icon="account-clock-outline"
            title="Guest network"
            subtitle="Not available on your gateway"
          />
        )}
        <TuningStatusRow />
      </ListGroup>
    </>
  );
}

function WifiSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={270} radius={radius.card} />
      <Skeleton height={sizes.control} radius={radius.control} />
      <SkeletonList rowCount={3} />
    </>
  );
}
