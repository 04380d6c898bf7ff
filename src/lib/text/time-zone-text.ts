import type { TimeZoneResponse } from '@/lib/api/generated/models';
import { normalizeSearchText } from '@/lib/search-text';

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

function normalizeZoneText(text: string): string {
  return normalizeSearchText(text).replaceAll('.', '').replace(/[_/]/g, ' ').replaceAll('−', '-');
}

/** Returns the zones that match every word of `search`, with `firstName` first and then by city. */
export function searchTimeZones(
  zones: readonly TimeZoneResponse[],
  search: string,
  firstName: string,
): TimeZoneResponse[] {
  // People type "Pacific Time" for the region that is named "Pacific".
  const words = normalizeZoneText(search)
    .split(/\s+/)
    .filter((word) => word !== '' && word !== 'time');

  function getRank({ name, region }: TimeZoneResponse): number {
    if (name === firstName) return 0;
    // A region such as "Central - IN (Perry)" is a local exception, and rarely the one searched for.
    return words.length > 0 && region?.includes(' - ') ? 2 : 1;
  }

  return zones
    .filter(({ name, country, region, utcOffsetMinutes }) => {
      const text = normalizeZoneText(
        joinDetails(name, country, region, formatUtcOffset(utcOffsetMinutes)),
      );
      return words.every((word) => text.includes(word));
    })
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        getTimeZoneCity(first.name).localeCompare(getTimeZoneCity(second.name)),
    );
}
