import type { ReactElement } from 'react';

import { DeviceProfileRow } from '@/components/profiles/device-profile-row';
import { ListGroup, Select } from '@/components/ui';
import { useStoreDevice } from '@/hooks/devices/use-devices';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useUpdateDevice } from '@/lib/api/generated/endpoints/devices';
import { type DeviceResponse, DeviceType } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

import { DEVICE_TYPES } from './device-appearance';

const TYPE_OPTIONS = Object.values(DeviceType).map((value) => ({
  value,
  label: DEVICE_TYPES[value].label,
}));

export function DeviceSettings({ device }: { device: DeviceResponse }): ReactElement {
  const { isEnabled } = useManagement();
  const storeDevice = useStoreDevice();
  const { mutate, isPending } = useUpdateDevice({
    mutation: {
      onSuccess(updatedDevice) {
        storeDevice(updatedDevice);
        notify.success('Type saved');
      },
      onError: (error) => notify.error(getErrorMessage(error)),
    },
  });

  return (
    <ListGroup>
      <DeviceProfileRow device={device} />
      <Select
        variant="row"
        label="Type"
        options={TYPE_OPTIONS}
        value={device.type}
        isLoading={isPending}
        isDisabled={!isEnabled}
        onChange={(type) =>
          mutate({ locationId: device.locationId, deviceId: device.id, data: { type } })
        }
      />
    </ListGroup>
  );
}
