import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { buildDevice } from '@dev/api/devices';
import { buildLocation } from '@dev/api/locations';
import { readStoredText } from '@dev/testing/stored-text';

import { PERSISTED_QUERY, SAVE_INTERVAL_MS, startCachePersistence } from './persistence';
import { createQueryClient } from './query-client';
import { MAX_ROW_BYTES, MAX_TOTAL_BYTES } from './stored-queries';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const DEVICES_PATH = '/locations/1/devices';
// Names of the greatest length, in characters of 4 bytes.
const LARGEST_DEVICE_LIST = Array.from({ length: 1000 }, () =>
  buildDevice({ name: '🏠'.repeat(40), profileName: '🏠'.repeat(40) }),
);

let stopFunctions = [];

async function startClient(email = 'homeowner@example.com') {
  const queryClient = createQueryClient(() => undefined);
  const { restored, stop } = startCachePersistence(queryClient, email);
  stopFunctions.push(stop);
  await restored;
  return {
    queryClient,
    stop,
    getData: (path) => queryClient.getQueryData([path]),
    fetchData: (path, data, options = PERSISTED_QUERY) =>
      queryClient.fetchQuery({ ...options, queryKey: [path], queryFn: () => data, staleTime: 0 }),
  };
}

function waitForSave() {
  return jest.advanceTimersByTimeAsync(SAVE_INTERVAL_MS);
}

function getWrittenKeys() {
  return jest
    .mocked(AsyncStorage.multiSet)
    .mock.calls.flatMap(([rows]) => rows.map(([key]) => key));
}

afterEach(() => {
  stopFunctions.forEach((stop) => stop());
  stopFunctions = [];
  focusManager.setFocused(undefined);
});

describe('size', () => {
  test('1,000 devices with the longest names are restored', async () => {
    await (await startClient()).fetchData(DEVICES_PATH, LARGEST_DEVICE_LIST);
    await waitForSave();

    expect((await startClient()).getData(DEVICES_PATH)).toHaveLength(1000);
  });

  test('50 full locations keep the list and the latest devices within the limit', async () => {
    const { fetchData } = await startClient();
    const locations = Array.from({ length: 50 }, () => buildLocation());
    await fetchData('/locations', locations);
    for (const { id } of locations) {
      await fetchData(`/locations/${id}/devices`, LARGEST_DEVICE_LIST);
      await waitForSave();
    }

    const { getData } = await startClient();

    expect(Buffer.byteLength(await readStoredText())).toBeLessThan(MAX_TOTAL_BYTES);
    expect(getData('/locations')).toHaveLength(50);
    expect(getData(`/locations/${locations[49].id}/devices`)).toHaveLength(1000);
  });

  test('a result above the row limit is not stored', async () => {
    await (await startClient()).fetchData(DEVICES_PATH, 'é'.repeat(MAX_ROW_BYTES / 2));
    await waitForSave();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('only the first page of a history is stored', async () => {
    const { queryClient } = await startClient();
    await queryClient.fetchInfiniteQuery({
      ...PERSISTED_QUERY,
      queryKey: ['/history'],
      queryFn: ({ pageParam }) => pageParam,
      initialPageParam: 1,
      getNextPageParam: (page) => page + 1,
      pages: 3,
    });
    await waitForSave();

    expect((await startClient()).getData('/history')).toEqual({ pages: [1], pageParams: [1] });
  });
});

describe('writes', () => {
  test('a burst of changes is written once', async () => {
    const { fetchData } = await startClient();

    for (const name of ['A', 'B', 'C']) await fetchData(DEVICES_PATH, [name]);
    await waitForSave();

    expect(getWrittenKeys()).toHaveLength(1);
  });

  test('a refetch with an equal result is not written', async () => {
    const { fetchData } = await startClient();
    await fetchData(DEVICES_PATH, ['iPad']);
    await waitForSave();

    await fetchData(DEVICES_PATH, ['iPad']);
    await waitForSave();

    expect(getWrittenKeys()).toHaveLength(1);
  });

  test('an equal result a minute later updates the stored time', async () => {
    const { fetchData } = await startClient();
    await fetchData(DEVICES_PATH, ['iPad']);
    await jest.advanceTimersByTimeAsync(60_000);
    const fetchedAt = Date.now();

    await fetchData(DEVICES_PATH, ['iPad']);
    await waitForSave();

    const { queryClient } = await startClient();
    expect(queryClient.getQueryState([DEVICES_PATH]).dataUpdatedAt).toBe(fetchedAt);
  });

  test('a change is written when the app goes to the background', async () => {
    await (await startClient()).fetchData(DEVICES_PATH, ['iPad']);

    focusManager.setFocused(false);

    expect(await readStoredText()).toContain('iPad');
  });

  test('a removed query is deleted at once', async () => {
    const { fetchData, queryClient } = await startClient();
    await fetchData(DEVICES_PATH, ['iPad']);
    await waitForSave();

    queryClient.removeQueries({ queryKey: [DEVICES_PATH] });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('a query that did not opt in is not written', async () => {
    const { fetchData } = await startClient();

    await fetchData('/locations/1/wifi', 'garden-gate-42', {});
    await fetchData(DEVICES_PATH, ['iPad']);
    await waitForSave();

    expect(getWrittenKeys()).toEqual([expect.stringContaining(DEVICES_PATH)]);
  });

  test('nothing is written after the session has ended', async () => {
    const { fetchData, stop } = await startClient();
    await fetchData(DEVICES_PATH, ['iPad']);

    stop();
    await waitForSave();

    expect(getWrittenKeys()).toEqual([]);
  });
});

describe('restoring', () => {
  test('deletes the rows of another account', async () => {
    await (await startClient()).fetchData(DEVICES_PATH, ['iPad']);
    await waitForSave();

    await startClient('partner@example.com');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('deletes the rows of another app version', async () => {
    await (await startClient()).fetchData(DEVICES_PATH, ['iPad']);
    await waitForSave();
    Constants.expoConfig!.version += '.1';

    await startClient();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('skips a corrupt row and keeps the others', async () => {
    const { fetchData } = await startClient();
    await fetchData('/locations', ['Maple Street']);
    await fetchData(DEVICES_PATH, ['iPad']);
    await waitForSave();
    await AsyncStorage.setItem(getWrittenKeys()[0], '{"state');

    const { getData } = await startClient();

    expect([getData('/locations'), getData(DEVICES_PATH)]).toEqual([undefined, ['iPad']]);
  });
});
