import AsyncStorage from '@react-native-async-storage/async-storage';

import { PUSH_ENABLED_KEY, SHOWN_MESSAGES_KEY } from '@/lib/storage/storage-keys';
import type { PushService } from '@/services/push-service';

import type { PushMessage } from '../api/generated/models';

// Well above the length of the server's list, into which an older message can return.
const MAX_REMEMBERED_COUNT = 200;

let lastDelivery: Promise<unknown> = Promise.resolve();

export async function loadIsPushEnabled(): Promise<boolean> {
  return (await AsyncStorage.getItem(PUSH_ENABLED_KEY)) === 'true';
}

export function saveIsPushEnabled(isEnabled: boolean): Promise<void> {
  return AsyncStorage.setItem(PUSH_ENABLED_KEY, String(isEnabled));
}

/** Shows each message once, whether a live event or the background poll finds it first. */
export function deliverMessages(
  pushService: PushService,
  messages: readonly PushMessage[],
): Promise<void> {
  const delivery = lastDelivery.then(() => showNewMessages(pushService, messages));
  lastDelivery = Promise.allSettled([delivery]);
  return delivery;
}

async function showNewMessages(
  pushService: PushService,
  messages: readonly PushMessage[],
): Promise<void> {
  const shownKeys: string[] = JSON.parse((await AsyncStorage.getItem(SHOWN_MESSAGES_KEY)) ?? '[]');
  // Oldest first, so that the newest notification ends up on top.
  for (const message of [...messages].reverse()) {
    // An alert that reopens keeps its id and gets a new time.
    const key = `${message.alertId} ${message.createdAt}`;
    // The user may have signed out since the messages were requested.
    if (!shownKeys.includes(key) && (await loadIsPushEnabled())) {
      await pushService.showMessage(message);
      shownKeys.push(key);
      await AsyncStorage.setItem(
        SHOWN_MESSAGES_KEY,
        JSON.stringify(shownKeys.slice(-MAX_REMEMBERED_COUNT)),
      );
    }
  }
}
