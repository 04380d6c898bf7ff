import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useConnection } from '@/contexts/connection-context';
import { useNow } from '@/hooks/use-now';
import { formatMoment } from '@/lib/text/format-time';

import { ChecklistBanner } from './checklist-banner';
import { StaleDataBanner } from './stale-data-banner';

export interface ConnectionBannerProps {
  /** The `dataUpdatedAt` of the query on screen. A form, which shows no cached data, omits it. */
  updatedAt?: number;
}

/** Says why the phone cannot reach the server. While it can, reports a failed refetch. */
export function PhoneConnectionBanner({ updatedAt }: ConnectionBannerProps): ReactElement | null {
  const { status, isWifi } = useConnection();
  const now = useNow();

  if (status === 'online') {
    return updatedAt ? <StaleDataBanner /> : null;
  }
  const lastUpdated = updatedAt ? ` Last updated ${formatMoment(updatedAt, now)}.` : '';
  if (status === 'offline' || !isWifi) {
    const cause = status === 'offline' ? 'You’re offline.' : 'Can’t reach Trellis.';
    return <Banner tone="warning" icon="cloud-off-outline" message={cause + lastUpdated} />;
  }
  // Without the system's confirmation, the fault may equally be the server's.
  const isConfirmed = status === 'wifiWithoutInternet';
  return (
    <ChecklistBanner
      tone="warning"
      icon="wifi-alert"
      title={isConfirmed ? 'This Wi-Fi has no internet' : 'This Wi-Fi may have no internet'}
      message={`Switch to mobile data to reach Trellis.${lastUpdated}`}
      hint="In the meantime, turn off Wi-Fi on this phone to use Trellis over mobile data."
    />
  );
}
