import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { setConnection } from '../support/phone';

test('dashboard of a lived-in home', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await page.getByText('Internet is online').waitFor();
  await capture('dashboard.online');

  await page.setViewportSize({ width: 320, height: 640 });
  await capture('dashboard.narrow');
  await page.setViewportSize({ width: 390, height: 844 });

  await setConnection(page, 'offline');
  await page.getByText('Internet was online').waitFor();
  await capture('dashboard.phone-offline');

  await setConnection(page, 'wifiWithoutInternet');
  await page.getByTestId('dashboard').getByText('This Wi-Fi has no internet').waitFor();
  await capture('dashboard.wifi-without-internet');
});

test('dashboard of a distant location', async ({
  page,
  control,
  createApiClient,
  openHome,
  capture,
}) => {
  const home = await control.createHome({ name: 'Grandmother’s cottage by the north shore' });
  await createApiClient(home).put(`/locations/${home.locationId}/time-zone`, {
    timeZone: 'Europe/Oslo',
  });
  await openHome(home);
  await page.getByText(/^Local time/).waitFor();
  await capture('dashboard.other-time-zone');
});

test('dashboard of a home with eight nodes', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ preset: 'large' }));
  await page.getByText('7 extenders').waitFor();
  await capture('dashboard.large');
});

test('dashboard of a new home', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ preset: 'empty' }));
  await page.getByText('0 devices online').waitFor();
  await capture('dashboard.empty');
});

test('dashboard of an offline location', async ({ page, control, home, openHome, capture }) => {
  await openHome(home);
  await takeHomeOffline(control, home);
  await page.getByText('Internet is offline').waitFor();
  await capture('dashboard.location-offline');
});

test('dashboard before its first load', async ({ page, home, openHome, capture }) => {
  const request = page.waitForRequest('**/dashboard');
  await page.route('**/dashboard', () => undefined);
  await openHome(home);
  await request;
  await capture('dashboard.loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('dashboard.error');
});
