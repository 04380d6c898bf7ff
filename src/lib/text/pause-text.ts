import type { DeviceResponse, PauseState, ProfileResponse } from '@/lib/api/generated/models';
import { formatCount } from './format-quantity';
import { formatMoment, formatTime } from './format-time';
import type { PauseChange, PauseSubject } from '@/lib/pause-actions';

// Within this interval, a time without its day is unambiguous: "until 7:00 AM" at bedtime.
const TIME_ONLY_INTERVAL_MS = 12 * 3_600_000;

export interface PauseTextContext {
  profileName?: string | null;
  now: number;
  utcOffsetMinutes: number | undefined;
}

/** Formats `boundary`, a time of `pauseState`, as the location's clock will read at that time. */
export function formatBoundary(
  boundary: string,
  { boundaryUtcOffsetMinutes }: PauseState,
  { now, utcOffsetMinutes }: PauseTextContext,
): string {
  const boundaryOffset = boundaryUtcOffsetMinutes ?? utcOffsetMinutes;
  if (Date.parse(boundary) - now < TIME_ONLY_INTERVAL_MS)
    return formatTime(boundary, boundaryOffset);
  if (boundaryOffset === undefined) return formatMoment(boundary, now);
  // The shift keeps `now` on its own calendar day when it is read with the boundary's offset.
  const shiftMinutes = (utcOffsetMinutes ?? boundaryOffset) - boundaryOffset;
  return formatMoment(boundary, now + shiftMinutes * 60_000, boundaryOffset);
}

/** Says why and until when something is paused or allowed. Returns null when it is neither. */
export function describePause(pauseState: PauseState, context: PauseTextContext): string | null {
  const { profileName } = context;
  const { isPaused, reason, scheduleName, resumesAt, allowedUntil } = pauseState;
  if (!isPaused) {
    return allowedUntil
      ? `Allowed until ${formatBoundary(allowedUntil, pauseState, context)}`
      : null;
  }

  const end = resumesAt ? formatBoundary(resumesAt, pauseState, context) : 'you resume it';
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
    return `Next pause ${formatBoundary(pauseState.nextPauseAt, pauseState, context)}`;
  }
  return schedules.length > 0 ? 'Schedules are off' : 'No schedules';
}

/** Reports a confirmed `change`, including any pause that outlives it. `subject` is the result. */
export function describePauseOutcome(
  { kind, name, profileName, pauseState }: PauseSubject,
  change: PauseChange,
  context: PauseTextContext,
): string {
  const pauseText = describePause(pauseState, { ...context, profileName });
  if (!pauseText) return `${name} can use the internet`;
  const isStillPaused =
    pauseState.isPaused && (change.type === 'resume' || change.type === 'approve');
  const clause = pauseText.charAt(0).toLowerCase() + pauseText.slice(1);
  // A profile's name can be plural, as "Kids" is, so it takes no verb.
  const subjectText = kind === 'profile' ? `${name}:` : `${name} is`;
  return `${subjectText} ${isStillPaused ? 'still ' : ''}${clause}`;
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
