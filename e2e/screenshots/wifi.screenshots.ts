import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { openTab } from '../support/navigation';
import { setConnection } from '../support/phone';
import { confirmWifiChange, openGuestNetwork, submitWifiChange } from '../support/wifi';

test('My Wi-Fi and sharing', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openTab(page, 'My Wi-Fi');
  await page.getByText('Change password').waitFor();
  await capture('wifi.default');

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await capture('share-wifi.main');
  await page.getByRole('tab', { name: 'Guest network' }).click();
  await capture('share-wifi.guest');

  await setConnection(page, 'offline');
  await page.getByText('Saved on this phone').waitFor();
  await capture('share-wifi.phone-offline');
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('wifi.phone-offline');

  await setConnection(page, 'wifiWithoutInternet');
  await page.getByTestId('wifi').getByText('This Wi-Fi has no internet').waitFor();
  await capture('wifi.no-internet');
});

test('My Wi-Fi of an offline location', async ({ page, control, home, openHome, capture }) => {
  await openHome(home);
  await openTab(page, 'My Wi-Fi');
  await takeHomeOffline(control, home);
  await page.getByTestId('wifi').getByText('This location is offline').waitFor();
  await capture('wifi.location-offline');
  await openGuestNetwork(page);
  await capture('guest-network.location-offline');
});

test('My Wi-Fi before its first load', async ({ page, home, openHome, capture }) => {
  await page.route('**/locations/*/wifi', () => undefined);
  await openHome(home);
  await openTab(page, 'My Wi-Fi');
  await capture('wifi.loading');
  await openTab(page, 'Home');
  await pressButton(page, 'Share Wi-Fi');
  await capture('share-wifi.loading');

  await page.route('**/locations/*/wifi', (route) => route.abort());
  await page.reload();
  await openTab(page, 'My Wi-Fi');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('wifi.error');
  await openTab(page, 'Home');
  await pressButton(page, 'Share Wi-Fi');
  await capture('share-wifi.error');
});

test('a Wi-Fi change', async ({ page, control, demoHome, openHome, capture }) => {
  const faultsPath = `/gateways/${demoHome.gateway.mac}/faults`;
  await openHome(demoHome);
  await submitWifiChange(page, 'Oak Lane ', 'crème2048');
  await capture('change-wifi.invalid');
  await page.getByLabel('Wi-Fi name').fill('Oak Lane');
  await page.getByLabel('Wi-Fi password').fill('acorn-2048');
  await capture('change-wifi.default');

  await control.post(faultsPath, { kind: 'refuse', writesOnly: true, count: 1 });
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('change-wifi.confirmation');
  await confirmWifiChange(page);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('change-wifi.failed');

  await control.post(faultsPath, { kind: 'delay', writesOnly: true });
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await confirmWifiChange(page);
  await page.getByText('Changing your Wi-Fi').waitFor();
  await capture('change-wifi.pending');
  await setConnection(page, 'offline');
  await capture('change-wifi.disconnected');

  await control.delete(faultsPath);
  await setConnection(page, 'wifi');
  await page.getByRole('button', { name: 'Review and merge' }).waitFor();
  await capture('change-wifi.applied');
});

test('the longest details on a narrow phone', async ({ page, home, openHome, capture }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openHome(home);
  await submitWifiChange(page, 'W'.repeat(32), 'W8'.repeat(31));
  await confirmWifiChange(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Show password' }).click();
  await capture('wifi.extreme');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await capture('share-wifi.extreme');
  await page.getByRole('tab', { name: 'Guest network' }).click();
  await capture('share-wifi.guest-off');
});

test('the guest network', async ({ page, control, home, openHome, capture }) => {
  const faultsPath = `/gateways/${home.gateway.mac}/faults`;
  await openHome(home);
  await openGuestNetwork(page);
  await capture('guest-network.off');

  await control.post(faultsPath, { kind: 'delay', writesOnly: true });
  await page.getByRole('switch', { name: 'Guest network' }).click();
  await page.getByText('Updating your gateway…').waitFor();
  await capture('guest-network.saving');
  await control.delete(faultsPath);
  await page.getByText('Isolated from your own devices').waitFor();
  // A reload removes the toast.
  await page.reload();
  await openGuestNetwork(page);
  await capture('guest-network.on');

  await page.getByRole('button', { name: 'End time' }).click();
  await capture('guest-network.end-time');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Name/ }).click();
  await capture('guest-network.rename');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'New password' }).click();
  await capture('guest-network.new-password');
  await pressButton(page, 'Cancel');

  await setConnection(page, 'offline');
  await page.getByTestId('guest-network').getByText('Last updated').scrollIntoViewIfNeeded();
  await capture('guest-network.phone-offline');
});

test('a guest network without isolation on a narrow phone', async ({
  page,
  demoHome,
  openHome,
  capture,
}) => {
  await page.route('**/locations/*/wifi', async (route) => {
    const response = await route.fetch();
    const wifi = await response.json();
    const guest = { ...wifi.guest, ssid: 'W'.repeat(32), isIsolated: false };
    await route.fulfill({ response, json: { ...wifi, guest } });
  });
  await page.setViewportSize({ width: 320, height: 1000 });
  await openHome(demoHome);
  await openGuestNetwork(page);
  await capture('guest-network.not-isolated');
});
