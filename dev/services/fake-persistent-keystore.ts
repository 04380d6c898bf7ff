import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Keystore } from '@/services/keystore';

const KEY_PREFIX = 'fake-keystore.';

/** Keeps secrets unencrypted in AsyncStorage, so that a session survives a reload. */
export class FakePersistentKeystore implements Keystore {
  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(KEY_PREFIX + key);
  }

  setItem(key: string, value: string): Promise<void> {
    return AsyncStorage.setItem(KEY_PREFIX + key, value);
  }

  async deleteItems(keyPrefix: string): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX + keyPrefix)));
  }
}
