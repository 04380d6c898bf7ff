import type { ReactElement } from 'react';

import { DevicesCard } from '@/components/dashboard/devices-card';
import { ExtenderAdviceCard } from '@/components/dashboard/extender-advice-card';
import { NetworkCard } from '@/components/dashboard/network-card';
import { SpeedCard, TestSpeedButton } from '@/components/dashboard/speed-card';
import { UpdatesCard } from '@/components/dashboard/updates-card';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { ButtonRow, Screen, Skeleton, SkeletonCard, SkeletonList } from '@/components/ui';
import { ShareWifiButton } from '@/components/wifi/share-wifi-button';
import { WifiChangeBanner } from '@/components/wifi/wifi-change-banner';
import { radius, sizes } from '@/design-system';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';

export function DashboardScreen(): ReactElement {
  const query = useDashboard();
  const refreshLocation = useRefreshLocation();

  return (
    <Screen testID="dashboard" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <WifiChangeBanner />
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <>
            <NetworkCard dashboard={dashboard} />
            <SpeedCard dashboard={dashboard} />
            <ButtonRow>
              <ShareWifiButton />
              <TestSpeedButton />
            </ButtonRow>
            <UpdatesCard dashboard={dashboard} />
            <ExtenderAdviceCard dashboard={dashboard} />
            <DevicesCard dashboard={dashboard} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function DashboardSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard height={160} />
      <SkeletonCard height={80} />
      <Skeleton height={sizes.control} radius={radius.control} />
      <SkeletonList rowCount={2} />
    </>
  );
}
