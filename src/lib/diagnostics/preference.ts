import AsyncStorage from '@react-native-async-storage/async-storage';

import { DIAGNOSTICS_OPT_OUT_KEY } from '@/lib/storage/storage-keys';

/** The choice belongs to the phone, so that it also holds offline and while signed out. */
export async function loadIsDiagnosticsEnabled(): Promise<boolean> {
  return (await AsyncStorage.getItem(DIAGNOSTICS_OPT_OUT_KEY)) === null;
}

export function saveIsDiagnosticsEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? AsyncStorage.removeItem(DIAGNOSTICS_OPT_OUT_KEY)
    : AsyncStorage.setItem(DIAGNOSTICS_OPT_OUT_KEY, 'true');
}
