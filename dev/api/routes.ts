import type { ErrorBody } from '@/lib/api/generated/models';

import type { ApiState } from './state';

/** A method and a path pattern, such as "GET /locations/:locationId/devices". */
export type RouteName = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RouteContext<Body = unknown> {
  state: ApiState;
  params: Record<string, string>;
  query: URLSearchParams;
  body: Body;
}

/** Returns a JSON body, a Response, or nothing for a 204. Each handler declares its body type. */
export type RouteHandler = (context: RouteContext<never>) => unknown;

export type Routes = Record<RouteName, RouteHandler>;

export type RefusalBody = Pick<ErrorBody, 'code'> & Partial<ErrorBody>;

/** Thrown by a handler to answer with an error. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
    readonly headers: Record<string, string> = {},
  ) {
    super(body.code);
  }
}

export function findById<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) {
    throw new Refusal(404, { code: 'not_found' });
  }
  return item;
}

/** Returns the `pageSize` items that follow the one whose id is `cursor`. */
export function getPage<Item extends { id: string }>(
  items: Item[],
  cursor: string | null,
  pageSize: number,
): { items: Item[]; nextCursor: string | null } {
  const startIndex = items.findIndex(({ id }) => id === cursor) + 1;
  if (cursor !== null && startIndex === 0) throw new Refusal(422, { code: 'validation_failed' });
  const pageItems = items.slice(startIndex, startIndex + pageSize);
  const hasNextPage = startIndex + pageSize < items.length;
  return { items: pageItems, nextCursor: hasNextPage ? (pageItems.at(-1)?.id ?? null) : null };
}

/** Returns the path parameters if `request`, a method and a path, matches `route`. */
export function matchRoute(route: string, request: string): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(request);
  return match && { ...match.groups };
}
