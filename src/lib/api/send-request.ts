import { ApiError } from './api-error';
import type { ErrorBody } from './generated/models';
import type { Transport } from '../../services/transport';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The error type of every generated hook. orval looks this name up and passes one argument. */
export type ErrorType<Body> = ApiError & { body?: Body };

export interface RequestFailure {
  method: string;
  path: string;
  error: ApiError;
}

interface ApiClientSettings {
  transport: Transport;
  token: string | null;
  onUnauthorized(): void;
  onFailure?(failure: RequestFailure): void;
}

let settings: ApiClientSettings | undefined;

/** Sets the transport and the session of all later requests. */
export function configureApiClient(newSettings: ApiClientSettings): void {
  settings = newSettings;
}

/** Sends the requests of the generated client. Every failure is an ApiError. */
export async function sendRequest<Body>(path: string, init: RequestInit): Promise<Body> {
  if (!settings) {
    throw new Error(`configureApiClient must be called before the request to ${path}`);
  }
  const { onFailure } = settings;
  try {
    return await exchangeRequest<Body>(settings, path, init);
  } catch (error) {
    if (error instanceof ApiError) onFailure?.({ method: init.method ?? 'GET', path, error });
    throw error;
  }
}

async function exchangeRequest<Body>(
  { transport, token, onUnauthorized }: ApiClientSettings,
  path: string,
  init: RequestInit,
): Promise<Body> {
  const headers = new Headers(init.headers);
  if (token) {
    headers.set('Authorization', `Bearer ${token}`);
  }

  const { response, text } = await fetchWithTimeout(transport, path, { ...init, headers });
  // A late 401 for an earlier session must not end the current one.
  if (response.status === 401 && token && token === settings?.token) {
    onUnauthorized();
  }
  if (!response.ok) {
    throw createResponseError(response, text);
  }
  return parseBody(response, text) as Body;
}

export async function fetchWithTimeout(
  transport: Transport,
  path: string,
  init: RequestInit,
): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  init.signal?.addEventListener('abort', abortRequest);
  try {
    const response = await transport.fetch(path, { ...init, signal: controller.signal });
    return { response, text: await response.text() };
  } catch (error) {
    if (controller.signal.aborted && !init.signal?.aborted) {
      throw new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw new ApiError('network_error', String(error));
  } finally {
    clearTimeout(timer);
    init.signal?.removeEventListener('abort', abortRequest);
  }
}

function parseBody(response: Response, text: string): unknown {
  if (response.headers.get('Content-Type')?.startsWith('text/csv')) {
    return text;
  }
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    // A proxy or a Wi-Fi login page answered in the server's place.
    throw createUnexpectedResponseError(response);
  }
}

function createResponseError(response: Response, text: string): ApiError {
  const body = parseBody(response, text) as ErrorBody | undefined;
  if (!body?.code) {
    return createUnexpectedResponseError(response);
  }
  return new ApiError(body.code, body.message, {
    status: response.status,
    body,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}

function createUnexpectedResponseError({ status }: Response): ApiError {
  return new ApiError('unexpected_response', `HTTP ${status} with an unknown body`, { status });
}
