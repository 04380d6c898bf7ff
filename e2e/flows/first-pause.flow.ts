import type { Page } from '@playwright/test';

import type { Label } from '../support/control-api';
import { expect, test } from '../support/fixtures';
import { openDevice } from '../support/navigation';

const EMAIL = 'newcomer@example.com';
const WIFI = { ssid: 'Home;Net', passphrase: 'lantern-42-moss' };

async function completeStep(page: Page, step: number, buttonName = 'Continue'): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('heading', { name: `Step ${step + 1} of 8` })).toBeVisible();
}

async function completeWizard(page: Page, gateway: Label): Promise<void> {
  await page.getByRole('textbox', { name: 'Location name' }).fill('Home');
  await completeStep(page, 1);
  await completeStep(page, 2, `Scan gateway label ${gateway.serial}`);
  await expect(page.getByText(gateway.mac).first()).toBeVisible();
  await completeStep(page, 3, 'Confirm');
  await page.getByRole('textbox', { name: 'Total size' }).fill('1800');
  await completeStep(page, 4);
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await completeStep(page, 5);
  await expect(page.getByText('Your gateway is connected')).toBeVisible();
  await completeStep(page, 6);
  await page.getByRole('radio', { name: 'Solid white' }).click();
  await completeStep(page, 7);
  await page.getByRole('textbox', { name: 'Wi-Fi name' }).fill(WIFI.ssid);
  await page.getByRole('textbox', { name: 'Wi-Fi password' }).fill(WIFI.passphrase);
  await page.getByRole('button', { name: 'Save and finish' }).click();
}

test('a new user signs in, sets up a gateway and pauses a device', async ({
  page,
  control,
  openApp,
}) => {
  const gateway = await control.createEquipment();
  await openApp();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill(await control.waitForSignInCode(EMAIL));
  await page.getByRole('button', { name: 'Set up my network' }).click();
  await completeWizard(page, gateway);
  await openDevice(page, 'iPad');
  await page.getByRole('button', { name: 'Pause internet' }).click();
  await expect(page.getByRole('button', { name: 'Resume internet' })).toBeVisible();

  const { networks, clients } = await control.getGateway(gateway);
  expect(networks).toContainEqual({ ...WIFI, role: 'primary' });
  const blockedClients = clients.filter(({ hasInternetAccess }) => !hasInternetAccess);
  expect(blockedClients.map(({ hostName }) => hostName)).toEqual(['iPad']);
});
