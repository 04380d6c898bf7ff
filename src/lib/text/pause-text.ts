import type { DeviceResponse, PauseState, ProfileResponse } from '@/lib/api/generated/models';
import type { PauseChange, PauseSubject } from '@/lib/pause-actions';
import { isOutdated } from '@/lib/pause-boundary';

import { formatCount } from './format-quantity';
import { formatMoment, formatTime, type LocationClock } from './format-time';

// Within this interval, a time without its day is unambiguous: "until 7:00 AM" at bedtime.
const TIME_ONLY_INTERVAL_MS = 12 * 3_600_000;

interface PauseTextContext extends LocationClock {
  profileName?: string | null;
}

export function formatBoundary(boundary: string, { now, zone }: LocationClock): string {
  const isNear = Math.abs(Date.parse(boundary) - now) < TIME_ONLY_INTERVAL_MS;
  return isNear ? formatTime(boundary, zone) : formatMoment(boundary, now, zone);
}

/** Says why and until when something is paused or allowed. Returns null when it is neither. */
export function describePause(pauseState: PauseState, context: PauseTextContext): string | null {
  const text = describeCurrentPause(pauseState, context);
  return text && isOutdated(pauseState, context.now) ? `Was ${lowerFirstLetter(text)}` : text;
}

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function describeCurrentPause(pauseState: PauseState, context: PauseTextContext): string | null {
  const { profileName } = context;
  const { isPaused, reason, scheduleName, resumesAt, allowedUntil } = pauseState;
  if (!isPaused) {
    return allowedUntil ? `Allowed until ${formatBoundary(allowedUntil, context)}` : null;
  }

  const end = resumesAt ? formatBoundary(resumesAt, context) : 'you resume it';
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

/** Returns the status line of a profile: its pause or allowance, or else its next pause. */
export function describeProfileStatus(
  { pauseState, schedules }: ProfileResponse,
  context: PauseTextContext,
): string {
  const pauseText = describePause(pauseState, context);
  if (pauseText) return pauseText;
  if (pauseState.nextPauseAt) {
    const start = formatBoundary(pauseState.nextPauseAt, context);
    return isOutdated(pauseState, context.now) ? `A pause was due ${start}` : `Next pause ${start}`;
  }
  return schedules.length > 0 ? 'Schedules are off' : 'No schedules';
}

/** Reports a confirmed `change`, including any pause that outlives it. `subject` is the result. */
export function describePauseOutcome(
  { kind, name, profileName, pauseState }: PauseSubject,
  change: PauseChange,
  context: PauseTextContext,
): string {
  const pauseText = describeCurrentPause(pauseState, { ...context, profileName });
  if (!pauseText) return `${name} can use the internet`;
  const isStillPaused =
    pauseState.isPaused && (change.type === 'resume' || change.type === 'approve');
  // A profile's name can be plural, as "Kids" is, so it takes no verb.
  const subjectText = kind === 'profile' ? `${name}:` : `${name} is`;
  return `${subjectText} ${isStillPaused ? 'still ' : ''}${lowerFirstLetter(pauseText)}`;
}

/** Counts the devices whose access differs from their profile's, which its status would hide. */
export function describeDeviceExceptions(
  { pauseState: { isPaused } }: ProfileResponse,
  devices: readonly DeviceResponse[],
): string | null {
  const exceptionCount = devices.filter(({ pauseState }) =>
    isPaused
      ? pauseState.allowedUntil
      : pauseState.reason === 'device' || pauseState.reason === 'approval',
  ).length;
  if (exceptionCount === 0) return null;
  return `${formatCount(exceptionCount, 'device')} ${isPaused ? 'with extra time' : 'paused separately'}`;
}
