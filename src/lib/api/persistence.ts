import {
  dehydrate,
  focusManager,
  hydrate,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';
import Constants from 'expo-constants';

import { createQueryStore } from './stored-queries';

export const SAVE_INTERVAL_MS = 2_000;

/** Query options that keep the result readable offline. AsyncStorage is not encrypted. */
export const PERSISTED_QUERY = { meta: { isPersisted: true } };

interface CachePersistence {
  /** Resolves when the stored queries are in the client. */
  restored: Promise<void>;
  stop(): void;
}

/**
 * Restores the account's stored queries into `queryClient`, then stores every change. TanStack's
 * own persister rewrites the whole cache as one row, which Android cannot read above 2 MB.
 */
export function startCachePersistence(queryClient: QueryClient, email: string): CachePersistence {
  // A cache of another account, or of a version with other response types, is discarded.
  const store = createQueryStore(`${Constants.expoConfig?.version}:${email}`);
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: (() => void)[] = [];

  function saveQueries(): void {
    clearTimeout(timer);
    timer = undefined;
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: isPersisted,
      shouldDehydrateMutation: () => false,
    });
    store.save(queries).catch(ignoreStorageError);
  }

  function handleCacheEvent({ type, query }: QueryCacheNotifyEvent): void {
    if (!isPersisted(query)) return;
    // The data of a location that the user has lost must not outlast an app that is ended now.
    if (type === 'removed') saveQueries();
    else if (type === 'updated') timer ??= setTimeout(saveQueries, SAVE_INTERVAL_MS);
  }

  async function restoreAndSubscribe(): Promise<void> {
    await store
      .load()
      .then((queries) => hydrate(queryClient, { queries }))
      .catch(ignoreStorageError);
    if (isStopped) return;
    subscriptions = [
      queryClient.getQueryCache().subscribe(handleCacheEvent),
      // Timers do not run in the background, where the system may end the app.
      focusManager.subscribe((isFocused) => isFocused || saveQueries()),
    ];
  }

  return {
    restored: restoreAndSubscribe(),
    stop() {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function isPersisted(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** The cache is only a copy, so the app works without it, as on a phone with a full disk. */
function ignoreStorageError(): void {}
