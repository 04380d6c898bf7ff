import { QueryClient } from '@tanstack/react-query';

import { invalidateTopics } from './invalidation';

const PATHS = [
  '/account',
  '/locations',
  '/locations/1',
  '/locations/1/dashboard',
  '/locations/1/devices',
  '/locations/1/devices/7',
  '/locations/1/nodes',
  '/locations/12/devices',
];

async function getStalePaths(topic: string) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  PATHS.forEach((path) => queryClient.setQueryData([path], {}));
  await invalidateTopics(queryClient, '1', [topic]);
  return PATHS.filter((path) => queryClient.getQueryState([path])?.isInvalidated);
}

test('a topic invalidates its own paths and the summaries', async () => {
  expect(await getStalePaths('devices')).toEqual([
    '/locations',
    '/locations/1/dashboard',
    '/locations/1/devices',
    '/locations/1/devices/7',
  ]);
});

test('the location topic invalidates the location itself', async () => {
  expect(await getStalePaths('location')).toEqual([
    '/locations',
    '/locations/1',
    '/locations/1/dashboard',
  ]);
});
