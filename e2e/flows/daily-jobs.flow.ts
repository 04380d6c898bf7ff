import type { Locator, Page } from '@playwright/test';

import { getButton } from '../support/buttons';
import { findDevice } from '../support/control-api';
import { expect, test } from '../support/fixtures';
import { BEDTIME, createProfile, TUESDAY_NIGHT } from '../support/profiles';

const MAX_TAP_COUNT = 3;

/** Restarts the app, taps `targets` in order without scrolling, and returns the number of taps. */
async function tapFromColdStart(page: Page, targets: Locator[]): Promise<number> {
  await page.reload();
  for (const target of targets) {
    await expect(target).toBeInViewport();
    await target.tap();
  }
  return targets.length;
}

test('pausing a child’s devices takes at most 3 taps', async ({
  page,
  control,
  home,
  openHome,
  createApiClient,
}) => {
  await createProfile(createApiClient(home), home);
  await openHome(home);

  const tapCount = await tapFromColdStart(page, [
    page.getByRole('tab', { name: 'Profiles' }),
    getButton(page, 'Pause now, Kids'),
  ]);

  await expect
    .poll(() => control.hasInternetAccess(home.gateway, findDevice(home, 'iPad').mac))
    .toBe(false);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('giving extra time takes at most 3 taps', async ({
  page,
  control,
  home,
  openHome,
  createApiClient,
}) => {
  await control.setClock(TUESDAY_NIGHT);
  await createProfile(createApiClient(home), home, { schedules: [BEDTIME] });
  await openHome(home);

  const tapCount = await tapFromColdStart(page, [
    page.getByRole('tab', { name: 'Profiles' }),
    getButton(page, 'Allow 30 min, Kids'),
  ]);

  await expect(page.getByRole('button', { name: /^Kids, Allowed until/ })).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('sharing the Wi-Fi takes at most 3 taps', async ({ page, home, openHome }) => {
  await openHome(home);

  const tapCount = await tapFromColdStart(page, [getButton(page, 'Share Wi-Fi')]);

  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('starting a speed test takes at most 3 taps', async ({ page, home, openHome }) => {
  await openHome(home);

  const tapCount = await tapFromColdStart(page, [
    getButton(page, 'Test speed'),
    getButton(page, 'Start test'),
  ]);

  await expect(getButton(page, 'Testing…')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
