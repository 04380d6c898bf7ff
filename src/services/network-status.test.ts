import * as Network from 'expo-network';

import { deviceNetworkStatus } from './network-status';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const network = jest.mocked(Network);

test.each([
  ['WIFI', true, false, true],
  ['CELLULAR', true, true, false],
  ['NONE', false, false, false],
])('reads a network of type %s', async (type, isConnected, isInternetReachable, isWifi) => {
  network.getNetworkStateAsync.mockResolvedValue({ type, isConnected, isInternetReachable });

  expect(await deviceNetworkStatus.getState()).toEqual({
    isConnected,
    isInternetReachable,
    isWifi,
  });
});

test('reports a change, and takes an unknown state for a connected one', () => {
  const listener = jest.fn();
  deviceNetworkStatus.subscribe(listener);
  const [emitState] = network.addNetworkStateListener.mock.lastCall!;

  emitState({});

  expect(listener.mock.calls).toEqual([
    [{ isConnected: true, isInternetReachable: true, isWifi: false }],
  ]);
});

test('removes its native listener when the subscription ends', () => {
  const remove = jest.fn();
  network.addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = deviceNetworkStatus.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
