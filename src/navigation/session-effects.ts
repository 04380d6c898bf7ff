import { useEffect } from 'react';

import { useLocationSelection } from '@/contexts/current-location-context';
import { usePendingLink } from '@/contexts/pending-link-context';
import { usePushDelivery } from '@/hooks/alerts/use-push';
import { useLostLocationCleanup } from '@/hooks/locations/use-lost-location-cleanup';
import { useLiveEvents } from '@/hooks/use-live-events';
import { notify } from '@/lib/notify';

import { useAlertNavigation, useOpenAlert } from './alert-navigation';
import { navigationRef } from './navigation-ref';

/** Work that runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects(): null {
  useLiveEvents();
  useLostLocationCleanup();
  useLostLocationExit();
  usePendingLinkNavigation();
  usePushDelivery();
  useAlertNavigation();
  return null;
}

function useLostLocationExit(): void {
  const { locationId } = useLocationSelection();

  useEffect(() => {
    const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
    if (locationId === null && state?.routes.some(({ name }) => name === 'Tabs')) {
      navigationRef.reset({ routes: [{ name: 'Locations' }] });
      notify.info('That location is no longer in your list.');
    }
  }, [locationId]);
}

function usePendingLinkNavigation(): void {
  const { link, setLink } = usePendingLink();
  const openAlert = useOpenAlert();

  useEffect(() => {
    if (!link) return;
    if (link.type === 'invite') navigationRef.navigate('AcceptInvite', { code: link.code });
    else void openAlert(link.alert);
    setLink(null);
  }, [link, setLink, openAlert]);
}
