import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Returns every key and value in AsyncStorage. */
export async function readStoredText(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

export async function waitUntilStored(text: string): Promise<void> {
  await waitFor(async () => expect(await readStoredText()).toContain(text));
}
