import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button, ConfirmSheet, Text } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRemoveDevice } from '@/lib/api/generated/endpoints/devices';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { notify } from '@/lib/notify';

/** For an offline device: the button, or the reason that it cannot be removed yet. */
export function RemoveDeviceButton({ device }: { device: DeviceResponse }): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isEnabled } = useManagement();
  const { mutate, reset, isPending, error } = useRemoveDevice({
    mutation: {
      onSuccess() {
        void invalidateTopics(queryClient, device.locationId, ['devices', 'profiles']);
        setIsConfirming(false);
        notify.success(`${device.name} was removed`);
        if (navigation.isFocused()) navigation.goBack();
      },
    },
  });

  function openSheet(): void {
    reset();
    setIsConfirming(true);
  }

  if (!device.isRemovable) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        You can remove a device once it has been offline for 30 days.
      </Text>
    );
  }
  return (
    <>
      <Button
        label="Remove device"
        variant="dangerText"
        isDisabled={!isEnabled}
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="trash-can-outline"
        tone="danger"
        title={`Remove ${device.name}?`}
        message="Its name, history and pauses are deleted, and it leaves its profile. If it connects again, it shows up as a new device."
        confirmLabel="Remove"
        isLoading={isPending}
        isDisabled={!isEnabled}
        error={error && getErrorMessage(error)}
        onConfirm={() => mutate({ locationId: device.locationId, deviceId: device.id })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
