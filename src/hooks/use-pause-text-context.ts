import type { PauseTextContext } from '@/lib/pause-text';

import { useCurrentLocation } from './use-current-location';
import { useNow } from './use-now';

/** Returns what the pause texts need to state times on the current location's clock. */
export function usePauseTextContext(): PauseTextContext {
  return { now: useNow(), utcOffsetMinutes: useCurrentLocation()?.utcOffsetMinutes };
}
