import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { buildAlert, buildPushMessage } from '@dev/api/alerts';
import { createId } from '@dev/api/ids';

import { devicePushService, initializeDevicePush } from './device-push-service';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function setPermission(granted: boolean): void {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted } as never);
}

beforeEach(() => jest.clearAllMocks());

test('registers the task that it defined', async () => {
  setPermission(true);
  initializeDevicePush(jest.fn());

  await devicePushService.register();

  const [taskName] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('starts no task after a refused permission', async () => {
  setPermission(false);

  expect(await devicePushService.register()).toBe(false);
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('reports a failed poll to the system', async () => {
  initializeDevicePush(() => Promise.reject(new Error('offline')));

  const [, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;

  expect(await runTask({} as never)).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('reports and clears the tap on its notification that started the app', async () => {
  const message = buildPushMessage(buildAlert(createId()));
  await devicePushService.showMessage(message);
  const [request] = notifications.scheduleNotificationAsync.mock.lastCall!;
  notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } } as never);
  const handler = jest.fn();

  devicePushService.onMessage(handler);

  const { locationId, alertId } = message;
  expect(handler).toHaveBeenCalledWith({ type: 'opened', locationId, alertId });
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
