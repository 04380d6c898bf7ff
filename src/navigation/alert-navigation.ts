import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useLocationSelection } from '@/contexts/current-location-context';
import { useServices } from '@/contexts/services-context';
import { useLocations } from '@/hooks/locations/use-locations';
import { LOCATION_HOME_STATE } from '@/hooks/locations/use-open-location';
import { getErrorMessage } from '@/lib/api/error-messages';
import { invalidateTopics } from '@/lib/api/invalidation';
import { notify } from '@/lib/notify';
import type { AlertReference } from '@/services/push-service';

import { navigationRef } from './navigation-ref';

/** Opens the alert of a tapped notification. */
export function useAlertNavigation(): void {
  const queryClient = useQueryClient();
  const { pushService } = useServices();
  const openAlert = useOpenAlert();

  useEffect(
    () =>
      pushService.onMessage((event) => {
        void invalidateTopics(queryClient, event.locationId, ['alerts']);
        if (event.type === 'opened') void openAlert(event);
      }),
    [pushService, queryClient, openAlert],
  );
}

/** Returns a function that opens an alert, in whichever location it is. */
export function useOpenAlert(): (reference: AlertReference) => Promise<void> {
  const selection = useLocationSelection();
  const locationsQuery = useLocations();

  return useLatestCallback(async ({ locationId, alertId }: AlertReference) => {
    const isListed = ({ data }: typeof locationsQuery): boolean =>
      data?.some(({ id }) => id === locationId) ?? false;
    // Awaited in either case: the tap that started the app arrives before the navigator is ready.
    const locations = await (isListed(locationsQuery) ? locationsQuery : locationsQuery.refetch());
    if (!isListed(locations)) {
      notify.info(
        locations.error
          ? getErrorMessage(locations.error)
          : 'That alert belongs to a location that isn’t in your list.',
      );
    } else if (locationId === selection.locationId && hasOpenTabs()) {
      navigationRef.navigate('AlertDetail', { alertId });
    } else {
      resetToAlert(alertId, () => selection.selectLocation(locationId));
    }
  });
}

function hasOpenTabs(): boolean {
  return navigationRef.getRootState()?.routes.some(({ name }) => name === 'Tabs') ?? false;
}

/** Calls `onReset` only once the stack is replaced, which a form with unsaved text can refuse. */
function resetToAlert(alertId: string, onReset: () => void): void {
  const route = { name: 'AlertDetail' as const, key: `alert-${alertId}`, params: { alertId } };
  const isReset = (): boolean => navigationRef.getCurrentRoute()?.key === route.key;

  navigationRef.reset({ routes: [...LOCATION_HOME_STATE.routes, route] });
  if (isReset()) {
    onReset();
    return;
  }
  const unsubscribe = navigationRef.addListener('state', () => {
    unsubscribe();
    if (isReset()) onReset();
  });
}
