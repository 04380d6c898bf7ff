import { useEffect } from 'react';

import { useLocationSelection } from '@/contexts/current-location-context';
import { usePendingInvite } from '@/contexts/pending-invite-context';
import { useLiveEvents } from '@/hooks/use-live-events';
import { useLostLocationCleanup } from '@/hooks/locations/use-lost-location-cleanup';
import { usePushDelivery } from '@/hooks/alerts/use-push';
import { notify } from '@/lib/notify';

import { useAlertNavigation } from './alert-navigation';
import { navigationRef } from './navigation-ref';

/** Work that runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects(): null {
  useLiveEvents();
  useLostLocationCleanup();
  useLostLocationExit();
  usePendingInviteNavigation();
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

function usePendingInviteNavigation(): void {
  const { inviteCode, setInviteCode } = usePendingInvite();

  useEffect(() => {
    if (inviteCode) {
      navigationRef.navigate('AcceptInvite', { code: inviteCode });
      setInviteCode(null);
    }
  }, [inviteCode, setInviteCode]);
}
