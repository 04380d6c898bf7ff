import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AlertDetail } from '@/lib/api/generated/models';
import { navigationRef } from '@/navigation/navigation-ref';
import { buildAlert } from '@dev/api/alerts';
import { createId } from '@dev/api/ids';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const FIX_ROUTE = 'POST /locations/:locationId/alerts/:alertId/fix';
const RESOLVED = { status: 'resolved', resolvedAt: '2027-01-10T10:00:00Z' } as const;

async function openAlert(fields: Partial<AlertDetail> = {}, home = createHome()) {
  const alert = buildAlert(home.locationId, fields);
  home.api.state.alerts = [alert];
  const app = await renderApp({ api: home.api, locationId: home.locationId });
  app.navigate('AlertDetail', { alertId: alert.id });
  await screen.findByText(alert.summary);
  return { ...app, alert };
}

test('shows the severity and the numbered steps', async () => {
  await openAlert();

  expect(screen.getByText('Warning · Performance')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1. Unplug Garage.')).toBeOnTheScreen();
});

test('summarizes the evidence in words before dBm', async () => {
  const points = [
    { at: '2027-01-10T10:00:00Z', value: -60 },
    { at: '2027-01-10T10:15:00Z', value: -79 },
  ];
  await openAlert({ evidence: { kind: 'signal_dbm', threshold: -72, points } });

  expect(await screen.findByText(/^Weak signal at the last reading: −79.dBm/)).toBeOnTheScreen();
});

test('opening an alert marks it read', async () => {
  const { alert } = await openAlert();

  await waitFor(() => expect(alert.isRead).toBe(true));
});

test('Mark resolved shows the alert as resolved', async () => {
  await openAlert();

  await pressButton('Mark resolved');

  expect(await screen.findByText('Marked resolved')).toBeOnTheScreen();
});

test.each([
  ['placement', 'Find the best spot', 'ExtenderPlacement'],
  ['node', 'Open gateway', 'NodeDetail'],
  ['device', 'Open devices', 'Devices'],
  ['speed_test', 'Open speed test', 'SpeedTest'],
  ['tuning', 'Open automatic tuning', 'Tuning'],
  ['wifi', 'Open My Wi-Fi', 'Wifi'],
] as const)('the %s link opens its screen', async (linkedScreen, label, routeName) => {
  const home = createHome();
  await openAlert({ screen: linkedScreen, nodeId: home.gateway.id }, home);

  await pressButton(label);

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(routeName));
});

test('one tap applies a fix', async () => {
  await openAlert({ rule: 'wps_pin' });

  await pressButton('Turn off PIN pairing');

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
});

test('a cleared alert shows neither steps nor a fix', async () => {
  await openAlert({ rule: 'wps_pin', ...RESOLVED, resolution: 'cleared' });

  expect(screen.queryByLabelText(/^Step 1/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Turn off PIN pairing' })).toBeNull();
});

test('an alert that was marked resolved still offers its fix', async () => {
  await openAlert({ rule: 'wps_pin', ...RESOLVED, resolution: 'marked' });

  expect(screen.getByRole('button', { name: 'Turn off PIN pairing' })).toBeOnTheScreen();
});

test('the encryption fix first warns that devices disconnect', async () => {
  const { api } = await openAlert({ rule: 'weak_encryption' });

  await pressButton('Secure my Wi-Fi');
  await screen.findByText('Devices will reconnect');
  expect(api.getRequests(FIX_ROUTE)).toHaveLength(0);
  await pressButton('Secure now');

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
});

test('a refused fix shows an error and can be tried again', async () => {
  const { api } = await openAlert({ rule: 'upnp_port' });
  api.refuse(FIX_ROUTE, 502, { code: 'gateway_refused' });

  await pressButton('Close ports');

  expect(await screen.findByText(/gateway/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Close ports' })).toBeEnabled();
});

test('"Not mine" still offers a password change after the pause has resolved the alert', async () => {
  const home = createHome();
  const device = home.addDevice({ isNew: true });
  const { api, alert } = await openAlert({ rule: 'new_device', deviceId: device.id }, home);

  fireEvent.press(await screen.findByRole('button', { name: 'Not mine' }));
  await screen.findByText('Change your Wi-Fi password?');
  Object.assign(alert, { status: 'resolved', resolvedAt: alert.createdAt });
  act(() => api.emitChange(home.locationId, ['alerts']));
  await screen.findByText('Suggested steps', { includeHiddenElements: true });

  expect(screen.getByText('Change your Wi-Fi password?')).toBeOnTheScreen();
});

test('an address change offers the merge', async () => {
  const home = createHome();
  const deviceId = home.addDevice().id;
  const previousDeviceId = home.addDevice({ name: 'Teen’s phone', online: false }).id;
  home.api.state.mergeSuggestions = [{ deviceId, previousDeviceId }];
  await openAlert({ rule: 'address_change', deviceId }, home);

  expect(await screen.findByText('Is this Teen’s phone?')).toBeOnTheScreen();
});

test('offline, a listed alert is readable and its actions are disabled', async () => {
  const { api, locationId } = createHome();
  api.state.alerts = [buildAlert(locationId)];
  const { networkStatus } = await renderApp({ api, locationId });
  const row = await screen.findByRole('button', { name: /^Garage has a weak link/ });

  act(() => networkStatus.setConnection('offline'));
  fireEvent.press(row);

  expect(await screen.findByLabelText('Step 1. Unplug Garage.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark resolved' })).toBeDisabled();
});

test('explains an alert that no longer exists', async () => {
  const { api, locationId } = createHome();
  const { navigate } = await renderApp({ api, locationId });

  navigate('AlertDetail', { alertId: createId() });

  expect(await screen.findByText('This alert is no longer available')).toBeOnTheScreen();
});
