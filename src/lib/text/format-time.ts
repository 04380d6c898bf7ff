import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { toDate } from 'date-fns/toDate';
import { getCalendars } from 'expo-localization';

import { getUtcOffsetMinutes, getZoneOptions, type Instant, type Zone } from '@/lib/time-zone';

export interface LocationClock {
  now: number;
  zone: Zone;
}

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/**
 * Returns the calendar days from `now` to `instant`. With a zone option, date-fns would construct
 * 20 `Intl.DateTimeFormat` objects, each of which Hermes rejects after a search of all zone names.
 */
function getDayOffset(instant: Instant, now: Instant, zone?: Zone): number {
  if (zone === undefined) return differenceInCalendarDays(instant, now);
  const getDayIndex = (time: Instant): number => {
    const offsetMs = getUtcOffsetMinutes(time, zone) * millisecondsInMinute;
    return Math.floor((new Date(time).getTime() + offsetMs) / millisecondsInDay);
  };
  return getDayIndex(instant) - getDayIndex(now);
}

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock === true;
}

/** Returns "9:12 PM" or "21:12", by the phone's clock format. */
export function formatTime(instant: Instant, zone?: Zone): string {
  return format(instant, is24HourClock() ? 'HH:mm' : 'h:mm a', getZoneOptions(instant, zone));
}

/** Returns the minutes since Sunday 00:00 on the wall clock. */
export function getMinuteOfWeek(instant: Instant, zone?: Zone): number {
  const date = toDate(instant, getZoneOptions(instant, zone).in);
  return (date.getDay() * 24 + date.getHours()) * 60 + date.getMinutes();
}

/** Returns "HH:mm" as a local time on a fixed day. Today could skip that time for daylight saving. */
export function parseWallTime(wallTime: string): Date {
  return new Date(`2001-01-10T${wallTime}:00`);
}

/** Formats `wallTime`, given as "HH:mm", like `formatTime`. */
export function formatWallTime(wallTime: string): string {
  return formatTime(parseWallTime(wallTime));
}

/** Returns "Jan 3". */
export function formatShortDate(instant: Instant, zone?: Zone): string {
  return format(instant, 'MMM d', getZoneOptions(instant, zone));
}

/** Returns "January 2027". */
export function formatMonth(instant: Instant, zone?: Zone): string {
  return format(instant, 'MMMM yyyy', getZoneOptions(instant, zone));
}

/** Returns "Today", "Yesterday", "Tomorrow", a weekday within six days of `now`, or else a date. */
export function formatDay(instant: Instant, now: Instant, zone?: Zone): string {
  const options = getZoneOptions(instant, zone);
  const dayOffset = getDayOffset(instant, now, zone);
  if (Math.abs(dayOffset) < 7)
    return NEARBY_DAY_NAMES[dayOffset] ?? format(instant, 'EEEE', options);
  const isSameYear =
    format(instant, 'yyyy', options) === format(now, 'yyyy', getZoneOptions(now, zone));
  return format(instant, isSameYear ? 'MMM d' : 'MMM d, yyyy', options);
}

/** Returns "Today, 6:04 AM". */
export function formatDayAndTime(instant: Instant, now: Instant, zone?: Zone): string {
  return `${formatDay(instant, now, zone)}, ${formatTime(instant, zone)}`;
}

/** Returns text that can follow "until" or "since": "7:00 AM", "tomorrow 7:00 AM" or "Jan 3, 7:00 AM". */
export function formatMoment(instant: Instant, now: Instant, zone?: Zone): string {
  const dayOffset = getDayOffset(instant, now, zone);
  const time = formatTime(instant, zone);
  if (dayOffset === 0) return time;
  const dayName = NEARBY_DAY_NAMES[dayOffset];
  return dayName ? `${dayName.toLowerCase()} ${time}` : formatDayAndTime(instant, now, zone);
}

/** Returns "just now" or "3 days ago". An `instant` after `now`, which clock skew causes, is "just now". */
export function formatTimeAgo(instant: Instant, now: Instant): string {
  if (differenceInSeconds(now, instant) < 60) return 'just now';
  return formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' });
}

const DURATION_UNITS = [
  { label: 'd', seconds: 86_400 },
  { label: 'hr', seconds: 3600 },
  { label: 'min', seconds: 60 },
];

/** Returns the two largest units of `totalSeconds`: "45 sec", "12 min", "1 hr 30 min" or "2 d 3 hr". */
export function formatDuration(totalSeconds: number): string {
  let remainingSeconds = Math.floor(totalSeconds);
  const parts = DURATION_UNITS.filter((unit) => totalSeconds >= unit.seconds)
    .slice(0, 2)
    .flatMap((unit) => {
      const count = Math.floor(remainingSeconds / unit.seconds);
      remainingSeconds %= unit.seconds;
      return count > 0 ? [`${count} ${unit.label}`] : [];
    });
  return parts.join(' ') || `${remainingSeconds} sec`;
}

/** Formats a remaining time, such as "1:05". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
