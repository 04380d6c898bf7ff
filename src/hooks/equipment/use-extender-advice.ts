import type { UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import type { ApiError } from '@/lib/api/api-error';
import { useGetExtenderAdvice } from '@/lib/api/generated/endpoints/nodes';
import type { ExtenderAdvice } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

export function useExtenderAdvice(): UseQueryResult<ExtenderAdvice, ApiError> {
  return useGetExtenderAdvice<ExtenderAdvice>(useLocationId(), { query: PERSISTED_QUERY });
}
