import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

import { QUERY_KEY_PREFIX } from '@/lib/storage/storage-keys';

/** Android cannot read an AsyncStorage row above 2 MB. A list of 1,000 devices is below 1 MB. */
export const MAX_ROW_BYTES = 1_500_000;
/** Android's AsyncStorage database holds 6 MB, and every row is parsed when the app starts. */
export const MAX_TOTAL_BYTES = 3_000_000;
// "Last updated" shows minutes, so a refetch that changed nothing is not stored more often.
const TIMESTAMP_RESOLUTION_MS = 60_000;

export type StoredQuery = DehydratedState['queries'][number];

interface Row {
  key: string;
  query: StoredQuery;
  text: string;
  byteCount: number;
}

/** The queries of one owner in AsyncStorage, one row each. */
export interface QueryStore {
  /** Deletes the rows that are unreadable or belong to another owner, and returns the others. */
  load(): Promise<StoredQuery[]>;
  /** Makes `queries` the store's content, as far as they fit. Only changed rows are written. */
  save(queries: StoredQuery[]): Promise<void>;
}

export function createQueryStore(owner: string): QueryStore {
  const keyPrefix = `${QUERY_KEY_PREFIX}${owner}.`;
  // Rows that did not fit are kept too, so that they are not serialized again on every save.
  let knownRows = new Map<string, Row>();
  let storedRows = new Map<string, Row>();

  function getRow(query: StoredQuery): Row {
    const key = keyPrefix + query.queryHash;
    const row = knownRows.get(key);
    return row && isUpToDate(row, query) ? row : createRow(key, query, serializeQuery(query));
  }

  return {
    async load() {
      const keys = await listQueryKeys();
      const items = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
      knownRows = storedRows = indexRows(items.flatMap(([key, text]) => parseRow(key, text ?? '')));
      await removeRows(keys.filter((key) => !storedRows.has(key)));
      return [...storedRows.values()].map((row) => row.query);
    },

    async save(queries) {
      const previousRows = storedRows;
      knownRows = indexRows(queries.map(getRow));
      storedRows = indexRows(selectFittingRows([...knownRows.values()]));
      const changedRows = [...storedRows.values()].filter(
        (row) => row !== previousRows.get(row.key),
      );
      // AsyncStorage runs calls in order. Both start now, so that none can follow a sign-out.
      await Promise.all([
        removeRows([...previousRows.keys()].filter((key) => !storedRows.has(key))),
        changedRows.length > 0 &&
          AsyncStorage.multiSet(changedRows.map(({ key, text }) => [key, text])),
      ]);
    },
  };
}

export async function clearStoredQueries(): Promise<void> {
  await removeRows(await listQueryKeys());
}

async function listQueryKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(QUERY_KEY_PREFIX));
}

async function removeRows(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function indexRows(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.key, row]));
}

function createRow(key: string, query: StoredQuery, text: string): Row {
  return { key, query, text, byteCount: new TextEncoder().encode(text).length };
}

function parseRow(key: string, text: string): Row[] {
  try {
    return [createRow(key, JSON.parse(text), text)];
  } catch {
    return [];
  }
}

/** TanStack Query keeps the identity of `data` when a refetch returns an equal result. */
function isUpToDate({ query: { state } }: Row, query: StoredQuery): boolean {
  return (
    state.data === query.state.data &&
    query.state.dataUpdatedAt - state.dataUpdatedAt < TIMESTAMP_RESOLUTION_MS
  );
}

/** Stores the last good result, stale, even if a later refetch failed. */
function serializeQuery(query: StoredQuery): string {
  const { data } = query.state;
  const state = {
    ...query.state,
    data: query.queryType === 'infinite' ? keepFirstPage(data as InfiniteData<unknown>) : data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return JSON.stringify({ ...query, state });
}

/** Every restored page would be refetched, one after another. */
function keepFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Keeps the account's own queries, such as its locations, and then the most recently fetched. */
function selectFittingRows(rows: Row[]): Row[] {
  const getRank = ({ query }: Row): number =>
    String(query.queryKey[0]).startsWith('/locations/')
      ? query.state.dataUpdatedAt
      : Number.MAX_SAFE_INTEGER;
  let freeBytes = MAX_TOTAL_BYTES;
  return rows
    .sort((first, second) => getRank(second) - getRank(first))
    .filter(({ byteCount }) => {
      const isFitting = byteCount <= Math.min(MAX_ROW_BYTES, freeBytes);
      if (isFitting) freeBytes -= byteCount;
      return isFitting;
    });
}
