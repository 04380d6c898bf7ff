import type { Tone } from '@/design-system';
import type { PauseState } from '@/lib/api/generated/models';

export function getStatusTone({ isPaused, allowedUntil }: PauseState): Tone {
  if (isPaused) return 'info';
  return allowedUntil ? 'primary' : 'textMuted';
}
