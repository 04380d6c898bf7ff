import { getErrorMessage } from '@/lib/api/error-messages';
import { usePauseDevice, useResumeDevice } from '@/lib/api/generated/endpoints/devices';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

import { useStoreDevice } from './use-devices';

interface DevicePause {
  pauseDevice: (device: DeviceResponse) => void;
  resumeDevice: (device: DeviceResponse) => void;
  isPending: boolean;
}

/** Nothing is updated optimistically: a device shows as paused only after the gateway confirms it. */
export function useDevicePause(): DevicePause {
  const storeDevice = useStoreDevice();
  const createOptions = (getMessage: (device: DeviceResponse) => string) => ({
    mutation: {
      onSuccess(device: DeviceResponse) {
        storeDevice(device);
        notify.success(getMessage(device));
      },
      onError: (error: Error) => notify.error(getErrorMessage(error)),
    },
  });
  const pause = usePauseDevice(createOptions((device) => `${device.name} is paused`));
  const resume = useResumeDevice(
    createOptions((device) =>
      device.pauseState.isPaused
        ? `Another pause still applies to ${device.name}`
        : `${device.name} can use the internet again`,
    ),
  );

  return {
    pauseDevice: ({ locationId, id }) => pause.mutate({ locationId, deviceId: id, data: {} }),
    resumeDevice: ({ locationId, id }) => resume.mutate({ locationId, deviceId: id }),
    isPending: pause.isPending || resume.isPending,
  };
}
