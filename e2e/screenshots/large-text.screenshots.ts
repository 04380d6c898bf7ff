import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { openDevice, openTab } from '../support/navigation';
import { openProfile } from '../support/profiles';
import { openSpeedTest } from '../support/speed-tests';

// The worst case: 200% text on the narrowest phone. The window is tall to show what would scroll.
const LARGE_TEXT = { fontScale: 2 };
const SMALL_PHONE = { width: 320, height: 568 };
test.use({ viewport: { width: 320, height: 1400 } });

async function pressRow(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
}

test('tabs with large text', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome, LARGE_TEXT);
  await page.getByText('Internet is online').waitFor();
  await capture('large-text.dashboard');
  for (const [tab, name] of [
    ['Devices', 'devices'],
    ['Profiles', 'profiles'],
    ['My Wi-Fi', 'wifi'],
    ['More', 'more'],
  ] as const) {
    await openTab(page, tab);
    await capture(`large-text.${name}`);
  }
});

test('Home’s screens with large text', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome, LARGE_TEXT);
  await pressRow(page, /Network map/);
  await capture('large-text.topology');
  await pressButton(page, 'Back');
  await openSpeedTest(page);
  await capture('large-text.speed-test');
  await pressButton(page, 'Back');
  await pressRow(page, /Moved to a quieter channel/);
  await capture('large-text.tuning');
  await pressButton(page, 'Back');
  await pressRow(page, /^Notifications/);
  await capture('large-text.notifications');
  await pressRow(page, /weak signal/);
  await capture('large-text.alert');
});

test('details with large text', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome, LARGE_TEXT);
  await openDevice(page, 'iPhone');
  await page.getByText('MAC address').waitFor();
  await capture('large-text.device-detail');
  await pressButton(page, 'Back');
  await openProfile(page, 'Kids');
  await capture('large-text.profile');
  await pressRow(page, /^Bedtime/);
  await capture('large-text.schedule-editor');
});

test('More’s screens with large text', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome, LARGE_TEXT);
  await openTab(page, 'More');
  for (const title of ['Equipment', 'Admins', 'Location settings', 'Outages', 'Settings']) {
    await pressRow(page, new RegExp(`^${title}`));
    await capture(`large-text.${title.toLowerCase().replace(' ', '-')}`);
    await pressButton(page, 'Back');
  }
  await pressRow(page, /^Location settings/);
  await pressRow(page, /^Home layout/);
  await capture('large-text.home-layout');
});

test('sheets with large text on a small phone', async ({ page, home, openHome, capture }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openHome(home, LARGE_TEXT);
  await pressButton(page, 'Share Wi-Fi');
  await capture('large-text.share-wifi');
  await pressButton(page, 'Close');
  await openTab(page, 'More');
  await pressRow(page, /^Location settings/);
  await pressRow(page, /^Delete location/);
  await capture('large-text.confirmation');
});

test('Locations and setup with large text', async ({ page, home, openApp, capture }) => {
  await openApp(home, LARGE_TEXT);
  await page.getByRole('button', { name: home.name }).waitFor();
  await capture('large-text.locations');
  await pressButton(page, 'Add location');
  await capture('large-text.setup');
});

test('sign-in with large text', async ({ page, openApp, capture }) => {
  await openApp(undefined, LARGE_TEXT);
  await page.getByLabel('E-mail').fill('homeowner@example.com');
  await capture('large-text.sign-in');
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('048');
  await capture('large-text.sign-in-code');
});
