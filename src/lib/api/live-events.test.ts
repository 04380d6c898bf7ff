import { FakeApi } from '@dev/api/fake-api';

import { subscribeToLiveEvents } from './live-events';

async function subscribe() {
  const api = new FakeApi();
  const handlers = {
    onReady: jest.fn(),
    onChange: jest.fn(),
    onDisconnect: jest.fn(),
    onSessionEnded: jest.fn(),
  };
  const unsubscribe = subscribeToLiveEvents({ transport: api, token: 'token', ...handlers });
  await jest.runAllTimersAsync();
  return { api, unsubscribe, ...handlers };
}

test('coalesces a burst of events into one change per location', async () => {
  const { api, onChange } = await subscribe();

  api.emitChange('home', ['devices']);
  api.emitChange('home', ['devices', 'nodes']);
  api.emitChange('cabin', ['location']);
  await jest.runAllTimersAsync();

  expect(onChange.mock.calls).toEqual([
    ['home', ['devices', 'nodes']],
    ['cabin', ['location']],
  ]);
});

test('reconnects after the socket drops', async () => {
  const { api, onReady } = await subscribe();

  api.closeSockets();
  await jest.runAllTimersAsync();

  expect(onReady).toHaveBeenCalledTimes(2);
});

test('stays closed when the session has ended', async () => {
  const { api, onSessionEnded } = await subscribe();

  api.closeSockets(4401);
  await jest.runAllTimersAsync();

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(api.socketCount).toBe(0);
});

test('cancels a pending reconnect on unsubscribe', async () => {
  const { api, unsubscribe } = await subscribe();

  api.closeSockets();
  unsubscribe();
  await jest.runAllTimersAsync();

  expect(api.socketCount).toBe(0);
});
