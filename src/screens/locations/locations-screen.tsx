import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { GatewayIllustration } from '@/components/illustrations/gateway-illustration';
import { LocationCard, LocationCardSkeleton } from '@/components/locations/location-card';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useLocations } from '@/hooks/locations/use-locations';
import { useOpenLocation } from '@/hooks/locations/use-open-location';
import { useManagement } from '@/hooks/use-management';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { LocationResponse } from '@/lib/api/generated/models';

export function LocationsScreen(): ReactElement {
  const navigation = useNavigation();
  const openLocation = useOpenLocation();
  const query = useLocations();
  const refresh = usePullToRefresh(query.refetch);
  const { isEnabled } = useManagement({ requiresGateway: false });
  const isEmpty = query.data?.length === 0;

  function showLocation({ id, status }: LocationResponse): void {
    if (status === 'setup') navigation.navigate('Setup', { locationId: id });
    else openLocation(id);
  }

  return (
    <Screen
      onRefresh={refresh}
      footer={
        <>
          {query.data && (
            <Button
              label={isEmpty ? 'Set up my network' : 'Add location'}
              icon={isEmpty ? undefined : 'plus'}
              isDisabled={!isEnabled}
              onPress={() => navigation.navigate('Setup', {})}
            />
          )}
          <Button
            label="I have an invite"
            variant="text"
            onPress={() => navigation.navigate('EnterInvite')}
          />
        </>
      }
    >
      <PhoneConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<LocationCardSkeleton />}>
        {(locations) =>
          isEmpty ? (
            <NoLocations />
          ) : (
            locations.map((location) => (
              <LocationCard
                key={location.id}
                location={location}
                onPress={() => showLocation(location)}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}

function NoLocations(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      illustration={<GatewayIllustration light="off" height={height * 0.38} />}
      title="No network yet"
      message="Have your gateway and its coax cable ready. We’ll guide you through each step."
    />
  );
}
