import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api/api-error';
import { useListLocations } from '@/lib/api/generated/endpoints/locations';
import type { LocationResponse } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

export function useLocations(): UseQueryResult<LocationResponse[], ApiError> {
  return useListLocations<LocationResponse[]>({ query: PERSISTED_QUERY });
}
