import * as SecureStore from 'expo-secure-store';

/** Encrypted storage for secrets. Keys may hold letters, digits, ".", "-" and "_". */
export interface Keystore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Deletes every item whose key starts with `keyPrefix`; an empty prefix deletes all. */
  deleteItems(keyPrefix: string): Promise<void>;
}

// SecureStore cannot list its keys, so they are recorded in an item of their own.
const INDEX_KEY = 'keystore-index';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let lastWrite: Promise<unknown> = Promise.resolve();

/** Runs writes one at a time, since each reads and rewrites the index. */
function enqueueWrite(write: (keys: string[]) => Promise<void>): Promise<void> {
  const result = lastWrite.then(async () => {
    await write(JSON.parse((await SecureStore.getItemAsync(INDEX_KEY, OPTIONS)) ?? '[]'));
  });
  lastWrite = Promise.allSettled([result]);
  return result;
}

function writeIndex(keys: string[]): Promise<void> {
  return SecureStore.setItemAsync(INDEX_KEY, JSON.stringify([...new Set(keys)]), OPTIONS);
}

export const deviceKeystore: Keystore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) =>
    enqueueWrite(async (keys) => {
      await writeIndex([...keys, key]);
      await SecureStore.setItemAsync(key, value, OPTIONS);
    }),
  deleteItems: (keyPrefix) =>
    enqueueWrite(async (keys) => {
      const matchingKeys = keys.filter((key) => key.startsWith(keyPrefix));
      await Promise.all(matchingKeys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
      await writeIndex(keys.filter((key) => !matchingKeys.includes(key)));
    }),
};
