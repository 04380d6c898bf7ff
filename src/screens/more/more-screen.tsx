import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { ListGroup, ListRow, Screen } from '@/components/ui';
import { useSession } from '@/contexts/session-context';
import { useLocations } from '@/hooks/use-locations';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { session } = useSession();
  const { dataUpdatedAt } = useLocations();

  return (
    <Screen testID="more">
      <ConnectionBanner updatedAt={dataUpdatedAt} />
      <ListGroup title="Your account">
        <ListRow
          icon="cog-outline"
          title="Settings"
          subtitle={session?.email}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
