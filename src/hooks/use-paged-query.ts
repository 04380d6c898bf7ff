import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ApiError } from '@/lib/api/api-error';
import { flattenPages } from '@/lib/api/pagination';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

type FetchPage<Item> = (
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<{ items: Item[]; nextCursor: string | null }>;

/** Returns the items of a history that have been loaded so far, and keeps them readable offline. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
): UseInfiniteQueryResult<Item[], ApiError> {
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    // The stored cache is JSON, which would turn an undefined first cursor into null.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
