import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import type { ApiError } from '@/lib/api/api-error';
import { getListDevicesQueryKey, useListDevices } from '@/lib/api/generated/endpoints/devices';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { PERSISTED_QUERY } from '@/lib/api/persistence';
import { getPauseRefetchInterval } from '@/lib/pause-boundary';

export function useDevices(): UseQueryResult<DeviceResponse[], ApiError> {
  return useListDevices<DeviceResponse[]>(useLocationId(), {
    query: { ...PERSISTED_QUERY, refetchInterval: getPauseRefetchInterval },
  });
}

/** Returns the `onSuccess` handler for a mutation that responds with the changed device. */
export function useStoreDevice(): (device: DeviceResponse) => void {
  const queryClient = useQueryClient();
  return (device) => {
    queryClient.setQueryData<DeviceResponse[]>(
      getListDevicesQueryKey(device.locationId),
      (devices) => devices?.map((candidate) => (candidate.id === device.id ? device : candidate)),
    );
    void invalidateTopics(queryClient, device.locationId, ['devices', 'profiles']);
  };
}
