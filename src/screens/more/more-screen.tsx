import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { ListGroup, ListRow, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useLocations } from '@/hooks/locations/use-locations';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount().data;
  const location = useCurrentLocation();
  const { dataUpdatedAt } = useLocations();

  return (
    <Screen testID="more">
      <ConnectionBanner updatedAt={dataUpdatedAt} />
      <ListGroup title={location?.name}>
        <ListRow
          icon="router-wireless"
          tone="primary"
          title="Equipment"
          subtitle="Your gateway and extenders"
          onPress={() => navigation.navigate('Equipment')}
        />
        <ListRow
          icon="account-multiple-outline"
          tone="primary"
          title="Admins"
          subtitle="Who can manage this location"
          onPress={() => navigation.navigate('Admins')}
        />
        <ListRow
          icon="home-edit-outline"
          tone="primary"
          title="Location settings"
          subtitle="Name, time zone and new devices"
          onPress={() => navigation.navigate('LocationSettings')}
        />
      </ListGroup>
      <ListGroup title="History">
        <ListRow
          icon="history"
          tone="info"
          title="Activity"
          subtitle="Who changed what, and when"
          onPress={() => navigation.navigate('Activity')}
        />
        <ListRow
          icon="web-off"
          tone="info"
          title="Outages"
          subtitle="When the internet was down"
          onPress={() => navigation.navigate('Outages')}
        />
      </ListGroup>
      <ListGroup title="Your account">
        <ListRow
          icon="cog-outline"
          title="Settings"
          subtitle={account?.email}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
