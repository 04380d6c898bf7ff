import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api/api-error';
import { useGetSetup } from '@/lib/api/generated/endpoints/setup';
import type { SetupResponse } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';
import { SetupStep } from '@/lib/setup-steps';

const POLL_INTERVAL_MS = 2000;

/** The saved progress. From the power step on it is polled, for the gateway and the Wi-Fi change. */
export function useSetup(locationId: string): UseQueryResult<SetupResponse, ApiError> {
  return useGetSetup<SetupResponse>(locationId, {
    query: {
      ...PERSISTED_QUERY,
      refetchInterval: ({ state: { data } }) =>
        data && data.step >= SetupStep.power ? POLL_INTERVAL_MS : false,
    },
  });
}
