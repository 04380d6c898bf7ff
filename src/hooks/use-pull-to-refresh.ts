import { onlineManager } from '@tanstack/react-query';

import { useConnection } from '@/contexts/connection-context';
import { getErrorMessage } from '@/lib/api/error-messages';
import { notify } from '@/lib/notify';

/** Returns a screen's `onRefresh` for a query's `refetch`. */
export function usePullToRefresh(
  refetch: () => Promise<{ error: Error | null }>,
): () => Promise<void> {
  const { status, checkConnection } = useConnection();

  // Queries wait while offline, and refetch by themselves once the check succeeds.
  return status === 'online' ? () => refetchUntilOffline(refetch) : checkConnection;
}

function refetchUntilOffline(refetch: () => Promise<{ error: Error | null }>): Promise<void> {
  return new Promise((resolve) => {
    // A refetch that loses the connection stays pending until the connection returns.
    const unsubscribe = onlineManager.subscribe(() => resolve());
    void refetch().then(({ error }) => {
      unsubscribe();
      if (error) {
        notify.error(getErrorMessage(error));
      }
      resolve();
    });
  });
}
