import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { QUERY_CACHE_KEY } from '../storage-keys';

/** Query options that keep the result readable offline. AsyncStorage is not encrypted. */
export const PERSISTED_QUERY = { meta: { isPersisted: true } };

interface CachePersistence {
  /** Resolves when the stored queries are in the client. */
  restored: Promise<void>;
  stop(): void;
}

/** Restores the account's stored queries into `queryClient`, then stores every change. */
export function startCachePersistence(queryClient: QueryClient, email: string): CachePersistence {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    serialize: serializeClient,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can come due after sign-out has emptied the storage.
      setItem: (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
    },
  });
  // A cache of another account, or of a version with other response types, is discarded.
  const options = { queryClient, persister, buster: `${Constants.expoConfig?.version}:${email}` };

  let unsubscribe: (() => void) | undefined;
  async function restoreAndSubscribe(): Promise<void> {
    // An unreadable cache is deleted by the library, and the app starts without it.
    await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: Infinity })]);
    if (!isStopped) {
      unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
      });
    }
  }

  return {
    restored: restoreAndSubscribe(),
    stop() {
      isStopped = true;
      unsubscribe?.();
    },
  };
}

function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Stores each query as its last good result, stale, even if a later refetch failed. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
