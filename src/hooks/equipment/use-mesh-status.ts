import { useConnectionStatus } from '@/contexts/connection-context';
import type { LocationResponse } from '@/lib/api/generated/models';

/** `stale` is cached data; `offline` is a gateway that the server cannot reach. */
export type MeshStatus = 'live' | 'stale' | 'offline';

export function useMeshStatus(location: LocationResponse): MeshStatus {
  if (useConnectionStatus() !== 'online') return 'stale';
  return location.status === 'offline' ? 'offline' : 'live';
}
