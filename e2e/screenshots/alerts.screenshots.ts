import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns';

import type { NodeResponse } from '@/lib/api/generated/models';

import { enableInsecureSetting, openAlert, openNotifications } from '../support/alerts';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { reconnectGateway, takeHomeOffline } from '../support/homes';
import { setConnection } from '../support/phone';

const LONG_NAME = 'Grandma’s extremely old living room TV 4';

test('alerts of a lived-in home', async ({ page, control, demoHome, openHome, capture }) => {
  await enableInsecureSetting(control, demoHome, 'wpa1');
  await openHome(demoHome);
  await page.getByText('Wi-Fi uses old security').waitFor();
  await capture('dashboard.alerts');

  await openNotifications(page);
  await page.getByText('What Trellis watches').waitFor();
  await capture('notifications.open');

  await openAlert(page, /has a weak signal/);
  await page.getByText(/at the last reading/).waitFor();
  await capture('alert.weak-device');
  await pressButton(page, 'Back');

  await openAlert(page, /joined your network|new address/);
  await page.getByRole('button', { name: 'Merge', exact: true }).waitFor();
  await capture('alert.returning-device');
  await pressButton(page, 'Back');

  await openAlert(page, 'Wi-Fi uses old security');
  await capture('alert.fix');
  await page.getByRole('button', { name: 'Secure my Wi-Fi' }).click();
  await page.getByText('Devices will reconnect').waitFor();
  await capture('alert.fix-warning');
  await page.getByRole('button', { name: 'Secure now' }).click();
  await page.getByText('There’s nothing more to do.').waitFor();
  await capture('alert.resolved');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Resolved' }).click();
  await page.getByText('Your gateway is offline').waitFor();
  await capture('notifications.resolved');
});

test('slow internet', async ({ page, demoHome, createApiClient, openHome, capture }) => {
  await createApiClient(demoHome).patch(`/locations/${demoHome.locationId}/speed-tests/settings`, {
    planSpeedMbps: 250,
  });
  await openHome(demoHome);
  await openNotifications(page);
  await openAlert(page, 'Your internet is slow');
  await page.getByText(/Download speed in your last/).waitFor();
  await capture('alert.slow-internet');
});

test('a new device with a long name', async ({ page, control, home, openHome, capture }) => {
  await control.advanceClock({ hours: 25 });
  await page.clock.setSystemTime(addHours(Date.now(), 25));
  await control.post(`/gateways/${home.gateway.mac}/clients`, {
    mac: '24:0A:C4:00:4F:2A',
    hostName: LONG_NAME,
  });
  await openHome(home);
  await openNotifications(page);
  await openAlert(page, /joined your network/);
  await page.getByRole('button', { name: 'Not mine' }).waitFor();
  await capture('alert.new-device');

  await page.setViewportSize({ width: 320, height: 568 });
  await capture('alert.narrow');
  await pressButton(page, 'Back');
  await capture('notifications.narrow');
});

test('an offline gateway', async ({ page, control, home, openHome, capture }) => {
  await openHome(home);
  await takeHomeOffline(control, home);
  await control.advanceClock({ minutes: 2 });
  await openNotifications(page);
  await page.getByTestId('notifications').getByText('Your gateway is offline').waitFor();
  await capture('notifications.location-offline');
  await openAlert(page, 'Your gateway is offline');
  await capture('alert.gateway-offline');
});

test('a gateway that keeps disconnecting', async ({ page, control, home, openHome, capture }) => {
  for (const minutes of [1, 0, 2, 0, 0, 1, 1]) {
    await control.advanceClock({ minutes });
    await reconnectGateway(control, home);
  }
  await openHome(home);
  await openNotifications(page);
  await openAlert(page, 'Your internet keeps dropping');
  await page.getByText('The connection dropped 7 times.').waitFor();
  await capture('alert.repeated-drops');
});

test('extender alerts', async ({ page, control, demoHome, createApiClient, openHome, capture }) => {
  const api = createApiClient(demoHome);
  const nodesPath = `/locations/${demoHome.locationId}/nodes`;
  const extender = (await api.get<NodeResponse[]>(nodesPath)).at(-1)!;
  const extenderPath = `/gateways/${demoHome.gateway.mac}/extenders/${extender.mac}`;
  await control.patch(extenderPath, { signalDbm: -79 });
  // A connection has the gateway read at once, instead of at its next poll.
  await reconnectGateway(control, demoHome);
  await openHome(demoHome);
  await openNotifications(page);
  await control.advanceClock({ minutes: 11 });
  await openAlert(page, /has a weak link/);
  await page.getByText(/at the last reading/).waitFor();
  await capture('alert.weak-link');
  await pressButton(page, 'Back');

  await control.patch(extenderPath, { isPowered: false });
  await expect
    .poll(async () => (await api.get<NodeResponse[]>(nodesPath)).at(-1))
    .toMatchObject({ online: false });
  await control.advanceClock({ minutes: 2 });
  await openAlert(page, `${extender.name} is offline`);
  await capture('alert.extender-offline');
});

test('a fix that fails', async ({ page, control, home, openHome, capture }) => {
  await enableInsecureSetting(control, home, 'upnp_port');
  await control.post(`/gateways/${home.gateway.mac}/faults`, { kind: 'refuse', writesOnly: true });
  await openHome(home);
  await openNotifications(page);
  await openAlert(page, /reached from outside/);
  const response = page.waitForResponse('**/fix');
  await page.getByRole('button', { name: 'Close ports' }).click();
  await response;
  await expect(page.getByRole('button', { name: 'Close ports' })).toBeEnabled();
  await capture('alert.fix-error');

  await setConnection(page, 'offline');
  await capture('alert.phone-offline');
  await pressButton(page, 'Back');
  await capture('notifications.phone-offline');

  await setConnection(page, 'wifi');
  await openAlert(page, /reached from outside/);
  await pressButton(page, 'Mark resolved');
  await page.getByText('Marked resolved').waitFor();
  await capture('alert.marked-resolved');
});

test('a basic gateway without alerts', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ capabilitySet: 'gateway_only' }));
  await openNotifications(page);
  await page.getByText(/Your gateway can’t do/).waitFor();
  await capture('notifications.empty');
  await page.getByRole('tab', { name: 'Resolved' }).click();
  await page.getByText('Nothing resolved yet').waitFor();
  await capture('notifications.resolved-empty');
  await page.getByRole('tab', { name: 'Open' }).click();

  await page.evaluate(() => (trellisFakes.pushService.isPermissionGranted = false));
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await page.getByText('Allow in phone settings').waitFor();
  await capture('notifications.push-refused');

  await page.getByRole('button', { name: /What Trellis watches/ }).click();
  await page.getByText('Repeated drops').waitFor();
  await capture('alert-coverage.limited');
  await pressButton(page, 'Check security now');
  await page.getByText('No problems in your security settings').waitFor();
  await capture('alert-coverage.checked');
});

test('the link of an alert that no longer exists', async ({ page, home, openApp, capture }) => {
  const alertId = randomUUID();
  const pattern = `**/alerts/${alertId}`;
  await page.route(pattern, () => undefined);
  await openApp(home, { path: `/alert/${home.locationId}/${alertId}` });
  await page.getByTestId('alert-detail').waitFor();
  await capture('alert.loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('alert.error');

  await page.route(pattern, (route) => route.continue());
  await pressButton(page, 'Retry');
  await page.getByText('This alert is no longer available').waitFor();
  await capture('alert.missing');
});

test('notifications before their first load', async ({ page, home, openHome, capture }) => {
  await page.route('**/alerts?*', () => undefined);
  await openHome(home);
  await openNotifications(page);
  await capture('notifications.loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('notifications.error');
});
