import type { TimeZoneResponse } from './api/generated/models';
import { joinDetails } from './format-quantity';

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "GMT", "GMT−6" or "GMT+5:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'GMT';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `GMT${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/[_/]/g, ' ')
    .replaceAll('−', '-')
    .toLowerCase();
}

/** Returns the zones that match every word of `search`, with `firstName` first and then by city. */
export function searchTimeZones(
  zones: readonly TimeZoneResponse[],
  search: string,
  firstName: string,
): TimeZoneResponse[] {
  const words = normalizeText(search).split(/\s+/);
  return zones
    .filter(({ name, country, region, utcOffsetMinutes }) => {
      // "time" lets "Pacific Time" match a region that is named "Pacific".
      const text = normalizeText(
        joinDetails(name, country, region, formatUtcOffset(utcOffsetMinutes), 'time'),
      );
      return words.every((word) => text.includes(word));
    })
    .sort(
      (first, second) =>
        Number(second.name === firstName) - Number(first.name === firstName) ||
        getTimeZoneCity(first.name).localeCompare(getTimeZoneCity(second.name)),
    );
}
