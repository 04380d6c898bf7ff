import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { expect, test } from '../support/fixtures';
import { setConnection } from '../support/phone';
import { confirmWifiChange, openGuestNetwork, submitWifiChange } from '../support/wifi';

async function decodeScreenshot(page: Page): Promise<string | undefined> {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  return code ? Buffer.from(code.binaryData).toString() : undefined;
}

const QR_CASES = [
  {
    ssid: 'Home;Net',
    password: String.raw`ab;c\d:12`,
    payload: String.raw`WIFI:T:WPA;S:Home\;Net;P:ab\;c\\d\:12;;`,
  },
  { ssid: '家🏠', password: 'face2048', payload: 'WIFI:T:WPA;S:家🏠;P:face2048;;' },
  {
    ssid: ';'.repeat(32),
    password: `a1${':'.repeat(61)}`,
    payload: `WIFI:T:WPA;S:${'\\;'.repeat(32)};P:a1${'\\:'.repeat(61)};;`,
  },
];

for (const { ssid, password, payload } of QR_CASES) {
  test(`the QR code of ${ssid} decodes in both themes`, async ({ page, home, openHome }) => {
    await openHome(home);
    await submitWifiChange(page, ssid, password);
    await confirmWifiChange(page);
    await page.getByRole('heading', { name: 'Your Wi-Fi was changed' }).waitFor();
    await page.getByRole('button', { name: 'Share Wi-Fi' }).click();

    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => decodeScreenshot(page)).toBe(payload);
    }
  });
}

test('a change outlives the connection and a restart', async ({
  page,
  control,
  home,
  openHome,
}) => {
  const faultsPath = `/gateways/${home.gateway.mac}/faults`;
  await openHome(home);
  await control.post(faultsPath, { kind: 'delay', writesOnly: true });
  await submitWifiChange(page, 'Oak Lane', 'acorn-2048');
  await confirmWifiChange(page);
  await expect(page.getByText('Changing your Wi-Fi')).toBeVisible();

  await setConnection(page, 'offline');
  await expect(page.getByText('Rejoin your Wi-Fi')).toBeVisible();
  await control.delete(faultsPath);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Your Wi-Fi was changed' })).toBeVisible();
  expect((await control.getGateway(home.gateway)).networks).toContainEqual(
    expect.objectContaining({ ssid: 'Oak Lane', passphrase: 'acorn-2048' }),
  );
});

test('a guest network works until its end time', async ({ page, control, home, openHome }) => {
  const findGuestNetwork = async () =>
    (await control.getGateway(home.gateway)).networks.find(({ role }) => role === 'guest');
  await openHome(home);
  await openGuestNetwork(page);
  await page.getByRole('switch', { name: 'Guest network' }).click();
  await page.getByRole('button', { name: 'End time' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('guest-network').getByText(/^On until tomorrow/)).toBeVisible();

  const network = await findGuestNetwork();
  await expect
    .poll(() => decodeScreenshot(page))
    .toBe(`WIFI:T:WPA;S:${network?.ssid};P:${network?.passphrase};;`);

  await control.advanceClock({ hours: 25 });
  await expect(page.getByRole('switch', { name: 'Guest network' })).not.toBeChecked();
  await expect.poll(findGuestNetwork).toBeUndefined();
});
