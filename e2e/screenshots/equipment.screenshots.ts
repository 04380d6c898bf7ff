import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { openMoreRow } from '../support/navigation';
import { scanLabel, setConnection } from '../support/phone';

const LONG_NAME = 'Behind the bookshelf in the reading room';

test('equipment', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openMoreRow(page, 'Equipment');
  await page.getByText('Extenders · 2').waitFor();
  await capture('equipment.default');

  await pressButton(page, /^Upstairs, \w+ link/);
  await page.getByText(/^Connected devices/).waitFor();
  await capture('node-detail.extender');
  await pressButton(page, /^How to restart it/);
  await capture('node-detail.restart-steps');
  await pressButton(page, 'Got it');
  await pressButton(page, 'Back');

  await pressButton(page, /^Living room, Online/);
  await page.getByText(/^Connected devices/).waitFor();
  await capture('node-detail.gateway');
  await pressButton(page, /^Restart gateway/);
  await capture('node-detail.restart');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await setConnection(page, 'offline');
  await page
    .getByTestId('equipment')
    .getByText(/^You’re offline/)
    .waitFor();
  await capture('equipment.phone-offline');
  await pressButton(page, /^Upstairs, \w+ link/);
  await capture('node-detail.phone-offline');
});

test('equipment of 8 nodes', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ preset: 'large' }));
  await openMoreRow(page, 'Equipment');
  await page.getByText('Extenders · 7').waitFor();
  await capture('equipment.large');
});

test('adding an extender', async ({ page, control, home, openHome, capture }) => {
  const extender = await control.createEquipment({ role: 'extender' });
  const extenderPath = `/gateways/${home.gateway.mac}/extenders/${extender.mac}`;
  const meter = page.getByTestId('extender-placement');
  await openHome(home);
  await page.getByText('Add your extender').waitFor();
  await capture('dashboard.extender-advice');
  await openMoreRow(page, 'Equipment');
  await capture('equipment.no-extenders');

  await pressButton(page, 'Add an extender');
  await scanLabel(page, extender);
  await capture('add-extender.confirm');
  await pressButton(page, 'Confirm');
  await meter.getByText('Excellent link').waitFor();
  await control.patch(extenderPath, { signalDbm: -61 });
  await meter.getByText('Good link').waitFor();
  await capture('extender-placement.good');
  await control.patch(extenderPath, { signalDbm: -78 });
  await meter.getByText('Weak link').waitFor();
  await capture('extender-placement.weak');

  await page.route('**/link-readings', (route) =>
    route.fulfill({ status: 504, json: { code: 'gateway_timeout', message: '' } }),
  );
  await meter.getByText(/Still trying/).waitFor();
  await capture('extender-placement.error');
  await page.unrouteAll();

  await pressButton(page, /^Name,/);
  await page.getByRole('textbox').fill(LONG_NAME);
  await pressButton(page, 'Save');
  await page.getByRole('textbox').waitFor({ state: 'hidden' });
  await control.patch(extenderPath, { isPowered: false });
  await meter.getByText('Looking for your extender').waitFor();
  await meter.getByText(/Still trying/).waitFor({ state: 'hidden' });
  await page
    .locator('[aria-hidden=true]', { hasText: 'Name saved' })
    .waitFor({ state: 'attached' });
  await capture('extender-placement.waiting');

  await pressButton(page, 'Finish later');
  await page.setViewportSize({ width: 320, height: 568 });
  await capture('equipment.narrow');
  await pressButton(page, new RegExp(`^${LONG_NAME}, Offline`));
  await capture('node-detail.offline-narrow');
  await pressButton(page, /^Remove extender/);
  await capture('node-detail.remove-narrow');
});

test('a gateway without a mesh', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ capabilitySet: 'gateway_only' }));
  await openMoreRow(page, 'Equipment');
  await page.getByText('This gateway works on its own').waitFor();
  await capture('equipment.unsupported');
});

test('replacing the gateway', async ({ page, control, home, openHome, capture }) => {
  const newGateway = await control.createEquipment({ powersOnAutomatically: false });
  await takeHomeOffline(control, home);
  await openHome(home);
  await openMoreRow(page, 'Equipment');
  await pressButton(page, /^Gateway, Offline/);
  await capture('node-detail.location-offline');

  await pressButton(page, /^Replace gateway/);
  await capture('replace-gateway.intro');
  await pressButton(page, 'Scan the new gateway');
  await scanLabel(page, newGateway);
  await pressButton(page, 'Confirm');
  await capture('replace-gateway.confirm');
  await pressButton(page, 'Switch gateway');
  await page.getByText('Move the coax cable').waitFor();
  await capture('replace-gateway.coax');
  await pressButton(page, 'The cable is connected');
  await capture('replace-gateway.power');
  await control.setPower(newGateway, true);
  await page.getByText('Your gateway is ready').waitFor();
  await capture('replace-gateway.ready');
});

test('equipment while loading and after a failure', async ({ page, home, openHome, capture }) => {
  let release = (): void => undefined;
  const isReleased = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/locations/*/dashboard', async (route) => {
    await isReleased;
    await route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
  });
  await openHome(home);
  await openMoreRow(page, 'Equipment');
  await capture('equipment.loading');
  release();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('equipment.error');
});
