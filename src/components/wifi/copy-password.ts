import { setStringAsync } from 'expo-clipboard';

import { notify } from '@/lib/notify';

export async function copyPassword(password: string): Promise<void> {
  if (await setStringAsync(password)) notify.success('Password copied');
  else notify.error('Couldn’t copy the password. Try again.');
}
