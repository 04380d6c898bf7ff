import { findDevice } from '../support/control-api';
import { clickButton, openMoreRow, scanLabel } from '../support/equipment';
import { expect, test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';

test('adds an extender and follows its link on the meter', async ({
  page,
  control,
  home,
  openHome,
}) => {
  const extender = await control.createEquipment({ role: 'extender' });
  const meter = page.getByTestId('extender-placement');
  await openHome(home);

  await clickButton(page, 'Add extender');
  await scanLabel(page, extender);
  await clickButton(page, 'Confirm');
  await expect(meter.getByText('Excellent link')).toBeVisible();
  await control.patch(`/gateways/${home.gateway.mac}/extenders/${extender.mac}`, {
    signalDbm: -80,
  });
  await expect(meter.getByText('Weak link')).toBeVisible();
  await clickButton(page, 'Done');

  await expect(page.getByTestId('dashboard')).toBeVisible();
  await expect(page.getByText('Add your extender')).toBeHidden();
});

test('replaces a dead gateway and keeps a pause', async ({
  page,
  control,
  home,
  openHome,
  createApiClient,
}) => {
  const device = findDevice(home, 'iPad');
  await createApiClient(home).post(`/locations/${home.locationId}/devices/${device.id}/pause`, {});
  const newGateway = await control.createEquipment();
  await takeHomeOffline(control, home);
  await openHome(home);

  await openMoreRow(page, 'Equipment');
  await clickButton(page, /^Gateway, Offline/);
  await clickButton(page, /^Replace gateway/);
  await clickButton(page, 'Scan the new gateway');
  await scanLabel(page, newGateway);
  await clickButton(page, 'Confirm');
  await clickButton(page, 'Switch gateway');
  await clickButton(page, 'The cable is connected');
  await clickButton(page, 'Done');

  await expect(page.getByText(newGateway.serial)).toBeVisible();
  expect(await control.hasInternetAccess(newGateway, device.mac)).toBe(false);
});

test('closes a deleted location on a second phone', async ({
  page,
  secondPage,
  home,
  openHome,
}) => {
  await openHome(home);
  await openHome(home, { page: secondPage });

  await openMoreRow(page, 'Location settings');
  await clickButton(page, /^Delete location/);
  await clickButton(page, 'Delete for everyone');

  await expect(page.getByText('No network yet')).toBeVisible();
  await expect(secondPage.getByText('No network yet')).toBeVisible();
});
