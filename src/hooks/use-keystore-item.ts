import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import { useServices } from '@/contexts/services-context';
import { getLocationKeyPrefix } from '@/lib/storage/storage-keys';

interface KeystoreItem<Value> {
  /** Undefined while it is being read. Null if there is none, or the keystore is unreadable. */
  value: Value | null | undefined;
  /** Writes to the keystore without changing `value`. */
  saveValue: (value: Value | null) => Promise<void>;
  /** Changes `value` for every component, without writing to the keystore. */
  publishValue: (value: Value | null) => void;
}

/** A JSON secret of the current location. It is deleted on sign-out and with its location. */
export function useKeystoreItem<Value>(name: string): KeystoreItem<Value> {
  const queryClient = useQueryClient();
  const { keystore } = useServices();
  const locationId = useLocationId();
  const key = getLocationKeyPrefix(locationId) + name;
  const queryKey = [`/locations/${locationId}/keystore`, key];

  const { data, isError } = useQuery<Value | null>({
    queryKey,
    queryFn: async () => JSON.parse((await keystore.getItem(key)) ?? 'null'),
    networkMode: 'always',
    staleTime: 'static',
  });

  return {
    value: isError ? null : data,
    saveValue: (value) => keystore.setItem(key, JSON.stringify(value)),
    publishValue: (value) => queryClient.setQueryData(queryKey, value),
  };
}
