import { findDevice } from '../support/control-api';
import { expect, test } from '../support/fixtures';
import { getDeviceRow, openDevice, openTab } from '../support/navigation';

test('a second phone sees a pause without refreshing', async ({
  page,
  secondPage,
  control,
  home,
  openHome,
}) => {
  const secondSession = await control.createAccount(home.email);
  await Promise.all([
    openHome(home),
    openHome({ ...home, ...secondSession }, { page: secondPage }),
  ]);
  await openTab(secondPage, 'Devices');
  await expect(getDeviceRow(secondPage, 'iPad')).not.toHaveAccessibleName(/Paused/);

  await openDevice(page, 'iPad');
  await page.getByRole('button', { name: 'Pause internet' }).click();

  await expect(getDeviceRow(secondPage, 'iPad')).toHaveAccessibleName(/Paused/);
});

test('resuming gives the device its internet back', async ({
  page,
  control,
  home,
  createApiClient,
  openHome,
}) => {
  const device = findDevice(home, 'iPad');
  await createApiClient(home).post(`/locations/${home.locationId}/devices/${device.id}/pause`);
  await openHome(home);
  await openDevice(page, 'iPad');

  await page.getByRole('button', { name: 'Resume internet' }).click();

  await expect(page.getByRole('button', { name: 'Pause internet' })).toBeVisible();
  expect(await control.hasInternetAccess(home.gateway, device.mac)).toBe(true);
});

test('a pause that the gateway refuses is reported and changes nothing', async ({
  page,
  control,
  home,
  openHome,
}) => {
  await openHome(home);
  await openDevice(page, 'iPad');
  await control.post(`/gateways/${home.gateway.mac}/faults`, { kind: 'refuse', writesOnly: true });

  await page.getByRole('button', { name: 'Pause internet' }).click();

  await expect(page.getByText('Your gateway didn’t accept that')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause internet' })).toBeEnabled();
  expect(await control.hasInternetAccess(home.gateway, findDevice(home, 'iPad').mac)).toBe(true);
});
