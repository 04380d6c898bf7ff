import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';
import { hasFailedRefetch, SELF_REPORTING_QUERY } from './failed-refetch';

/** Mounts a query that has a cached page, and whose every fetch fails with `status`. */
function mountFailingQuery(status, options = {}) {
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['/history'],
    queryFn: () => Promise.reject(new ApiError('unexpected_response', 'Failed', { status })),
    initialData: { pages: ['first'], pageParams: [0] },
    initialPageParam: 0,
    getNextPageParam: () => 1,
    staleTime: Infinity,
    gcTime: Infinity,
    retry: false,
    ...options,
  });
  const unmount = observer.subscribe(() => undefined);
  return { observer, query: observer.getCurrentQuery(), unmount };
}

test.each([
  ['a server error', 500, {}, true],
  ['a refused request', 422, {}, true],
  ['no response', undefined, {}, true],
  ['a deleted resource', 404, {}, false],
  ['a query without data', 500, { initialData: undefined }, false],
  ['a self-reporting query', 500, SELF_REPORTING_QUERY, false],
])('classifies the refetch for %s', async (_name, status, options, expectedResult) => {
  const { observer, query } = mountFailingQuery(status, options);
  await observer.refetch();
  expect(hasFailedRefetch(query)).toBe(expectedResult);
});

test('ignores a failed next page', async () => {
  const { observer, query } = mountFailingQuery(500);
  await observer.fetchNextPage();
  expect(hasFailedRefetch(query)).toBe(false);
});

test('ignores an unmounted query', async () => {
  const { observer, query, unmount } = mountFailingQuery(500);
  await observer.refetch();
  unmount();
  expect(hasFailedRefetch(query)).toBe(false);
});

test('ignores a network error while the request is being repeated', async () => {
  const { observer, query } = mountFailingQuery(undefined);
  await observer.refetch();
  void observer.refetch();
  expect(hasFailedRefetch(query)).toBe(false);
});
