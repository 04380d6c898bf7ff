import type { ProfileResponse, WeekSegment } from './api/generated/models';
import { getMinuteOfWeek, type LocationClock } from './text/format-time';
import { MINUTES_PER_DAY } from './text/schedule-text';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export interface ManualSegments {
  pause: WeekSegment[];
  allowance: WeekSegment[];
}

/**
 * Returns what remains of the profile's manual pause and allowance, split by day like its
 * schedules. A pause without an end fills the week through `lastDay`.
 */
export function getManualSegments(
  { pausedNow, pausedUntil, pauseState: { allowedUntil } }: ProfileResponse,
  { now, zone }: LocationClock,
  lastDay: number,
): ManualSegments {
  const start = getMinuteOfWeek(now, zone);

  function getSegmentsUntil(end: string | null): WeekSegment[] {
    if (end === null || Date.parse(end) <= now) return [];
    return splitByDay(start, getMinuteOfWeek(end, zone));
  }

  const isOpenEnded = pausedNow && pausedUntil === null;
  return {
    pause: isOpenEnded
      ? splitByDay(start, (lastDay + 1) * MINUTES_PER_DAY)
      : getSegmentsUntil(pausedUntil),
    allowance: getSegmentsUntil(allowedUntil),
  };
}

/** Both parameters are minutes since Sunday 00:00. An `end` before `start` is in the next week. */
function splitByDay(start: number, end: number): WeekSegment[] {
  const laterEnd = end < start ? end + MINUTES_PER_WEEK : end;
  const segments: WeekSegment[] = [];
  for (let day = Math.floor(start / MINUTES_PER_DAY); day * MINUTES_PER_DAY < laterEnd; day += 1) {
    segments.push({
      day: day % 7,
      startMinute: Math.max(start - day * MINUTES_PER_DAY, 0),
      endMinute: Math.min(laterEnd - day * MINUTES_PER_DAY, MINUTES_PER_DAY),
    });
  }
  return segments;
}
