import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pollPushMessages } from '@/lib/push/background-poll';
import { loadSession } from '@/lib/storage/session-storage';
import { buildAlert, buildPushMessage } from '@dev/api/alerts';
import { createId } from '@dev/api/ids';
import { buildLocation } from '@dev/api/locations';
import { FakePushService } from '@dev/services/fake-push-service';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const findSwitch = () => screen.findByRole('switch', { name: 'Push notifications' });

async function togglePush(): Promise<void> {
  const control = await findSwitch();
  await waitFor(() => expect(control).toBeEnabled());
  fireEvent.press(control);
}

async function renderWithPush() {
  const { api, locationId } = createHome();
  const app = await renderApp({ api, locationId });
  app.navigate('Settings');
  await togglePush();
  await waitFor(() => expect(api.getRequests('GET /push/messages')).not.toHaveLength(0));
  const message = buildPushMessage(buildAlert(locationId));
  return { ...app, locationId, message, transport: api };
}

test('the switch registers the phone with the server', async () => {
  const { api, pushService } = await renderWithPush();

  expect(await findSwitch()).toBeChecked();
  expect([api.state.isPushRegistered, pushService.isRegistered]).toEqual([true, true]);
});

test('turning the switch off ends the registration', async () => {
  const { api, pushService } = await renderWithPush();

  await togglePush();

  await waitFor(() => expect(api.state.isPushRegistered).toBe(false));
  expect(pushService.isRegistered).toBe(false);
});

test('a refused permission leaves push off and the list working', async () => {
  const { api, locationId } = createHome();
  api.state.alerts = [buildAlert(locationId)];
  const { navigate, pushService } = await renderApp({ api, locationId });
  pushService.isPermissionGranted = false;
  navigate('Notifications');

  await togglePush();

  expect(await screen.findByText('Allow in phone settings')).toBeOnTheScreen();
  expect(await findSwitch()).not.toBeChecked();
  expect(api.state.isPushRegistered).toBe(false);
  expect(screen.getByText('Garage has a weak link')).toBeOnTheScreen();
});

test('push stays off when the server cannot store the registration', async () => {
  const { api, locationId } = createHome();
  api.refuse('PUT /push/registration', 500, { code: 'internal_error' });
  const { navigate, pushService } = await renderApp({ api, locationId });
  navigate('Settings');

  await togglePush();

  await waitFor(() => expect(api.getRequests('PUT /push/registration')).toHaveLength(1));
  await waitFor(() => expect(pushService.isRegistered).toBe(false));
});

test('a live event shows a notification that the background poll does not repeat', async () => {
  const app = await renderWithPush();
  app.api.state.pushMessages = [app.message];

  act(() => app.api.emitChange(app.locationId, ['alerts']));
  await waitFor(() => expect(app.pushService.messages).toHaveLength(1));
  await act(() => pollPushMessages(app));

  expect(app.pushService.messages).toEqual([app.message]);
});

test('the background poll shows an alert that opened while the app was closed', async () => {
  const app = await renderWithPush();
  screen.unmount();
  app.api.state.pushMessages = [app.message];

  await pollPushMessages(app);

  expect(app.pushService.messages).toEqual([app.message]);
});

test('a 401 in the background poll ends the session and the registration', async () => {
  const app = await renderWithPush();
  screen.unmount();
  app.api.refuse('GET /push/messages', 401, { code: 'unauthorized' });

  await pollPushMessages(app);

  expect(app.pushService.isRegistered).toBe(false);
  expect(await loadSession(app.keystore)).toBeNull();
});

test('a 401 in the app ends the registration', async () => {
  const { api, locationId, pushService } = await renderWithPush();
  api.refuse('GET /push/messages', 401, { code: 'unauthorized' });

  act(() => api.emitChange(locationId, ['alerts']));

  await waitFor(() => expect(pushService.isRegistered).toBe(false));
});

test('signing out ends the registration', async () => {
  const { pushService } = await renderWithPush();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(() => expect(pushService.isRegistered).toBe(false));
});

test('a scripted alert updates the unread count', async () => {
  const { api, locationId } = createHome();
  const { pushService } = await renderApp({ api, locationId });
  await screen.findByText('Internet is online');
  const alert = buildAlert(locationId);
  api.state.alerts = [alert];

  act(() => pushService.emitAlert({ locationId, alertId: alert.id }));

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('a tap opens the alert of another location', async () => {
  const { api, locationId } = createHome();
  const cabin = buildLocation({ id: createId(), name: 'Lake Cabin' });
  const alert = buildAlert(cabin.id);
  api.state.locations.push(cabin);
  api.state.alerts = [alert];
  const { pushService } = await renderApp({ api, locationId });
  await screen.findByText('Internet is online');

  act(() => pushService.tapNotification({ locationId: cabin.id, alertId: alert.id }));

  expect(await screen.findByText(alert.summary)).toBeOnTheScreen();
  expect(screen.getByText(/^Lake Cabin ·/)).toBeOnTheScreen();
});

test('the tap that starts the app opens its alert', async () => {
  const { api, locationId } = createHome();
  const alert = buildAlert(locationId);
  api.state.alerts = [alert];
  const pushService = new FakePushService();
  pushService.tapNotification({ locationId, alertId: alert.id });

  await renderApp({ api, pushService });

  expect(await screen.findByText(alert.summary)).toBeOnTheScreen();
});

test('a tap for a lost location says so', async () => {
  const { api, locationId } = createHome();
  const { pushService } = await renderApp({ api, locationId });
  await screen.findByText('Internet is online');

  act(() => pushService.tapNotification({ locationId: createId(), alertId: createId() }));

  expect(await screen.findByText(/isn’t in your list/)).toBeOnTheScreen();
});
