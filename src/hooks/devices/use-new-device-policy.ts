import type { UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import type { ApiError } from '@/lib/api/api-error';
import { useGetNewDevicePolicy } from '@/lib/api/generated/endpoints/profiles';
import type { NewDeviceSettings } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

export function useNewDevicePolicy(): UseQueryResult<NewDeviceSettings, ApiError> {
  return useGetNewDevicePolicy<NewDeviceSettings>(useLocationId(), { query: PERSISTED_QUERY });
}
