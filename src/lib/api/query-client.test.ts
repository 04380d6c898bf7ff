import { MutationObserver, onlineManager, QueryObserver } from '@tanstack/react-query';

import { ApiError } from './api-error';
import { createQueryClient } from './query-client';

function createFailingRequest(code: ApiError['code']) {
  return jest.fn().mockRejectedValue(new ApiError(code, 'The request failed'));
}

afterEach(() => onlineManager.setOnline(true));

test.each([true, false])(
  'a failed mutation is sent once and ends, with the connection online: %s',
  async (isOnline) => {
    onlineManager.setOnline(isOnline);
    const mutationFn = createFailingRequest('network_error');
    const observer = new MutationObserver(createQueryClient(jest.fn()), { mutationFn });

    const mutation = Promise.allSettled([observer.mutate(undefined)]);
    await jest.runAllTimersAsync();

    expect(mutationFn).toHaveBeenCalledTimes(1);
    expect(await mutation).toMatchObject([{ status: 'rejected' }]);
  },
);

test.each([
  { code: 'network_error', requestCount: 2 },
  { code: 'timeout', requestCount: 1 },
] as const)('a query that fails with $code is sent $requestCount times', async (testCase) => {
  const queryClient = createQueryClient(jest.fn());
  const queryFn = createFailingRequest(testCase.code);

  new QueryObserver(queryClient, { queryKey: ['/account'], queryFn }).subscribe(jest.fn());
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(testCase.requestCount);
});
