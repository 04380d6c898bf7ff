import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TimeZoneList } from '@/components/location-settings/time-zone-list';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { Screen } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useStoreLocation } from '@/hooks/locations/use-store-location';
import { useManagement } from '@/hooks/use-management';
import { useSetTimeZone } from '@/lib/api/generated/endpoints/locations';
import { notify } from '@/lib/notify';
import { getTimeZoneCity } from '@/lib/text/time-zone-text';

export function TimeZoneScreen(): ReactElement {
  const navigation = useNavigation();
  const locationId = useLocationId();
  const currentName = useCurrentLocation()?.timeZone;
  const { isEnabled } = useManagement();
  const storeLocation = useStoreLocation();
  const update = useSetTimeZone({
    mutation: {
      onSuccess(location) {
        storeLocation(location);
        notify.success(`Schedules now follow ${getTimeZoneCity(location.timeZone)} time`);
        if (navigation.isFocused()) navigation.goBack();
      },
    },
  });

  return (
    <Screen isScrollable={false}>
      <ConnectionBanner />
      <TimeZoneList
        currentName={currentName}
        savingName={update.isPending ? update.variables.data.timeZone : undefined}
        error={update.error}
        isDisabled={!isEnabled}
        onSelect={(timeZone) => update.mutate({ locationId, data: { timeZone } })}
      />
    </Screen>
  );
}
