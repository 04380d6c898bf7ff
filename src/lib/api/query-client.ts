import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 300;

export function createQueryClient(onRequestError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: onRequestError }),
    mutationCache: new MutationCache({ onError: onRequestError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the offline cache. The client ends with the session.
        gcTime: Infinity,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
        // The first request after a change of network often meets a dead connection.
        retry: (failureCount, error) =>
          failureCount === 0 && error instanceof ApiError && error.code === 'network_error',
        retryDelay: RETRY_DELAY_MS,
      },
      // A change is sent once, at the moment the user asks for it, or not at all.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
