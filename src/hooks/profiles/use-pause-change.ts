import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { useStoreDevice } from '@/hooks/devices/use-devices';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import {
  approveDevice,
  endDeviceAllowance,
  pauseDevice,
  resumeDevice,
  startDeviceAllowance,
} from '@/lib/api/generated/endpoints/devices';
import {
  endProfileAllowance,
  pauseProfile,
  resumeProfile,
  startProfileAllowance,
} from '@/lib/api/generated/endpoints/profiles';
import type { DeviceResponse, ProfileResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import {
  type PauseChange,
  type PauseSubject,
  toDeviceSubject,
  toProfileSubject,
} from '@/lib/pause-actions';
import { describePauseOutcome } from '@/lib/text/pause-text';

import { useProfileCache } from './use-profiles';

export interface PauseChangeRequest {
  subject: PauseSubject;
  change: PauseChange;
}

function sendChange(
  locationId: string,
  { subject: { kind, id }, change }: PauseChangeRequest,
): Promise<DeviceResponse | ProfileResponse> {
  const isDevice = kind === 'device';
  switch (change.type) {
    case 'pause':
      return (isDevice ? pauseDevice : pauseProfile)(locationId, id, { duration: change.duration });
    case 'resume':
      return (isDevice ? resumeDevice : resumeProfile)(locationId, id);
    case 'allow':
      return (isDevice ? startDeviceAllowance : startProfileAllowance)(locationId, id, {
        minutes: change.minutes,
      });
    case 'endAllowance':
      return (isDevice ? endDeviceAllowance : endProfileAllowance)(locationId, id);
    case 'approve':
      return approveDevice(locationId, id);
  }
}

/** Nothing is updated optimistically: a pause shows only after the gateway confirms it. */
export function usePauseChange(): UseMutationResult<
  DeviceResponse | ProfileResponse,
  ApiError,
  PauseChangeRequest
> {
  const locationId = useLocationId();
  const { zone } = useLocationClock();
  const storeDevice = useStoreDevice();
  const { storeProfile } = useProfileCache();

  function storeResult(result: DeviceResponse | ProfileResponse): PauseSubject {
    if ('mac' in result) {
      storeDevice(result);
      return toDeviceSubject(result);
    }
    storeProfile(result);
    return toProfileSubject(result);
  }

  return useMutation({
    mutationFn: (request) => sendChange(locationId, request),
    onSuccess(result, { change }) {
      const context = { now: Date.now(), zone };
      notify.success(describePauseOutcome(storeResult(result), change, context));
    },
    onError: (error) => notify.error(getErrorMessage(error)),
  });
}
