import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { MergesBanner } from '@/components/devices/merges-banner';
import { Button, Screen, Text } from '@/components/ui';
import { useWifi } from '@/hooks/wifi/use-wifi';
import {
  CHANGE_FAILURE_MESSAGES,
  type ChangeFailure,
  isRename,
  type StoredWifiChange,
} from '@/lib/wifi-change';

import { ChangeStatusHeader } from './change-status-header';
import { CredentialsCard } from './credentials-card';
import { ShareWifiButton } from './share-wifi-button';

interface ChangeResultProps {
  change: StoredWifiChange;
  outcome: 'applied' | ChangeFailure;
  onRetry: () => void;
  onDismiss: () => void;
}

export function ChangeResult({
  change,
  outcome,
  onRetry,
  onDismiss,
}: ChangeResultProps): ReactElement {
  const navigation = useNavigation();
  const isApplied = outcome === 'applied';
  // Another admin may have changed the details again before the user sees this result.
  const { data: credentials } = useWifi();
  useEffect(() => navigation.addListener('beforeRemove', onDismiss), [navigation, onDismiss]);

  const footer = (
    <>
      {isApplied ? <ShareWifiButton /> : <Button label="Try again" onPress={onRetry} />}
      <Button label="Done" variant="secondary" onPress={navigation.goBack} />
      {isApplied && <Button label="Make another change" variant="text" onPress={onDismiss} />}
    </>
  );

  return (
    <Screen footer={footer}>
      {isApplied ? (
        <ChangeStatusHeader
          tone="primary"
          icon="check"
          title="Your Wi-Fi was changed"
          message="Reconnect your other devices with these details."
        />
      ) : (
        <ChangeStatusHeader
          tone="danger"
          icon="wifi-alert"
          title="Your Wi-Fi wasn’t changed"
          message={`${CHANGE_FAILURE_MESSAGES[outcome]} Keep using these details. If they don’t work, we’ll restore them as soon as the gateway responds.`}
        />
      )}
      {credentials && (
        <CredentialsCard
          credentials={credentials}
          caption={isApplied ? 'Your new details' : 'Your current details'}
          isInitiallyRevealed
        />
      )}
      {isApplied && isRename(change) && (
        <>
          <MergesBanner />
          <Text variant="caption" color="textMuted" align="center">
            Phones and tablets that return as new devices appear here and in Devices, for you to
            merge.
          </Text>
        </>
      )}
    </Screen>
  );
}
