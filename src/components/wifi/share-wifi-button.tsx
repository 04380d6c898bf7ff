import { type ReactElement, useState } from 'react';

import { QueryContent } from '@/components/status/query-content';
import { Banner, Button, Sheet, SkeletonCard } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { useNow } from '@/hooks/use-now';
import { useWifi } from '@/hooks/wifi/use-wifi';
import { formatMoment } from '@/lib/text/format-time';

import { SharePanel } from './share-panel';

/** Opens the QR code in a sheet. It stays enabled offline, where it uses the keystore's copy. */
export function ShareWifiButton({ label = 'Share Wi-Fi' }: { label?: string }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Button label={label} icon="qrcode" onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} title="Scan to join" onClose={() => setIsVisible(false)}>
        <ShareContent />
      </Sheet>
    </>
  );
}

function ShareContent(): ReactElement {
  const query = useWifi();
  const now = useNow();
  const isStale = useConnectionStatus() !== 'online' || query.error !== null;

  return (
    <QueryContent query={query} skeleton={<SkeletonCard height={380} />}>
      {(wifi) => (
        <>
          {isStale && (
            <Banner
              tone="warning"
              icon="cloud-off-outline"
              message={`Saved on this phone. Last updated ${formatMoment(query.dataUpdatedAt, now)}.`}
            />
          )}
          <SharePanel wifi={wifi} />
        </>
      )}
    </QueryContent>
  );
}
