import { pressButton } from '../support/buttons';
import { findDevice } from '../support/control-api';
import { expect, test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { openMoreRow } from '../support/navigation';
import { scanLabel } from '../support/phone';

test('adds an extender and follows its link on the meter', async ({
  page,
  control,
  home,
  openHome,
}) => {
  const extender = await control.createEquipment({ role: 'extender' });
  const meter = page.getByTestId('extender-placement');
  await openHome(home);

  await pressButton(page, 'Add extender');
  await scanLabel(page, extender);
  await pressButton(page, 'Confirm');
  await expect(meter.getByText('Excellent link')).toBeVisible();
  await control.patch(`/gateways/${home.gateway.mac}/extenders/${extender.mac}`, {
    signalDbm: -80,
  });
  await expect(meter.getByText('Weak link')).toBeVisible();
  await pressButton(page, 'Done');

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
  await pressButton(page, /^Gateway, Offline/);
  await pressButton(page, /^Replace gateway/);
  await pressButton(page, 'Scan the new gateway');
  await scanLabel(page, newGateway);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Switch gateway');
  await pressButton(page, 'The cable is connected');
  await pressButton(page, 'Done');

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
  await pressButton(page, /^Delete location/);
  await pressButton(page, 'Delete for everyone');

  await expect(page.getByText('No network yet')).toBeVisible();
  await expect(secondPage.getByText('No network yet')).toBeVisible();
});
