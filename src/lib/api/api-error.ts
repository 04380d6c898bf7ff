import type { ErrorCode, ErrorBody } from './generated/models';

/** Failures for which the server sent no error body. */
type ClientErrorCode = 'network_error' | 'timeout' | 'unexpected_response';

export type ApiErrorCode = ErrorCode | ClientErrorCode;

interface ResponseDetails {
  status?: number;
  body?: ErrorBody;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status?: number;
  readonly body?: ErrorBody;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, message: string, details: ResponseDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.body = details.body;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}
