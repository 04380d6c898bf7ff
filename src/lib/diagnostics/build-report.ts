/**
 * A report is built only from what the program's source determines. An error's message is never
 * included: it can quote a name, a network or an address, and no filter can recognize those.
 */
import type { DiagnosticUpload } from '../api/generated/models';
import type { RequestFailure } from '../api/send-request';

export interface ErrorReport extends Pick<
  DiagnosticUpload,
  'kind' | 'errorType' | 'route' | 'status'
> {
  stackFrames?: string[];
}

const FRAME_PATTERN = /^\s+at (?:async |new )?([\w$.]+) \(.*:(\d+):(\d+)\)$/gm;
const MAX_FRAME_COUNT = 100;
const FIXED_SEGMENT_PATTERN = /^[a-z]+(-[a-z]+)*$/;

/** Anything can be thrown, so `error` need not be an Error. */
export function buildRenderReport(error: unknown): ErrorReport {
  if (!(error instanceof Error)) {
    return { kind: 'render', errorType: 'NonError' };
  }
  // File paths are dropped too: on iOS they hold an id of the installation.
  const frames = error.stack?.replace(error.message, '').matchAll(FRAME_PATTERN) ?? [];
  return {
    kind: 'render',
    errorType: error.name,
    stackFrames: [...frames].slice(0, MAX_FRAME_COUNT).map((match) => match.slice(1).join(':')),
  };
}

/** Returns null for a refusal or a missing connection, neither of which is a fault. */
export function buildRequestReport({ method, path, error }: RequestFailure): ErrorReport | null {
  const { code, status } = error;
  if (code !== 'timeout' && code !== 'unexpected_response' && (status ?? 0) < 500) {
    return null;
  }
  return { kind: 'request', errorType: code, route: `${method} ${anonymizePath(path)}`, status };
}

function anonymizePath(path: string): string {
  return path
    .replace(/\?.*/, '')
    .replace(/^\/invites\/[^/]+/, '/invites/:id')
    .replace(/[^/]+/g, (segment) => (FIXED_SEGMENT_PATTERN.test(segment) ? segment : ':id'));
}
