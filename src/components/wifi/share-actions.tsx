import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui';
import { useServices } from '@/contexts/services-context';
import { notify } from '@/lib/notify';
import type { WifiCredentials } from '@/lib/schemas/wifi-schema';

import { copyPassword } from './copy-password';

export function ShareActions({ credentials }: { credentials: WifiCredentials }): ReactElement {
  const { shareSheet } = useServices();

  function shareCredentials(): void {
    shareSheet
      .shareText(`Wi-Fi name: ${credentials.ssid}\nPassword: ${credentials.password}`)
      .catch(() => notify.error('Couldn’t open sharing. Copy the password instead.'));
  }

  return (
    <ButtonRow>
      <Button
        label="Copy password"
        variant="secondary"
        onPress={() => copyPassword(credentials.password)}
      />
      <Button
        label="Share"
        accessibilityLabel="Share name and password"
        icon="export-variant"
        onPress={shareCredentials}
      />
    </ButtonRow>
  );
}
