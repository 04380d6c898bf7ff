import type { PauseTextContext } from '@/lib/text/pause-text';

import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { useNow } from '@/hooks/use-now';

/** Returns what the pause texts need to state times on the current location's clock. */
export function usePauseTextContext(): PauseTextContext {
  return { now: useNow(), utcOffsetMinutes: useCurrentLocation()?.utcOffsetMinutes };
}
