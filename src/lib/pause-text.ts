import type { PauseState } from './api/generated/models';
import { formatMoment } from './format-time';

interface PauseTextContext {
  profileName?: string | null;
  now: number;
  utcOffsetMinutes: number | undefined;
}

/** Says why and until when something is paused or allowed. Returns null when it is neither. */
export function describePause(
  pauseState: PauseState,
  { profileName, now, utcOffsetMinutes }: PauseTextContext,
): string | null {
  const { isPaused, reason, scheduleName, resumesAt, allowedUntil } = pauseState;
  if (!isPaused) {
    return allowedUntil
      ? `Allowed until ${formatMoment(allowedUntil, now, utcOffsetMinutes)}`
      : null;
  }

  const end = resumesAt ? formatMoment(resumesAt, now, utcOffsetMinutes) : 'you resume it';
  switch (reason) {
    case 'approval':
      return 'Paused until you approve it';
    case 'schedule':
      return `Paused by ${scheduleName ?? 'a schedule'}${resumesAt ? ` until ${end}` : ''}`;
    case 'profile':
      return profileName ? `Paused with ${profileName} until ${end}` : `Paused until ${end}`;
    default:
      return `Paused until ${end}`;
  }
}
