import type { Page, Route } from '@playwright/test';

import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { getDeviceRow, openTab, swipeLeft } from '../support/navigation';
import { setConnection } from '../support/phone';

const LONG_NAME = 'Grandmother’s reading tablet in the den!';

async function openDeviceBySearch(page: Page, name: string): Promise<void> {
  await openTab(page, 'Devices');
  await page.getByRole('searchbox').fill(name);
  await getDeviceRow(page, name).first().click();
  await page.getByText('MAC address', { exact: true }).waitFor();
}

test('device list', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openTab(page, 'Devices');
  await page.getByText(/^This phone/).waitFor();
  await capture('devices.all');

  await swipeLeft(page, getDeviceRow(page, 'Bedroom Roku'));
  await page.getByRole('button', { name: 'Profile', exact: true }).waitFor();
  await capture('devices.swiped');

  await page.getByRole('radio', { name: /^Paused/ }).click();
  await capture('devices.paused');

  await page.getByRole('radio', { name: /^Offline/ }).click();
  await setConnection(page, 'offline');
  await capture('devices.phone-offline');

  await page.getByRole('searchbox').fill('toaster');
  await page.getByText('No matches').waitFor();
  await capture('devices.no-matches');
});

test('device list of a new home', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ preset: 'empty' }));
  await openTab(page, 'Devices');
  await page.getByRole('heading', { name: 'No devices yet' }).waitFor();
  await capture('devices.empty');
});

test('device list of 600 devices', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ preset: 'large' }));
  await openTab(page, 'Devices');
  await page.getByText(/^This phone/).waitFor();
  await capture('devices.large');

  await page.getByRole('radio', { name: /^Offline/ }).click();
  await page.getByText('Nothing is offline').waitFor();
  await capture('devices.empty-filter');
});

test('device list before its first load', async ({ page, home, openHome, capture }) => {
  await page.route('**/devices', () => undefined);
  await openHome(home);
  await openTab(page, 'Devices');
  await page.getByRole('searchbox').waitFor();
  await capture('devices.loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('devices.error');
});

test('devices of an offline location', async ({ page, control, home, openHome, capture }) => {
  await takeHomeOffline(control, home);
  await openHome(home);
  await openTab(page, 'Devices');
  await getDeviceRow(page, 'iPad').waitFor();
  await capture('devices.location-offline');

  await openDeviceBySearch(page, 'iPad');
  await capture('device-detail.location-offline');
});

test('detail of a wireless device', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openDeviceBySearch(page, 'MacBook Air');
  await page.getByText(/^Last 24 hours/).waitFor();
  await capture('device-detail.online');

  await page.getByRole('img', { name: /downloaded/ }).tap();
  await capture('device-detail.data-use');

  await setConnection(page, 'offline');
  await page.getByRole('heading', { name: 'MacBook Air' }).scrollIntoViewIfNeeded();
  await capture('device-detail.phone-offline');
});

test('detail of a paused device', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openDeviceBySearch(page, 'PlayStation 5');
  await capture('device-detail.paused');
});

test('a pause that the gateway does not confirm', async ({ page, home, openHome, capture }) => {
  await page.route('**/history', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/pause', resolve));
  await openHome(home);
  await openDeviceBySearch(page, 'iPad');
  await page.getByRole('button', { name: 'Pause internet' }).click();
  const route = await heldRoute;
  await capture('device-detail.saving');

  await route.fulfill({ status: 504, json: { code: 'gateway_timeout', message: '' } });
  await page.getByRole('button', { name: 'Pause for…' }).click({ trial: true });
  await capture('device-detail.save-failed');

  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await capture('device-detail.history-error');
});

test('a long name on a narrow phone', async ({ page, demoHome, openHome, capture }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openHome(demoHome);
  await openDeviceBySearch(page, 'Backyard Camera');
  await page.getByRole('button', { name: 'Rename device' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await capture('device-detail.rename');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('textbox', { name: 'Name' }).waitFor({ state: 'hidden' });
  await capture('device-detail.narrow');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('searchbox').fill('t');
  await getDeviceRow(page, LONG_NAME).waitFor();
  await capture('devices.narrow');
});

test('removal of a device', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openDeviceBySearch(page, 'Galaxy Tab A8');
  await page.getByRole('button', { name: 'Remove device' }).waitFor();
  await capture('device-detail.offline');

  await page.getByRole('button', { name: 'Remove device' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).waitFor();
  await capture('device-detail.remove');
});

test('a private address', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openDeviceBySearch(page, 'Pixel 9');
  await page.getByRole('button', { name: 'Keep separate' }).waitFor();
  await capture('device-detail.merge-offer');

  await page.getByRole('button', { name: /^Private address/ }).click();
  await page.getByRole('button', { name: 'Got it' }).waitFor();
  await capture('device-detail.private-address');
});

test('merges to confirm', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openTab(page, 'Devices');
  await page.getByRole('button', { name: 'Review and merge' }).click();
  await page.getByRole('button', { name: 'Keep separate' }).waitFor();
  await capture('device-merges.default');

  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByRole('button', { name: 'Merge devices' }).waitFor();
  await capture('device-merges.confirm');

  await page.getByRole('button', { name: 'Merge devices' }).click();
  await page.getByText('Nothing to merge').waitFor();
  await capture('device-merges.empty');
});
