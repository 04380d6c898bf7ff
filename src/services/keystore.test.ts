import { deviceKeystore } from './keystore';

const mockItems = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockItems.set(key, value),
  deleteItemAsync: async (key: string) => mockItems.delete(key),
}));

test('deletes concurrently written items by prefix', async () => {
  const keys = ['location.1.wifi', 'location.1.guest', 'session'];
  await Promise.all(keys.map((key) => deviceKeystore.setItem(key, 'secret')));

  await deviceKeystore.deleteItems('location.1.');

  expect(await Promise.all(keys.map(deviceKeystore.getItem))).toEqual([null, null, 'secret']);
});
