import type { UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import type { ApiError } from '@/lib/api/api-error';
import { useGetDashboard } from '@/lib/api/generated/endpoints/dashboard';
import type { DashboardResponse } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

export function useDashboard(): UseQueryResult<DashboardResponse, ApiError> {
  return useGetDashboard<DashboardResponse>(useLocationId(), { query: PERSISTED_QUERY });
}
