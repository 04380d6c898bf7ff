import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { ApiError } from '@/lib/api/api-error';
import {
  getGetAlertQueryKey,
  getListAlertsQueryKey,
  listAlerts,
  useGetAlert,
  useGetAlertCoverage,
} from '@/lib/api/generated/endpoints/alerts';
import {
  type AlertCoverage,
  type AlertDetail,
  type AlertPage,
  type AlertResponse,
  AlertStatus,
} from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { flattenPages } from '@/lib/api/pagination';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

/** Returns the alerts of one status that have been loaded so far, newest first. */
export function useAlerts(status: AlertStatus): UseInfiniteQueryResult<AlertResponse[], ApiError> {
  const locationId = useLocationId();
  return usePagedQuery(getListAlertsQueryKey(locationId, { status }), (cursor, signal) =>
    listAlerts(locationId, { status, cursor }, { signal }),
  );
}

/** Starts from the cached lists, so that the steps show at once and are readable offline. */
export function useAlert(alertId: string): UseQueryResult<AlertDetail, ApiError> {
  const locationId = useLocationId();
  const queryClient = useQueryClient();
  const dashboard = useDashboard();

  function findCachedAlert(): AlertDetail | undefined {
    const listedAlerts = Object.values(AlertStatus).flatMap((status) => {
      const queryKey = getListAlertsQueryKey(locationId, { status });
      const data = queryClient.getQueryData<InfiniteData<AlertPage>>(queryKey);
      return data ? flattenPages(data) : [];
    });
    const alerts = [dashboard.data?.alerts.topAlert, ...listedAlerts];
    const alert = alerts.find((candidate) => candidate?.id === alertId);
    return alert ? { ...alert, evidence: null } : undefined;
  }

  return useGetAlert<AlertDetail>(locationId, alertId, {
    query: {
      initialData: findCachedAlert,
      initialDataUpdatedAt: dashboard.dataUpdatedAt,
      staleTime: 0,
    },
  });
}

export function useAlertCoverage(): UseQueryResult<AlertCoverage, ApiError> {
  return useGetAlertCoverage<AlertCoverage>(useLocationId(), { query: PERSISTED_QUERY });
}

/** Returns a function that refetches the location's alerts and its unread count. */
export function useInvalidateAlerts(): () => Promise<void> {
  const locationId = useLocationId();
  const queryClient = useQueryClient();
  return () => invalidateTopics(queryClient, locationId, ['alerts']);
}

/** Returns the `onSuccess` handler for a mutation that responds with the changed alert. */
export function useStoreAlert(): (alert: AlertDetail) => void {
  const queryClient = useQueryClient();
  const invalidateAlerts = useInvalidateAlerts();
  return (alert) => {
    queryClient.setQueryData(getGetAlertQueryKey(alert.locationId, alert.id), alert);
    void invalidateAlerts();
  };
}
