import { FakeApi } from '@dev/api/fake-api';

import { getErrorMessage } from './error-messages';
import { configureApiClient, sendRequest } from './send-request';

function configureClient(token: string | null = 'token') {
  const transport = new FakeApi();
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
  const startTime = Date.now();

  const request = sendRequest('/account', {});
  jest.advanceTimersToNextTimer();

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
  expect(Date.now() - startTime).toBe(15_000);
});

test('reports no timeout for a request that its caller aborts', async () => {
  configureClient().api.delay('GET /account');
  const controller = new AbortController();

  const request = sendRequest('/account', { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});

test.each([
  { status: 401, token: 'token', callCount: 1 },
  { status: 401, token: null, callCount: 0 },
  { status: 403, token: 'token', callCount: 0 },
])(
  'calls onUnauthorized $callCount times for status $status with the token $token',
  async ({ status, token, callCount }) => {
    const { api, onUnauthorized } = configureClient(token);
    api.refuse('GET /account', status, { code: 'unauthorized' });

    await expect(sendRequest('/account', {})).rejects.toMatchObject({ status });

    expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
  },
);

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
