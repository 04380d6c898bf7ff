import {
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useConnectionStatus } from '@/contexts/connection-context';
import { useLocationId } from '@/contexts/current-location-context';
import { useServices } from '@/contexts/services-context';
import { useNow } from '@/hooks/use-now';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { ApiError } from '@/lib/api/api-error';
import {
  getGetSpeedTestQueryKey,
  getListSpeedTestsQueryKey,
  getSpeedTest,
  listSpeedTests,
  startSpeedTest,
} from '@/lib/api/generated/endpoints/speed-tests';
import type { SpeedTestKind, SpeedTestPage, SpeedTestResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { haptics } from '@/lib/haptics';
import { announceMessage } from '@/lib/screen-reader';
import { describeReadings, isResult } from '@/lib/text/speed-text';

const POLL_INTERVAL_MS = 500;
const TEST_TIMEOUT_MS = 60_000;

/** Returns the tests of one kind that have been loaded so far, newest first. */
export function useSpeedTests(
  kind: SpeedTestKind,
): UseInfiniteQueryResult<SpeedTestResponse[], ApiError> {
  const locationId = useLocationId();
  return usePagedQuery(getListSpeedTestsQueryKey(locationId, { kind }), (cursor, signal) =>
    listSpeedTests(locationId, { kind, cursor }, { signal }),
  );
}

/** Returns the latest state of the test that is running among `tests`, and polls it until it ends. */
export function useRunningSpeedTest(
  tests: readonly SpeedTestResponse[],
): SpeedTestResponse | undefined {
  const locationId = useLocationId();
  const queryClient = useQueryClient();
  const isOnline = useConnectionStatus() === 'online';
  const now = useNow();
  // Offline, the cached list can hold a test that has long ended.
  const runningTest = tests.find(
    ({ status, at }) =>
      status === 'running' && (isOnline || now - Date.parse(at) < TEST_TIMEOUT_MS),
  );
  const testId = runningTest?.id ?? '';

  const { data } = useQuery({
    queryKey: getGetSpeedTestQueryKey(locationId, testId),
    async queryFn({ signal }) {
      const test = await getSpeedTest(locationId, testId, { signal });
      if (test.status !== 'running') {
        haptics[test.status === 'done' ? 'success' : 'error']();
        if (isResult(test)) announceMessage(describeReadings(test));
        storeTest(queryClient, test);
      }
      return test;
    },
    enabled: runningTest !== undefined,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return runningTest && (data ?? runningTest);
}

export function useStartSpeedTest(): UseMutationResult<SpeedTestResponse, ApiError, SpeedTestKind> {
  const locationId = useLocationId();
  const queryClient = useQueryClient();
  const { networkStatus } = useServices();

  return useMutation({
    async mutationFn(kind) {
      // A mobile network's private address can equal the address of a device at home.
      const hasLanAddress = kind === 'wifi' && (await networkStatus.getState()).isWifi;
      const lanAddress = hasLanAddress ? await networkStatus.getIpAddress() : null;
      return startSpeedTest(locationId, { kind, lanAddress });
    },
    onSuccess: (test) => storeTest(queryClient, test),
    // Another admin's test may be running, or this one may have started without an answer.
    onError: () => void invalidateTopics(queryClient, locationId, ['speed-tests']),
  });
}

/** Puts `test` first in its list, and refetches the list and the summaries that show it. */
function storeTest(queryClient: QueryClient, test: SpeedTestResponse): void {
  const queryKey = getListSpeedTestsQueryKey(test.locationId, { kind: test.kind });
  queryClient.setQueryData<InfiniteData<SpeedTestPage>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => {
          const items = page.items.filter(({ id }) => id !== test.id);
          return { ...page, items: index === 0 ? [test, ...items] : items };
        }),
      },
  );
  void queryClient.invalidateQueries({ queryKey });
  void invalidateTopics(queryClient, test.locationId, ['location']);
}
