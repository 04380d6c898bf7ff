import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DeferredConfirmSheet } from '@/components/status/deferred-confirm-sheet';
import { Button } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { PAUSE_UNTIL_RESUMED, toDeviceSubject } from '@/lib/pause-actions';

import { usePauseFlow } from './use-pause-flow';

/** Pauses an unknown device, then offers to change the Wi-Fi password. */
export function NotMineButton({ device }: { device: DeviceResponse }): ReactElement {
  const navigation = useNavigation();
  const flow = usePauseFlow();
  const { isEnabled } = useManagement();
  const [isOfferVisible, setIsOfferVisible] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        label="Not mine"
        icon="account-cancel-outline"
        isLoading={flow.isPending}
        isDisabled={!isEnabled}
        onPress={() =>
          flow.applyChange(toDeviceSubject(device), PAUSE_UNTIL_RESUMED, () =>
            setIsOfferVisible(true),
          )
        }
      />
      {flow.sheets}
      <DeferredConfirmSheet
        isVisible={isOfferVisible}
        icon="key-outline"
        title="Change your Wi-Fi password?"
        message={`${device.name} is paused, but whoever owns it may know your password and could join with another device.`}
        confirmLabel="Change password"
        cancelLabel="Not now"
        onConfirm={() => navigation.navigate('ChangeWifi')}
        onClose={() => setIsOfferVisible(false)}
      />
    </>
  );
}
