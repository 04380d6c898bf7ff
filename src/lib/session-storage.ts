import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Keystore } from '@/services/keystore';

import { DIAGNOSTICS_OPT_OUT_KEY, getLocationKeyPrefix, SESSION_KEY } from './storage-keys';

export interface Session {
  token: string;
  email: string;
}

export async function loadSession(keystore: Keystore): Promise<Session | null> {
  return JSON.parse((await keystore.getItem(SESSION_KEY)) ?? 'null');
}

export function saveSession(keystore: Keystore, session: Session): Promise<void> {
  return keystore.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Deletes everything that the app has stored on the phone, except the diagnostics opt-out. */
export function clearAccountData(keystore: Keystore): Promise<void> {
  return deleteStoredItems(keystore, '');
}

export function clearLocationData(keystore: Keystore, locationId: string): Promise<void> {
  return deleteStoredItems(keystore, getLocationKeyPrefix(locationId));
}

async function deleteStoredItems(keystore: Keystore, keyPrefix: string): Promise<void> {
  await keystore.deleteItems(keyPrefix);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(keyPrefix) && key !== DIAGNOSTICS_OPT_OUT_KEY),
  );
}
