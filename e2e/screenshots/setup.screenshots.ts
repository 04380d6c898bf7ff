import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import type { Label } from '../support/control-api';
import { expect, test } from '../support/fixtures';
import type { JsonClient } from '../support/json-client';
import { scanLabel, scanPayload, setConnection } from '../support/phone';

const LAYOUT = { dwelling: 'house', shape: 'rectangle', floors: 2, size: 2400, unit: 'sqft' };

/** Creates "Maple Street" with `gateway` claimed, and saves every step before `step`. */
async function createSetup(
  api: JsonClient,
  { mac, serial }: Label,
  step: 4 | 5 | 6 | 7 | 8,
): Promise<void> {
  const { id } = await api.post<{ id: string }>('/locations', { name: 'Maple Street' });
  await api.put(`/locations/${id}/setup/claim`, { mac, serial });
  if (step > 4) await api.put(`/locations/${id}/setup/layout`, LAYOUT);
  for (let reachedStep = 6; reachedStep <= step; reachedStep += 1) {
    await api.put(`/locations/${id}/setup/step`, { step: reachedStep });
  }
}

async function resumeSetup(page: Page): Promise<void> {
  await pressButton(page, /^Maple Street/);
  await page.getByRole('progressbar', { name: 'Setup progress' }).waitFor();
}

test('setup: name and label', async ({ page, account, control, openApp, capture }) => {
  const gateway = await control.createEquipment();
  await openApp(account);
  await pressButton(page, 'Set up my network');
  await page.getByLabel('Location name').fill('Maple Street');
  await capture('setup.1-name');

  await pressButton(page, 'Continue');
  await page.getByRole('button', { name: gateway.serial }).waitFor();
  await capture('setup.2-scan');
  await scanPayload(page, 'WIFI:T:WPA;S:Trellis;P:maple2048;;');
  await capture('setup.2-scan-wifi-code');

  await scanPayload(page, gateway.mac);
  await page.getByLabel('Serial number', { exact: true }).fill('TG0000000000');
  await pressButton(page, 'Confirm');
  await page.getByText('don’t match').waitFor();
  await capture('setup.3-wrong-pair');

  await pressButton(page, 'Scan again');
  await pressButton(page, `Scan gateway label ${gateway.serial}`);
  await page.getByRole('heading', { name: 'Step 3 of 8' }).waitFor();
  await capture('setup.3-confirm');

  await page.evaluate(() =>
    Object.assign(trellisFakes.labelScanner, { isPermissionGranted: false }),
  );
  await pressButton(page, 'Back');
  await page.getByText('Camera access is off').waitFor();
  await page.getByLabel('MAC address', { exact: true }).fill('A4-11');
  await pressButton(page, 'Continue');
  await page.getByText('This one has 4').waitFor();
  await capture('setup.2-camera-denied');
});

test('setup: layout and coax', async ({
  page,
  account,
  control,
  createApiClient,
  openApp,
  capture,
}) => {
  await createSetup(createApiClient(account), await control.createEquipment(), 4);
  await openApp(account);
  await resumeSetup(page);
  await page.getByLabel('Type of home').last().selectOption('apartment');
  await page.getByLabel('Unit').selectOption('m2');
  await page.getByLabel('Total size').fill('65');
  await page.getByRole('button', { name: 'Use 700 sq ft' }).waitFor();
  await capture('setup.4-small-home');

  await page.getByLabel('Type of home').last().selectOption('house');
  await page.getByLabel('Unit').selectOption('sqft');
  await pressButton(page, 'Increase Floors');
  await page.getByLabel('Total size').fill('2,400');
  await page.getByText('Gateway + 1 extender').waitFor();
  await capture('setup.4-layout');

  await page.setViewportSize({ width: 320, height: 844 });
  await page.getByLabel('Type of home').last().selectOption('townhouse');
  await page.getByRole('button', { name: 'Increase Floors' }).click({ clickCount: 3 });
  await page.getByLabel('Total size').fill('20,000');
  await page.getByText('Gateway + 5 extenders').waitFor();
  await capture('setup.4-layout-narrow');

  await page.setViewportSize({ width: 390, height: 844 });
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox').click();
  await capture('setup.5-coax');

  await pressButton(page, 'Close setup');
  await page.getByRole('button', { name: 'Keep going' }).click({ trial: true });
  await capture('setup.leave');
});

test('setup: a gateway that does not connect', async ({
  page,
  account,
  control,
  createApiClient,
  openApp,
  capture,
}) => {
  await createSetup(
    createApiClient(account),
    await control.createEquipment({ powersOnAutomatically: false }),
    6,
  );
  await page.clock.install();
  await openApp(account);
  await resumeSetup(page);
  await page.clock.setSystemTime(Date.now() + 40_000);
  await page.getByText(/^1:[0-2]\d$/).waitFor();
  await capture('setup.6-waiting');

  await page.clock.setSystemTime(Date.now() + 240_000);
  await page.getByText('hasn’t connected yet').waitFor();
  await capture('setup.6-timed-out');

  await pressButton(page, 'Troubleshoot');
  for (const [name, state] of [
    ['Blinking amber', 'amber'],
    ['No light', 'no-light'],
    ['Something is wrong', 'red'],
  ]) {
    await page.getByRole('radio', { name }).click();
    await pressButton(page, 'Continue');
    await capture(`setup.7-${state}`);
    await pressButton(page, 'The light has changed');
  }

  await page.getByRole('radio', { name: 'Solid white' }).click();
  await pressButton(page, 'Continue');
  await page.getByText('isn’t connected').waitFor();
  await capture('setup.8-not-connected');
});

test('setup: light and Wi-Fi', async ({
  page,
  account,
  control,
  createApiClient,
  openApp,
  capture,
}) => {
  const gateway = await control.createEquipment({ powersOnAutomatically: true });
  await createSetup(createApiClient(account), gateway, 6);
  await openApp(account);
  await resumeSetup(page);
  await page.getByText('Your gateway is connected').waitFor();
  await capture('setup.6-connected');

  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Solid white' }).click();
  await capture('setup.7-light');

  await pressButton(page, 'Continue');
  await page.getByLabel('Wi-Fi name').fill('Maple Street');
  await page.getByLabel('Wi-Fi password').fill('short');
  await pressButton(page, 'Save and finish');
  await page.getByText('Use at least 8 characters.').waitFor();
  await capture('setup.8-weak-password');

  await control.post(`/gateways/${gateway.mac}/faults`, { kind: 'refuse', writesOnly: true });
  await page.getByLabel('Wi-Fi password').fill('maple2048');
  await pressButton(page, 'Save and finish');
  await page.getByText('Your Wi-Fi wasn’t set up').waitFor();
  await capture('setup.8-failed');

  await control.delete(`/gateways/${gateway.mac}/faults`);
  await control.post(`/gateways/${gateway.mac}/faults`, { kind: 'delay', writesOnly: true });
  await pressButton(page, 'Save and finish');
  await page.getByText('Starting your Wi-Fi').waitFor();
  await capture('setup.8-pending');

  await control.delete(`/gateways/${gateway.mac}/faults`);
  await page.getByRole('tab', { name: 'Devices' }).waitFor();
  await capture('setup.complete');
});

test('setup: loading, failed and offline', async ({
  page,
  account,
  control,
  createApiClient,
  openApp,
  capture,
}) => {
  await createSetup(createApiClient(account), await control.createEquipment(), 4);
  await page.route('**/setup', () => undefined);
  await openApp(account);
  await pressButton(page, /^Maple Street/);
  await capture('setup.loading');

  await page.route('**/setup', (route) => route.abort());
  await page.reload();
  await pressButton(page, /^Maple Street/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('setup.error');

  await page.unroute('**/setup');
  await pressButton(page, 'Retry');
  await page.getByLabel('Total size').waitFor();
  await setConnection(page, 'offline');
  await page.getByLabel('Total size').fill('1,200');
  await page.getByText('No estimate right now').waitFor();
  await capture('setup.offline');
});

test('setup: an expired claim, and a gateway that is taken', async ({
  page,
  account,
  home,
  control,
  createApiClient,
  openApp,
  capture,
}) => {
  await createSetup(createApiClient(account), await control.createEquipment(), 5);
  await control.advanceClock({ days: 7 });
  await expect
    .poll(() => createApiClient(account).get('/locations'), { timeout: 90_000 })
    .toMatchObject([{ setupStep: 2 }]);
  await openApp(account);
  await resumeSetup(page);
  await page.getByText('Add your gateway again').waitFor();
  await capture('setup.2-claim-expired');

  await scanLabel(page, home.gateway);
  await pressButton(page, 'Confirm');
  await page.getByText('already in use').waitFor();
  await capture('setup.3-already-claimed');
});

test('setup: large text on a narrow phone', async ({
  page,
  account,
  control,
  createApiClient,
  openApp,
  capture,
}) => {
  await createSetup(createApiClient(account), await control.createEquipment(), 8);
  await page.setViewportSize({ width: 320, height: 1400 });
  await openApp(account, { fontScale: 2 });
  await resumeSetup(page);

  for (let step = 8; step >= 2; step -= 1) {
    await page.getByRole('heading', { name: `Step ${step} of 8` }).waitFor();
    await capture(`setup.${step}-large-text`);
    await pressButton(page, 'Back');
  }
});

test('setup: discarded on another phone', async ({
  page,
  account,
  control,
  createApiClient,
  openApp,
  capture,
}) => {
  const api = createApiClient(account);
  await createSetup(api, await control.createEquipment(), 5);
  await openApp(account);
  await resumeSetup(page);

  const [location] = await api.get<[{ id: string }]>('/locations');
  await api.delete(`/locations/${location.id}/setup`);
  await page.getByText('This setup was discarded').waitFor();
  await capture('setup.discarded');
});

test('setup: unknown time zone', async ({ page, account, openApp, capture }) => {
  await page.route('**/locations', (route) => {
    const body = route.request().postDataJSON();
    if (body?.timeZone !== 'America/New_York') return route.continue();
    return route.continue({ postData: { ...body, timeZone: 'GMT+05:30' } });
  });
  await openApp(account);
  await pressButton(page, 'Set up my network');
  await page.getByLabel('Location name').fill('Maple Street');
  await pressButton(page, 'Continue');
  await page.getByRole('button', { name: /^Abidjan/ }).waitFor();
  await capture('setup.1-time-zone');

  await pressButton(page, /^Abidjan/);
  await page.getByRole('heading', { name: 'Step 2 of 8' }).waitFor();
});
