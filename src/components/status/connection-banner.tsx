import type { ReactElement } from 'react';

import { useConnectionStatus } from '@/contexts/connection-context';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useNow } from '@/hooks/use-now';
import { describeOutage } from '@/lib/text/location-text';

import { ChecklistBanner } from './checklist-banner';
import { PhoneConnectionBanner, type ConnectionBannerProps } from './phone-connection-banner';

/** Says why the current location is read-only, or why its data may be stale. */
export function ConnectionBanner({ updatedAt }: ConnectionBannerProps): ReactElement {
  const status = useConnectionStatus();
  const location = useCurrentLocation();
  const now = useNow();

  return (
    <>
      <PhoneConnectionBanner updatedAt={updatedAt} />
      {status === 'online' && location?.status === 'offline' && (
        <ChecklistBanner
          tone="danger"
          icon="router-wireless-off"
          title="This location is offline"
          message={`${describeOutage(location, now)}. You can look around, but not make changes.`}
          hint="Trellis reconnects by itself and restores your settings when the gateway is back."
        />
      )}
    </>
  );
}
