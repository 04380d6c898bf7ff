export const SESSION_KEY = 'session';
export const QUERY_CACHE_KEY = 'query-cache';
export const LAST_LOCATION_KEY = 'last-location';

/** Keystore and AsyncStorage items with this prefix are deleted when the location is lost. */
export function getLocationKeyPrefix(locationId: string): string {
  return `location.${locationId}.`;
}
