import type { Query } from '@tanstack/react-query';

import { ApiError } from './api-error';

/** Query options for a result that is shown from the keystore until the first response. */
export const KEYSTORE_BACKED_QUERY = { meta: { hasKeystoreCopy: true } };

/** Query options for a result whose screen reports a failed refetch by itself. */
export const SELF_REPORTING_QUERY = { meta: { reportsOwnErrors: true } };

/** True while a mounted query shows an earlier result because its latest fetch failed. */
export function hasFailedRefetch(query: Query): boolean {
  const { data, error, fetchMeta, fetchStatus } = query.state;
  if (!(error instanceof ApiError) || !query.isActive() || query.meta?.reportsOwnErrors) {
    return false;
  }
  // A deleted resource and a failed next page each have a state of their own.
  if (error.status === 404 || fetchMeta?.fetchMore) return false;
  // The error of a lost connection lasts until the refetch after reconnecting has ended.
  if (error.status === undefined && fetchStatus !== 'idle') return false;
  return data !== undefined || query.meta?.hasKeystoreCopy === true;
}
