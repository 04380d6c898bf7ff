import { type ReactElement, useState } from 'react';

import { IconButton, TextPromptSheet } from '@/components/ui';
import { useStoreDevice } from '@/hooks/devices/use-devices';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useUpdateDevice } from '@/lib/api/generated/endpoints/devices';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { nameSchema } from '@/lib/schemas/name-schema';

export function RenameDeviceButton({ device }: { device: DeviceResponse }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { isEnabled, disabledReason } = useManagement();
  const storeDevice = useStoreDevice();
  const { mutate, reset, isPending, error } = useUpdateDevice({
    mutation: {
      onSuccess(updatedDevice) {
        storeDevice(updatedDevice);
        setIsOpen(false);
        notify.success('Name saved');
      },
    },
  });

  function openSheet(): void {
    reset();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Rename device"
        isDisabled={!isEnabled}
        onPress={openSheet}
      />
      <TextPromptSheet
        isVisible={isOpen}
        title="Rename device"
        label="Name"
        initialValue={device.name}
        schema={nameSchema}
        isLoading={isPending}
        isDisabled={!isEnabled}
        error={error ? getErrorMessage(error) : disabledReason}
        onSubmit={(name) =>
          mutate({ locationId: device.locationId, deviceId: device.id, data: { name } })
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
