import { getCalendars, Weekday } from 'expo-localization';

import type { ScheduleUpdate, WeekSegment } from '@/lib/api/generated/models';

import { formatCount } from './format-quantity';
import { formatWallTime } from './format-time';

export const MINUTES_PER_DAY = 1440;

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

type ScheduleWindow = Pick<ScheduleUpdate, 'days' | 'start' | 'end'>;

/** Day 0 is Sunday, and so is day 7. */
export function getDayName(day: number): string {
  return DAY_NAMES[day % 7] ?? '';
}

export function getShortDayName(day: number): string {
  return getDayName(day).slice(0, 3);
}

/** Returns the day numbers in the order of the phone's calendar. */
export function getWeekDays(): number[] {
  const firstDay = (getCalendars()[0].firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY;
  return DAY_NAMES.map((_, index) => (firstDay + index) % 7);
}

/** Groups `days` into runs of consecutive days. A run may continue past the end of the week. */
function groupConsecutiveDays(days: readonly number[]): { first: number; length: number }[] {
  return getWeekDays()
    .filter((day) => days.includes(day) && !days.includes((day + 6) % 7))
    .map((first) => {
      let length = 1;
      while (days.includes((first + length) % 7)) length += 1;
      return { first, length };
    });
}

/** Returns "Every day", "Mon–Fri" or "Mon, Wed, Sat, Sun". */
export function formatDays(days: readonly number[]): string {
  if (days.length === 7) return 'Every day';
  return groupConsecutiveDays(days)
    .map(({ first, length }) => {
      if (length === 1) return getShortDayName(first);
      const names = [getShortDayName(first), getShortDayName(first + length - 1)];
      return names.join(length === 2 ? ', ' : '–');
    })
    .join(', ');
}

/** Returns "9:00 PM – 7:00 AM". */
export function formatTimeRange(start: string, end: string): string {
  return `${formatWallTime(start)} – ${formatWallTime(end)}`;
}

function parseMinutes(wallTime: string): number {
  return Number(wallTime.slice(0, 2)) * 60 + Number(wallTime.slice(3));
}

function formatMinutes(minutes: number): string {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

/** True if the window continues after midnight. One that ends at midnight does not. */
export function isOvernight({ start, end }: Omit<ScheduleWindow, 'days'>): boolean {
  return end < start && end !== '00:00';
}

function formatLength(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && formatCount(hours, 'hour'), minutes > 0 && formatCount(minutes, 'minute')]
    .filter(Boolean)
    .join(' ');
}

/** Says how long a schedule pauses and, if it is overnight, on which day its last pause ends. */
export function describeScheduleEffect({ days, start, end }: ScheduleWindow): string | null {
  if (days.length === 0 || start === end) return null;
  const minutes = (parseMinutes(end) - parseMinutes(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const lengthText = `Pauses for ${formatLength(minutes)}.`;
  if (!isOvernight({ start, end })) return lengthText;

  const lastRun = groupConsecutiveDays(days).at(-1);
  if (!lastRun) return `${lengthText} Each pause ends the next day.`;
  const lastDay = lastRun.first + lastRun.length - 1;
  const endText = `${getDayName(lastDay + 1)}${end < '12:00' ? ' morning' : ''}`;
  return `${lengthText} ${getDayName(lastDay)}’s pause ends on ${endText}.`;
}

function formatSegment({ startMinute, endMinute }: WeekSegment): string {
  return endMinute - startMinute === MINUTES_PER_DAY
    ? 'all day'
    : formatTimeRange(formatMinutes(startMinute), formatMinutes(endMinute));
}

/** Returns the text alternative of one day of the week view. */
export function describeDay(
  day: number,
  layers: readonly { description: string; segments: readonly WeekSegment[] }[],
): string {
  const clauses = layers
    .filter(({ segments }) => segments.length > 0)
    .map(({ description, segments }) => `${description} ${segments.map(formatSegment).join(', ')}`);
  return `${getDayName(day)}: ${clauses.join('; ') || 'no pauses'}`;
}

export function describeWeek(segments: readonly WeekSegment[]): string {
  const minutes = segments.reduce((sum, item) => sum + item.endMinute - item.startMinute, 0);
  return minutes > 0
    ? `Schedules pause the internet for ${formatLength(minutes)} a week.`
    : 'No pauses are scheduled.';
}
