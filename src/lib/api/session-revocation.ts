/**
 * Sign-out deletes the token at once, also offline. If the server cannot be told, the phone keeps
 * the token's hash, which can end the session later but cannot authenticate a request.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { REVOCATION_KEY_PREFIX } from '@/lib/storage/storage-keys';

import { revokeSession } from './generated/endpoints/auth';

export async function savePendingRevocation(token: string): Promise<void> {
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  await AsyncStorage.setItem(REVOCATION_KEY_PREFIX + tokenHash, 'true');
}

/** Rejects at the first failed request, and keeps the unsent revocations for the next call. */
export async function sendPendingRevocations(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys.filter((storedKey) => storedKey.startsWith(REVOCATION_KEY_PREFIX))) {
    await revokeSession({ tokenHash: key.slice(REVOCATION_KEY_PREFIX.length) });
    await AsyncStorage.removeItem(key);
  }
}
