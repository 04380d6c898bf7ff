import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { z } from 'zod';

import type { PushEvent, PushService } from './push-service';

const CHANNEL_ID = 'alerts';
const POLL_TASK_NAME = 'poll-alerts';
// The shortest interval that the systems accept. They often wait much longer.
const POLL_INTERVAL_MINUTES = 15;

const referenceSchema = z.object({ locationId: z.uuid(), alertId: z.uuid() });

/**
 * Call this while the entry module loads: the system runs a background task without rendering
 * the app, and unregisters one that it finds undefined.
 */
export function initializeDevicePush(pollMessages: () => Promise<void>): void {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  TaskManager.defineTask(POLL_TASK_NAME, () =>
    pollMessages().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const devicePushService: PushService = {
  async register() {
    // Android 13 shows its permission prompt only once a channel exists. iOS ignores the call.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Network alerts',
      description: 'Performance and security problems in your home network',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (granted) {
      await BackgroundTask.registerTaskAsync(POLL_TASK_NAME, {
        minimumInterval: POLL_INTERVAL_MINUTES,
      });
    }
    return granted;
  },

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await BackgroundTask.unregisterTaskAsync(POLL_TASK_NAME);
  },

  onMessage(handler) {
    function emitEvent(type: PushEvent['type'], { request }: Notifications.Notification): void {
      const { data: reference } = referenceSchema.safeParse(request.content.data);
      if (reference) handler({ type, ...reference });
    }
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next subscriber would take this tap for the one that started the app.
      Notifications.clearLastNotificationResponse();
      emitEvent('opened', response.notification);
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((item) => emitEvent('received', item)),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async showMessage({ alertId, locationId, locationName, title, summary }) {
    await Notifications.scheduleNotificationAsync({
      identifier: alertId,
      content: {
        title,
        subtitle: locationName,
        body: summary,
        sound: true,
        data: { locationId, alertId },
      },
      // A trigger with only a channel fires at once on both systems.
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
