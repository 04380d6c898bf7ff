import type { PauseState } from './api/generated/models';

// Applies once a boundary has passed by the phone's clock, which can run ahead of the server's.
const OVERDUE_INTERVAL_MS = 5000;

interface PauseQuery {
  state: { data?: readonly { pauseState: PauseState }[] };
}

function getBoundary({ allowedUntil, resumesAt, nextPauseAt }: PauseState): number | null {
  const boundary = allowedUntil ?? resumesAt ?? nextPauseAt;
  return boundary ? Date.parse(boundary) : null;
}

/** True once `pauseState` describes the past. Only the server knows the state that followed. */
export function isOutdated(pauseState: PauseState, now: number): boolean {
  return (getBoundary(pauseState) ?? Infinity) <= now;
}

/** False for a cached pause whose end has passed. */
export function isPausedAt(pauseState: PauseState, now: number): boolean {
  return pauseState.isPaused && !isOutdated(pauseState, now);
}

/**
 * A `refetchInterval` that refetches a list when its next pause or allowance starts or ends.
 * The gateway switches access by itself, so the screen must not depend on a live event alone.
 */
export function getPauseRefetchInterval({ state }: PauseQuery): number | false {
  const boundaries = (state.data ?? []).flatMap(({ pauseState }) => getBoundary(pauseState) ?? []);
  if (boundaries.length === 0) return false;
  const remainingMs = Math.min(...boundaries) - Date.now();
  return remainingMs > 0 ? remainingMs : OVERDUE_INTERVAL_MS;
}
