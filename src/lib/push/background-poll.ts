import { clearAccountData, loadSession } from '@/lib/storage/session-storage';
import type { Services } from '@/services/services';

import { deliverMessages, loadIsPushEnabled } from './delivery';
import { getListPushMessagesUrl } from '../api/generated/endpoints/push';
import { fetchWithTimeout } from '../api/send-request';

/** Shows the alerts that opened while the app was closed. It runs without the app's providers. */
export async function pollPushMessages({
  keystore,
  pushService,
  transport,
}: Pick<Services, 'keystore' | 'pushService' | 'transport'>): Promise<void> {
  const session = await loadSession(keystore);
  if (!session || !(await loadIsPushEnabled())) {
    return pushService.unregister();
  }
  const { response, text } = await fetchWithTimeout(transport, getListPushMessagesUrl(), {
    method: 'GET',
    headers: { Authorization: `Bearer ${session.token}` },
  });
  if (response.ok) {
    return deliverMessages(pushService, JSON.parse(text));
  }
  if (response.status !== 401) {
    throw new Error(`The request for push messages failed with HTTP ${response.status}`);
  }
  await clearAccountData(keystore);
  await pushService.unregister();
}
