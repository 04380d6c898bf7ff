import { type ReactElement, useState } from 'react';

import { QueryContent } from '@/components/status/query-content';
import { Screen, SkeletonList } from '@/components/ui';
import { ChangePending } from '@/components/wifi/change-pending';
import { ChangeResult } from '@/components/wifi/change-result';
import { ChangeWifiForm } from '@/components/wifi/change-wifi-form';
import { useChangeOutcome } from '@/hooks/wifi/use-change-outcome';
import { useWifi } from '@/hooks/wifi/use-wifi';
import { useStoredWifiChange } from '@/hooks/wifi/use-wifi-change';
import type { WifiCredentials } from '@/lib/schemas/wifi-schema';
import { getEditedFields } from '@/lib/wifi-change';

/** Shows the form, or else the last change until the user has seen its outcome. */
export function ChangeWifiScreen(): ReactElement {
  const query = useWifi();
  const { change, clearChange } = useStoredWifiChange();
  const outcome = useChangeOutcome(change) ?? 'pending';
  const [draft, setDraft] = useState<Partial<WifiCredentials>>();

  if (change) {
    return outcome === 'pending' ? (
      <ChangePending change={change} />
    ) : (
      <ChangeResult
        change={change}
        outcome={outcome}
        onRetry={() => {
          setDraft(getEditedFields(change));
          clearChange();
        }}
        onDismiss={clearChange}
      />
    );
  }
  if (query.data && change === null) {
    return <ChangeWifiForm wifi={query.data} draft={draft} />;
  }
  const skeleton = <SkeletonList rowCount={2} />;
  return (
    <Screen>
      <QueryContent query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryContent>
    </Screen>
  );
}
