import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { ApiError } from '@/lib/api/api-error';
import {
  getGetWifiChangeQueryKey,
  getGetWifiQueryKey,
  getWifi,
  getWifiChange,
} from '@/lib/api/generated/endpoints/wifi';
import type { ChangeOutcome, SentChange } from '@/lib/wifi-change';

const POLL_INTERVAL_MS = 1000;
// A request that got no answer may still be in transit for this long after it was sent.
const DELIVERY_TIMEOUT_MS = 30_000;

async function fetchOutcome(locationId: string, change: SentChange): Promise<ChangeOutcome> {
  try {
    const { status, failure } = await getWifiChange(locationId, change.id);
    return failure ?? (status === 'applied' ? 'applied' : 'pending');
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'wifi_change_not_found')) throw error;
    return Date.now() - change.sentAt < DELIVERY_TIMEOUT_MS ? 'pending' : 'not_received';
  }
}

/** Polls `change` until its status is final. Returns undefined without a change. */
export function useChangeOutcome(change: SentChange | null | undefined): ChangeOutcome | undefined {
  const queryClient = useQueryClient();
  const locationId = useLocationId();

  async function readOutcome(sentChange: SentChange): Promise<ChangeOutcome> {
    const outcome = await fetchOutcome(locationId, sentChange);
    // An outcome is reported only with the details that follow from it, never beside older ones.
    if (outcome !== 'pending') {
      const wifi = await getWifi(locationId);
      const queryKey = getGetWifiQueryKey(locationId);
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, wifi);
    }
    return outcome;
  }

  const { data = 'pending' } = useQuery<ChangeOutcome>({
    queryKey: getGetWifiChangeQueryKey(locationId, change?.id ?? ''),
    queryFn: change ? () => readOutcome(change) : skipToken,
    enabled: ({ state }) => Boolean(change) && (state.data ?? 'pending') === 'pending',
    refetchInterval: POLL_INTERVAL_MS,
  });
  return change ? data : undefined;
}
