import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';

async function openDevicesTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Devices' }).click();
}

async function openDevice(page: Page, name: string): Promise<void> {
  await openDevicesTab(page);
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
  await page.getByText('MAC address').waitFor();
}

test('device list', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openDevicesTab(page);
  await page.getByText('Backyard Camera').waitFor();
  await capture('devices.all');

  await page.getByRole('radio', { name: /^Paused/ }).click();
  await capture('devices.paused');

  await page.getByRole('radio', { name: /^Offline/ }).click();
  await page.evaluate(() => trellisFakes.networkStatus.setConnection('offline'));
  await capture('devices.phone-offline');

  await page.getByRole('searchbox').fill('toaster');
  await page.getByText('No matches').waitFor();
  await capture('devices.no-matches');
});

test('device list of a new home', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ preset: 'empty' }));
  await openDevicesTab(page);
  await page.getByRole('heading', { name: 'No devices yet' }).waitFor();
  await capture('devices.empty');
});

test('device list before its first load', async ({ page, home, openHome, capture }) => {
  await page.route('**/devices', () => undefined);
  await openHome(home);
  await openDevicesTab(page);
  await page.getByRole('searchbox').waitFor();
  await capture('devices.loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor({ timeout: 60_000 });
  await capture('devices.error');
});

test('detail of a wireless device', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openDevice(page, 'Kitchen iPad');
  await capture('device-detail.online');

  await page.evaluate(() => trellisFakes.networkStatus.setConnection('offline'));
  await capture('device-detail.phone-offline');
});

test('detail of a paused device', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openDevice(page, 'PlayStation 5');
  await capture('device-detail.paused');
});
