import { FakeApi } from '@dev/api/fake-api';

import { getErrorMessage } from './error-messages';
import { configureApiClient, REQUEST_TIMEOUT_MS, sendRequest } from './send-request';

function configureClient(transport = new FakeApi(), token = 'token') {
  const onUnauthorized = jest.fn();
  configureApiClient({ transport, token, onUnauthorized });
  return { api: transport, onUnauthorized };
}

test('sends the session token', async () => {
  const { api } = configureClient();

  await sendRequest('/account', {});

  expect(api.requests[0]?.authorization).toBe('Bearer token');
});

test('returns undefined for an empty response', async () => {
  configureClient();

  await expect(sendRequest('/auth/sign-out', { method: 'POST' })).resolves.toBeUndefined();
});

test('times out after 15 seconds', async () => {
  configureClient().api.delay('GET /account');

  const request = sendRequest('/account', {});
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('tells the user how long a rate limit lasts', async () => {
  const { api } = configureClient();
  api.refuse('GET /account', 429, { code: 'rate_limited' }, { 'Retry-After': '610' });

  const error = await sendRequest('/account', {}).catch((reason) => reason);

  expect(getErrorMessage(error)).toBe('Too many tries. Try again in 11 minutes.');
});

test.each([200, 502])('rejects an HTML page with status %i', async (status) => {
  const { api } = configureClient();
  jest.spyOn(api, 'fetch').mockResolvedValue(new Response('<html></html>', { status }));

  await expect(sendRequest('/account', {})).rejects.toMatchObject({ code: 'unexpected_response' });
});

test('ignores a 401 that answers an earlier session', async () => {
  const { api, onUnauthorized } = configureClient();
  api.refuse('GET /account', 401, { code: 'unauthorized' });

  const request = sendRequest('/account', {});
  configureApiClient({ transport: api, token: 'next-token', onUnauthorized });

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
