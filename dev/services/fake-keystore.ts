import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Keystore } from '@/services/keystore';

export const FAKE_KEYSTORE_PREFIX = 'fake-keystore.';

/** Keeps secrets unencrypted in AsyncStorage, so that a session survives a reload. */
export class FakeKeystore implements Keystore {
  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(FAKE_KEYSTORE_PREFIX + key);
  }

  setItem(key: string, value: string): Promise<void> {
    return AsyncStorage.setItem(FAKE_KEYSTORE_PREFIX + key, value);
  }

  async deleteItems(keyPrefix: string): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key.startsWith(FAKE_KEYSTORE_PREFIX + keyPrefix)),
    );
  }
}
