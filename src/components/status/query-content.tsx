import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState, ErrorState } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/error-messages';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
    refetch(): unknown;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever it has any, and otherwise the reason it has none. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="textMuted"
        title="Not available offline"
        message="This will load as soon as you’re connected again."
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
