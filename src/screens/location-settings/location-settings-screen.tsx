import type { ReactElement } from 'react';

import { DeletionSection } from '@/components/location-settings/deletion-section';
import { GeneralSection } from '@/components/location-settings/general-section';
import { LeaveSection } from '@/components/location-settings/leave-section';
import { NewDeviceSection } from '@/components/location-settings/new-device-section';
import { SpeedSettingsSection } from '@/components/speed-test/speed-settings-section';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Screen, SkeletonList } from '@/components/ui';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useLocations } from '@/hooks/locations/use-locations';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';

export function LocationSettingsScreen(): ReactElement {
  const query = useLocations();
  const location = useCurrentLocation();
  const refreshLocation = useRefreshLocation();

  return (
    <Screen testID="location-settings" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={6} />}>
        {() =>
          location && (
            <>
              <GeneralSection location={location} />
              <NewDeviceSection />
              <SpeedSettingsSection />
              {location.role === 'owner' ? (
                <DeletionSection location={location} />
              ) : (
                <LeaveSection location={location} />
              )}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
