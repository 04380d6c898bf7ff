import { tz } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { toDate } from 'date-fns/toDate';
import { getCalendars } from 'expo-localization';

/** A date, an ISO 8601 timestamp or milliseconds since the epoch. */
type Instant = Date | string | number;

export interface LocationClock {
  now: number;
  /** Undefined when the location is in the phone's time zone. */
  utcOffsetMinutes: number | undefined;
}

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/**
 * Returns the date-fns options for a location's UTC offset; without one, the phone's zone applies.
 * An offset is used because the `Intl` of Hermes does not resolve every IANA zone name.
 */
export function getZoneOptions(utcOffsetMinutes: number | undefined): {
  in?: ReturnType<typeof tz>;
} {
  if (utcOffsetMinutes === undefined) return {};
  const padNumber = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  const minutes = Math.abs(utcOffsetMinutes);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return { in: tz(`${sign}${padNumber(minutes / 60)}:${padNumber(minutes % 60)}`) };
}

/**
 * Returns the calendar days from `now` to `instant`. With a zone option, date-fns would construct
 * 20 `Intl.DateTimeFormat` objects, each of which Hermes rejects after a search of all zone names.
 */
function getDayOffset(instant: Instant, now: Instant, utcOffsetMinutes?: number): number {
  if (utcOffsetMinutes === undefined) return differenceInCalendarDays(instant, now);
  const offsetMs = utcOffsetMinutes * millisecondsInMinute;
  const getDayIndex = (time: Instant): number =>
    Math.floor((new Date(time).getTime() + offsetMs) / millisecondsInDay);
  return getDayIndex(instant) - getDayIndex(now);
}

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock === true;
}

/** Returns "9:12 PM" or "21:12", by the phone's clock format. */
export function formatTime(instant: Instant, utcOffsetMinutes?: number): string {
  return format(instant, is24HourClock() ? 'HH:mm' : 'h:mm a', getZoneOptions(utcOffsetMinutes));
}

/** Returns the minutes since Sunday 00:00 on the wall clock. */
export function getMinuteOfWeek(instant: Instant, utcOffsetMinutes?: number): number {
  const date = toDate(instant, getZoneOptions(utcOffsetMinutes).in);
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
export function formatShortDate(instant: Instant, utcOffsetMinutes?: number): string {
  return format(instant, 'MMM d', getZoneOptions(utcOffsetMinutes));
}

/** Returns "January 2027". */
export function formatMonth(instant: Instant, utcOffsetMinutes?: number): string {
  return format(instant, 'MMMM yyyy', getZoneOptions(utcOffsetMinutes));
}

/** Returns "Today", "Yesterday", "Tomorrow", a weekday within six days of `now`, or else a date. */
export function formatDay(instant: Instant, now: Instant, utcOffsetMinutes?: number): string {
  const options = getZoneOptions(utcOffsetMinutes);
  const dayOffset = getDayOffset(instant, now, utcOffsetMinutes);
  if (Math.abs(dayOffset) < 7)
    return NEARBY_DAY_NAMES[dayOffset] ?? format(instant, 'EEEE', options);
  return format(instant, isSameYear(instant, now, options) ? 'MMM d' : 'MMM d, yyyy', options);
}

/** Returns "Today, 6:04 AM". */
export function formatDayAndTime(
  instant: Instant,
  now: Instant,
  utcOffsetMinutes?: number,
): string {
  return `${formatDay(instant, now, utcOffsetMinutes)}, ${formatTime(instant, utcOffsetMinutes)}`;
}

/** Returns text that can follow "until" or "since": "7:00 AM", "tomorrow 7:00 AM" or "Jan 3, 7:00 AM". */
export function formatMoment(instant: Instant, now: Instant, utcOffsetMinutes?: number): string {
  const dayOffset = getDayOffset(instant, now, utcOffsetMinutes);
  const time = formatTime(instant, utcOffsetMinutes);
  if (dayOffset === 0) return time;
  const dayName = NEARBY_DAY_NAMES[dayOffset];
  return dayName
    ? `${dayName.toLowerCase()} ${time}`
    : formatDayAndTime(instant, now, utcOffsetMinutes);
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
