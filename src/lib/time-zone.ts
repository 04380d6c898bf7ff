import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

import type { UtcOffsetPeriod } from '@/lib/api/generated/models';

/** A date, an ISO 8601 timestamp or milliseconds since the epoch. */
export type Instant = Date | string | number;

/**
 * A location's UTC offsets, a fixed offset in minutes, or undefined for the phone's own zone.
 * Offsets are used because the `Intl` of Hermes does not resolve every IANA zone name.
 */
export type Zone = readonly UtcOffsetPeriod[] | number | undefined;

export function getUtcOffsetMinutes(instant: Instant, zone: Zone): number {
  const date = new Date(instant);
  if (zone === undefined) return -date.getTimezoneOffset();
  if (typeof zone === 'number') return zone;
  const period = zone.reduce((previous, next) =>
    new Date(next.startsAt) <= date ? next : previous,
  );
  return period.utcOffsetMinutes;
}

/** Returns the date-fns options for the offset that `zone` has at `instant`. */
export function getZoneOptions(instant: Instant, zone: Zone): { in?: ReturnType<typeof tz> } {
  if (zone === undefined) return {};
  const offsetMinutes = getUtcOffsetMinutes(instant, zone);
  const padNumber = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  const minutes = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return { in: tz(`${sign}${padNumber(minutes / 60)}:${padNumber(minutes % 60)}`) };
}

/** Returns the instant at which the clock of `zone` reads `dateTime`, given as "yyyy-MM-ddTHH:mm". */
export function parseZonedDateTime(dateTime: string, zone: Zone): Date {
  // The offset depends on the result, so a first pass finds an instant within an hour of it.
  const estimate = parseISO(dateTime, getZoneOptions(`${dateTime}Z`, zone));
  return new Date(parseISO(dateTime, getZoneOptions(estimate, zone)).getTime());
}
