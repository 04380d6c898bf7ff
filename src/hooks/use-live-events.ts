import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useConnection } from '@/contexts/connection-context';
import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { invalidateTopics } from '@/lib/api/invalidation';
import { subscribeToLiveEvents } from '@/lib/api/live-events';

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveEvents(): void {
  const queryClient = useQueryClient();
  const { transport } = useServices();
  const { session, expireSession } = useSession();
  const { status, isWifi, checkConnection } = useConnection();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!session || status !== 'online' || !isForeground) {
      return;
    }
    return subscribeToLiveEvents({
      transport,
      token: session.token,
      onReady: () => queryClient.invalidateQueries(),
      onChange: (locationId, topics) => invalidateTopics(queryClient, locationId, topics),
      onDisconnect: checkConnection,
      onSessionEnded: expireSession,
    });
    // isWifi is listed because a socket dies silently when the phone changes network.
  }, [
    queryClient,
    transport,
    session,
    status,
    isWifi,
    isForeground,
    checkConnection,
    expireSession,
  ]);
}
