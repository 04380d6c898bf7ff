import { useState } from 'react';

import { useConnection } from '@/contexts/connection-context';
import { showErrorToast } from '@/lib/toast';

interface PullToRefresh {
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** State for a refresh control, which spins for the user's pull and not for background fetches. */
export function usePullToRefresh(refetch: () => Promise<{ error: Error | null }>): PullToRefresh {
  const { status, checkConnection } = useConnection();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    if (status === 'online') {
      const { error } = await refetch();
      if (error) {
        showErrorToast(error);
      }
    } else {
      // Queries wait while offline, and refetch by themselves if this check succeeds.
      await checkConnection();
    }
    setIsRefreshing(false);
  }

  // A refetch that the loss of the connection interrupts stays pending until it returns.
  return { isRefreshing: isRefreshing && status !== 'offline', refresh };
}
