import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ApiError } from '@/lib/api/api-error';
import { startCachePersistence } from '@/lib/api/persistence';
import { createQueryClient } from '@/lib/api/query-client';

import { useConnection } from './connection-context';
import { useSession } from './session-context';

/** Provides the session's query client, once its stored queries have been restored. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement | null {
  const { session } = useSession();
  const { checkConnection } = useConnection();
  const [isRestored, setIsRestored] = useState(session === null);
  const [queryClient] = useState(() =>
    createQueryClient((error) => {
      if (error instanceof ApiError && error.body === undefined) {
        void checkConnection();
      }
    }),
  );

  useEffect(() => {
    if (!session) {
      return;
    }
    const persistence = startCachePersistence(queryClient, session.email);
    void persistence.restored.then(() => setIsRestored(true));
    return persistence.stop;
  }, [queryClient, session]);

  return isRestored ? (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  ) : null;
}
