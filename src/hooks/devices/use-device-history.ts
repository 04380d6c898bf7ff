import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api/api-error';
import { useGetDeviceHistory } from '@/lib/api/generated/endpoints/devices';
import type { DeviceHistory, DeviceResponse } from '@/lib/api/generated/models';

// New readings cause no live event.
const REFETCH_INTERVAL_MS = 60_000;

export function useDeviceHistory(device: DeviceResponse): UseQueryResult<DeviceHistory, ApiError> {
  return useGetDeviceHistory<DeviceHistory>(device.locationId, device.id, {
    query: { refetchInterval: REFETCH_INTERVAL_MS },
  });
}
