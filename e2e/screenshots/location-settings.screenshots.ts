import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { addAdmin } from '../support/invites';
import { openMoreRow, openTab } from '../support/navigation';
import { setConnection } from '../support/phone';

test('location settings', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openTab(page, 'More');
  await capture('more.default');
  await openMoreRow(page, 'Location settings');
  await page.getByText('Allow it').waitFor();
  await capture('location-settings.default');

  await pressButton(page, /^Home layout/);
  await page.getByText(/This is an estimate/).waitFor();
  await capture('home-layout.default');
  await pressButton(page, 'Back');

  await pressButton(page, /^Time zone/);
  await page.getByText('Abidjan').waitFor();
  await capture('time-zone.default');
  await page.getByRole('searchbox').fill('central united states');
  await capture('time-zone.search');
  await page.getByRole('searchbox').fill('Springfield');
  await capture('time-zone.no-matches');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: /^Add it to/ }).click();
  await capture('location-settings.profile');
  await pressButton(page, 'Close');
  await pressButton(page, /^Delete location/);
  await capture('location-settings.delete');
});

test('settings of an offline location with a long name', async ({
  page,
  control,
  openHome,
  capture,
}) => {
  const home = await control.createHome({ name: 'Grandma and Grandpa’s house by the river' });
  await takeHomeOffline(control, home);
  await page.setViewportSize({ width: 320, height: 568 });
  await openHome(home);
  await openTab(page, 'More');
  await capture('more.location-offline-narrow');
  await openMoreRow(page, 'Location settings');
  await page.getByText('Allow it').waitFor();
  await capture('location-settings.location-offline-narrow');
});

test('location settings while loading and after a failure', async ({
  page,
  home,
  openHome,
  capture,
}) => {
  await page.route('**/new-device-policy', () => undefined);
  await page.route('**/time-zones', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await openHome(home);
  await openMoreRow(page, 'Location settings');
  await capture('location-settings.loading');
  await pressButton(page, /^Time zone/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('time-zone.error');
});

test('location settings of an admin', async ({ page, home, control, openHome, capture }) => {
  await openHome({ ...home, ...(await addAdmin(control, home)) });
  await openMoreRow(page, 'Location settings');
  await page.getByText('Allow it').waitFor();
  await page.getByText('Only the owner can delete').scrollIntoViewIfNeeded();
  await capture('location-settings.admin');

  await pressButton(page, /^Name/);
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await pressButton(page, 'Save');
  await page.getByText('Enter a name.').waitFor();
  await capture('location-settings.invalid-name');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await setConnection(page, 'offline');
  await page.getByRole('alert').filter({ hasText: 'You’re offline.' }).scrollIntoViewIfNeeded();
  await capture('location-settings.phone-offline');
});
