import { useQuery } from '@tanstack/react-query';

import { useConnection } from '@/contexts/connection-context';
import { useLocationId } from '@/contexts/current-location-context';
import { useServices } from '@/contexts/services-context';
import { findThisPhone, getFindThisPhoneQueryKey } from '@/lib/api/generated/endpoints/devices';

/** Returns the id of this phone's device, or null unless the phone is on the current location's Wi-Fi. */
export function useThisPhoneId(): string | null {
  const locationId = useLocationId();
  const { networkStatus } = useServices();
  const { isWifi } = useConnection();

  const { data } = useQuery({
    // The address is read on each fetch: joining a network changes it and causes a live event.
    queryKey: getFindThisPhoneQueryKey(locationId),
    queryFn: async ({ signal }) =>
      findThisPhone(locationId, { lanAddress: await networkStatus.getIpAddress() }, { signal }),
    enabled: isWifi,
  });
  return isWifi ? (data?.deviceId ?? null) : null;
}
