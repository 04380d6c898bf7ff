import type { UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import type { ApiError } from '@/lib/api/api-error';
import { useListMergeSuggestions } from '@/lib/api/generated/endpoints/devices';
import type { DeviceResponse, MergeSuggestion } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

import { useDevices } from './use-devices';

export interface MergePair {
  /** Has the address that joined last, and remains after a merge. */
  device: DeviceResponse;
  previousDevice: DeviceResponse;
}

export function useMergeSuggestions(): UseQueryResult<MergeSuggestion[], ApiError> {
  return useListMergeSuggestions<MergeSuggestion[]>(useLocationId(), { query: PERSISTED_QUERY });
}

/** Returns the suggestions whose two devices are in the device list. */
export function useMergePairs(): MergePair[] {
  const suggestions = useMergeSuggestions().data ?? [];
  const devicesById = new Map(useDevices().data?.map((device) => [device.id, device]));

  return suggestions.flatMap(({ deviceId, previousDeviceId }) => {
    const device = devicesById.get(deviceId);
    const previousDevice = devicesById.get(previousDeviceId);
    return device && previousDevice ? [{ device, previousDevice }] : [];
  });
}
