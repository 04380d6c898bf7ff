import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useLocationId } from '@/contexts/current-location-context';
import { useKeystoreItem } from '@/hooks/use-keystore-item';
import type { ApiError } from '@/lib/api/api-error';
import { KEYSTORE_BACKED_QUERY } from '@/lib/api/failed-refetch';
import { useGetWifi } from '@/lib/api/generated/endpoints/wifi';
import type { WifiResponse } from '@/lib/api/generated/models';

const KEYSTORE_ITEM_NAME = 'wifi';

interface StoredWifi {
  wifi: WifiResponse;
  fetchedAt: number;
}

type WifiQuery = Pick<
  UseQueryResult<WifiResponse, ApiError>,
  'data' | 'dataUpdatedAt' | 'error' | 'isPaused' | 'isFetching' | 'refetch'
>;

/** Returns the keystore's copy until the server answers. The passwords rule out `PERSISTED_QUERY`. */
export function useWifi(): WifiQuery {
  const query = useGetWifi<WifiResponse>(useLocationId(), { query: KEYSTORE_BACKED_QUERY });
  const { value: stored } = useKeystoreItem<StoredWifi>(KEYSTORE_ITEM_NAME);

  return {
    data: query.data ?? stored?.wifi,
    dataUpdatedAt: query.dataUpdatedAt || (stored?.fetchedAt ?? 0),
    error: query.error,
    isPaused: query.isPaused && stored !== undefined,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}

/** Fetches the current location's Wi-Fi details, and copies every response to the keystore. */
export function useWifiKeystoreSync(): void {
  const { data: wifi, dataUpdatedAt } = useGetWifi<WifiResponse>(useLocationId(), {
    query: { ...KEYSTORE_BACKED_QUERY, refetchOnMount: 'always' },
  });
  const { saveValue } = useKeystoreItem<StoredWifi>(KEYSTORE_ITEM_NAME);
  const saveCopy = useEffectEvent(saveValue);

  useEffect(() => {
    if (wifi) void saveCopy({ wifi, fetchedAt: dataUpdatedAt });
  }, [wifi, dataUpdatedAt]);
}
