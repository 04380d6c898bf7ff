import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';

import { Banner } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { hasFailedRefetch } from '@/lib/api/failed-refetch';

const FAILED_QUERIES = { predicate: hasFailedRefetch };

/** Offers a retry while any mounted query shows cached data after a failed refetch. */
export function StaleDataBanner(): ReactElement | null {
  const queryClient = useQueryClient();
  const cache = queryClient.getQueryCache();
  const subscribe = useCallback(
    // The cache also notifies while another component renders, so the call is deferred.
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  const isStale = useSyncExternalStore(subscribe, () => cache.getAll().some(hasFailedRefetch));
  const refetchFailedQueries = usePullToRefresh(() =>
    queryClient.refetchQueries(FAILED_QUERIES, { throwOnError: true }).then(
      () => ({ error: null }),
      (error: Error) => ({ error }),
    ),
  );

  if (!isStale) return null;
  return (
    <Banner
      tone="warning"
      icon="sync-alert"
      message="Couldn’t refresh. This may be out of date."
      action={{ label: 'Refresh', onPress: refetchFailedQueries }}
    />
  );
}
