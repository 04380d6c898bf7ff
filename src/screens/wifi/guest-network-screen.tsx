import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Banner, EmptyState, ListGroup, Screen, SkeletonList } from '@/components/ui';
import { CredentialsCard } from '@/components/wifi/credentials-card';
import { GuestSettings } from '@/components/wifi/guest-settings';
import { GuestSwitchRow } from '@/components/wifi/guest-switch-row';
import { ShareActions } from '@/components/wifi/share-actions';
import { WifiQrCode } from '@/components/wifi/wifi-qr-code';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useNow } from '@/hooks/use-now';
import { useWifi } from '@/hooks/wifi/use-wifi';
import type { WifiResponse } from '@/lib/api/generated/models';
import { getGuestCredentials } from '@/lib/guest-network';

export function GuestNetworkScreen(): ReactElement {
  const query = useWifi();
  const refreshLocation = useRefreshLocation();

  return (
    <Screen testID="guest-network" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(wifi) => <GuestNetworkContent wifi={wifi} />}
      </QueryContent>
    </Screen>
  );
}

function GuestNetworkContent({ wifi: { guest, ssid } }: { wifi: WifiResponse }): ReactElement {
  const now = useNow();
  if (!guest) {
    return (
      <EmptyState
        icon="account-clock-outline"
        tone="textMuted"
        title="No guest network"
        message="Your gateway doesn’t offer one. Your provider can tell you about a newer model."
      />
    );
  }
  const credentials = getGuestCredentials(guest, now);

  return (
    <>
      <ListGroup>
        <GuestSwitchRow guest={guest} />
      </ListGroup>
      {credentials && (
        <>
          {!guest.isIsolated && (
            <Banner
              tone="warning"
              icon="shield-alert-outline"
              message="Your gateway hasn’t confirmed that guests are kept apart from your own devices."
            />
          )}
          <CredentialsCard
            credentials={credentials}
            caption={guest.isIsolated ? 'Isolated from your own devices' : 'Scan to join'}
            illustration={<WifiQrCode credentials={credentials} />}
            isInitiallyRevealed
          />
          <ShareActions credentials={credentials} />
        </>
      )}
      <GuestSettings guest={guest} mainSsid={ssid} />
      {!credentials && (
        <EmptyState
          icon="account-clock-outline"
          title="Wi-Fi for visitors"
          message="Turn it on, and guests get their own password and QR code. Yours stays private."
        />
      )}
    </>
  );
}
