import type { Tone } from '@/design-system';
import type { PauseState } from '@/lib/api/generated/models';
import { isOutdated } from '@/lib/pause-boundary';

export function getStatusTone(pauseState: PauseState, now: number): Tone {
  if (isOutdated(pauseState, now)) return 'textMuted';
  if (pauseState.isPaused) return 'info';
  return pauseState.allowedUntil ? 'primary' : 'textMuted';
}
