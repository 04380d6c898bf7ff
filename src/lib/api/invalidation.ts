import type { Query, QueryClient } from '@tanstack/react-query';

/** The first element of a generated query key is the request's path. */
function getPath(query: Query): string {
  return String(query.queryKey[0]);
}

export function isLocationQuery(query: Query, locationId: string): boolean {
  return `${getPath(query)}/`.startsWith(`/locations/${locationId}/`);
}

/**
 * Refetches what a change made stale. A topic is the path segment after /locations/{locationId}/,
 * or "location" for the location itself. The dashboard, the activity log and the list of locations
 * depend on every topic.
 */
export function invalidateTopics(
  queryClient: QueryClient,
  locationId: string,
  topics: readonly string[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate(query) {
      const path = getPath(query);
      if (!isLocationQuery(query, locationId)) {
        return path === '/locations' || (path === '/push/messages' && topics.includes('alerts'));
      }
      const topic = path.split('/')[3] ?? 'location';
      return ['dashboard', 'activity', ...topics].includes(topic);
    },
  });
}
