import type { PauseState } from './api/generated/models';

// Applies once a boundary has passed by the phone's clock, which can run ahead of the server's.
const OVERDUE_INTERVAL_MS = 5000;

interface PauseQuery {
  state: { data?: readonly { pauseState: PauseState }[] };
}

/**
 * A `refetchInterval` that refetches a list when its next pause or allowance starts or ends.
 * The gateway switches access by itself, so the screen must not depend on a live event alone.
 */
export function getPauseRefetchInterval({ state }: PauseQuery): number | false {
  const boundaries = (state.data ?? []).flatMap(({ pauseState }) => {
    const boundary = pauseState.allowedUntil ?? pauseState.resumesAt ?? pauseState.nextPauseAt;
    return boundary ? [Date.parse(boundary)] : [];
  });
  if (boundaries.length === 0) return false;
  const remainingMs = Math.min(...boundaries) - Date.now();
  return remainingMs > 0 ? remainingMs : OVERDUE_INTERVAL_MS;
}
