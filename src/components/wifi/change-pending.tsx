import type { ReactElement } from 'react';

import { FactRow, ListGroup, NumberedSteps, Screen } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { isRename, type StoredWifiChange } from '@/lib/wifi-change';

import { ChangeStatusHeader } from './change-status-header';
import { CredentialsCard } from './credentials-card';

/** Everything needed to get back online, whether or not the change turns out to be applied. */
export function ChangePending({ change }: { change: StoredWifiChange }): ReactElement {
  const isOnline = useConnectionStatus() === 'online';
  const { next, previous } = change;

  return (
    <Screen>
      {isOnline ? (
        <ChangeStatusHeader
          tone="info"
          title="Changing your Wi-Fi"
          message="This takes up to a minute."
        />
      ) : (
        <ChangeStatusHeader
          tone="warning"
          icon="wifi-off"
          title="Rejoin your Wi-Fi"
          message="This phone is disconnected, as expected. We’ll confirm the change once it’s back online."
        />
      )}
      <CredentialsCard credentials={next} caption="Your new details" isInitiallyRevealed />
      <NumberedSteps
        title="How to rejoin"
        steps={[
          'Copy the password, then open this phone’s Wi-Fi settings.',
          isRename(change)
            ? `Choose “${next.ssid}” and paste the password.`
            : `Choose “${next.ssid}” and paste the password. If it doesn’t ask, forget the network first.`,
          'Come back here to see the result.',
        ]}
      />
      <ListGroup title="If that doesn’t work, use the old details">
        <FactRow label="Old name" value={previous.ssid} />
        <FactRow label="Old password" value={previous.password} />
      </ListGroup>
    </Screen>
  );
}
