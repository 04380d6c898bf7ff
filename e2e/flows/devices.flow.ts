import { expect, test } from '../support/fixtures';
import { getDeviceRow, openTab, swipeLeft } from '../support/navigation';

test('a swipe action pauses a device on the gateway', async ({ page, control, home, openHome }) => {
  const tablet = home.devices.find(({ name }) => name === 'iPad');
  await openHome(home);
  await openTab(page, 'Devices');
  // This phone moves to the top of the list once it has been identified.
  await expect(getDeviceRow(page, 'iPhone')).toContainText('This phone');

  await swipeLeft(page, getDeviceRow(page, 'iPad'));
  await page.getByRole('button', { name: 'Pause', exact: true }).click();

  await expect(getDeviceRow(page, 'iPad')).toContainText('Paused');
  expect(await control.hasInternetAccess(home.gateway, tablet?.mac ?? '')).toBe(false);
});

test('the network map follows a device that roams', async ({ page, control, home, openHome }) => {
  const path = `/gateways/${home.gateway.mac}`;
  const { mac, serial } = await control.createEquipment({ role: 'extender' });
  await control.post(`${path}/extenders`, { mac, serial });
  await openHome(home);
  await page.getByRole('button', { name: /Network map/ }).click();
  await expect(page.getByRole('button', { name: 'Extender 1, 0 devices' })).toBeVisible();

  const tablet = home.devices.find(({ name }) => name === 'iPad');
  await control.patch(`${path}/clients/${tablet?.mac}`, { nodeMac: mac });

  await expect(page.getByRole('button', { name: 'Extender 1, 1 device' })).toBeVisible();
  await expect(getDeviceRow(page, 'iPad')).toHaveCount(1);
});
