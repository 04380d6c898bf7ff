import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Keystore } from '@/services/keystore';

import {
  DIAGNOSTICS_OPT_OUT_KEY,
  getLocationKeyPrefix,
  HAS_SESSION_KEY,
  REVOCATION_KEY_PREFIX,
  SESSION_KEY,
} from './storage-keys';

export interface Session {
  token: string;
  email: string;
}

export async function loadSession(keystore: Keystore): Promise<Session | null> {
  const session: Session | null = JSON.parse((await keystore.getItem(SESSION_KEY)) ?? 'null');
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so a reinstall signs out.
  if (session && !(await AsyncStorage.getItem(HAS_SESSION_KEY))) {
    await clearAccountData(keystore);
    return null;
  }
  return session;
}

export async function saveSession(keystore: Keystore, session: Session): Promise<void> {
  await Promise.all([
    AsyncStorage.setItem(HAS_SESSION_KEY, 'true'),
    keystore.setItem(SESSION_KEY, JSON.stringify(session)),
  ]);
}

/** Deletes every stored item, except the diagnostics opt-out and pending revocations. */
export function clearAccountData(keystore: Keystore): Promise<void> {
  return deleteStoredItems(keystore, '');
}

export function clearLocationData(keystore: Keystore, locationId: string): Promise<void> {
  return deleteStoredItems(keystore, getLocationKeyPrefix(locationId));
}

async function deleteStoredItems(keystore: Keystore, keyPrefix: string): Promise<void> {
  // A failure of one storage must not leave the other one's items behind.
  await Promise.all([keystore.deleteItems(keyPrefix), deleteUnencryptedItems(keyPrefix)]);
}

async function deleteUnencryptedItems(keyPrefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(keyPrefix) && !isKeptAtSignOut(key)),
  );
}

function isKeptAtSignOut(key: string): boolean {
  return key === DIAGNOSTICS_OPT_OUT_KEY || key.startsWith(REVOCATION_KEY_PREFIX);
}
