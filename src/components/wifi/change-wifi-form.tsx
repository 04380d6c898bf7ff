import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ConnectionBanner } from '@/components/status/connection-banner';
import { DiscardGuard } from '@/components/status/discard-guard';
import { Banner, Button, ConfirmSheet, Screen, Text } from '@/components/ui';
import { useNewDevicePolicy } from '@/hooks/devices/use-new-device-policy';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useManagement } from '@/hooks/use-management';
import { useSendWifiChange } from '@/hooks/wifi/use-wifi-change';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { WifiResponse } from '@/lib/api/generated/models';
import { ssidSchema, type WifiCredentials, wifiCredentialsSchema } from '@/lib/schemas/wifi-schema';
import { isRename } from '@/lib/wifi-change';

import { WifiFields } from './wifi-fields';

interface ChangeWifiFormProps {
  wifi: WifiResponse;
  /** The input of a failed change that the user is retrying. */
  draft?: Partial<WifiCredentials>;
}

export function ChangeWifiForm({ wifi, draft }: ChangeWifiFormProps): ReactElement {
  const { isEnabled } = useManagement();
  const mutation = useSendWifiChange();
  const [isConfirming, setIsConfirming] = useState(false);
  const isThisPhoneConnected = useThisPhoneId() !== null;
  const needsApproval = useNewDevicePolicy().data?.policy === 'approve';

  const previous = { ssid: wifi.ssid, password: wifi.password };
  // A guest network without a password has never been set up, so its name is only a suggestion.
  const guestSsid = wifi.guest?.password ? wifi.guest.ssid : null;
  const form = useForm({
    resolver: zodResolver(
      wifiCredentialsSchema.extend({
        ssid: ssidSchema.refine((ssid) => ssid !== guestSsid, 'Your guest network has this name.'),
      }),
    ),
    // An unedited field follows the server. Otherwise, a rename would restore an old password.
    values: { ...previous, ...draft },
    resetOptions: { keepDirtyValues: true },
  });
  const [ssid, password] = useWatch({ control: form.control, name: ['ssid', 'password'] });
  const change = { next: { ssid, password }, previous };
  const isChanged = isRename(change) || password !== previous.password;
  const canSubmit = isEnabled && isChanged;

  function submitForm(): void {
    if (!canSubmit) return;
    void form.handleSubmit(() => {
      Keyboard.dismiss();
      mutation.reset();
      setIsConfirming(true);
    })();
  }

  const needed = isRename(change) ? 'to join the new network' : 'the new password';
  const subject = `Every device on your Wi-Fi${isThisPhoneConnected ? ', including this phone,' : ''}`;

  return (
    <Screen footer={<Button label="Save" isDisabled={!canSubmit} onPress={submitForm} />}>
      <ConnectionBanner />
      <Text color="textMuted">Your gateway and every extender will use the new details.</Text>
      <WifiFields form={form} onSubmit={submitForm} />
      <DiscardGuard isDirty={isChanged} />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="wifi-alert"
        title="Every device will disconnect"
        message={`${subject} will need ${needed} to get back online.`}
        confirmLabel="Change and disconnect"
        cancelLabel={isRename(change) ? 'Keep current name' : 'Keep current password'}
        isLoading={mutation.isPending}
        isDisabled={!isEnabled}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() => mutation.mutate(change)}
        onClose={() => setIsConfirming(false)}
      >
        {isRename(change) && (
          <Banner
            tone="info"
            icon="cellphone-link"
            message="After a name change, phones and tablets may return as new devices, without their profiles and pauses. We’ll list them for you to merge."
          />
        )}
        {isRename(change) && needsApproval && (
          <Banner
            tone="warning"
            icon="cellphone-off"
            message="New devices are paused until you approve them, and your own phone may be one. You’ll need mobile data to approve it."
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
