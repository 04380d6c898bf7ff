import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { setConnection } from '../support/phone';

async function openTopology(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Network map/ }).click();
}

async function waitForNodes(page: Page): Promise<void> {
  await page
    .getByTestId('topology')
    .getByRole('button', { name: /^Gateway,/ })
    .waitFor();
}

test('map of a lived-in home', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openTopology(page);
  await page.getByRole('button', { name: /^This phone,/ }).waitFor();
  await capture('topology.default');

  await page.setViewportSize({ width: 320, height: 640 });
  await capture('topology.narrow');
  await page.setViewportSize({ width: 390, height: 844 });

  await setConnection(page, 'offline');
  await capture('topology.phone-offline');
});

test('map of a deep mesh', async ({ page, control, home, openHome, capture }) => {
  const path = `/gateways/${home.gateway.mac}`;
  const addExtender = async (parentMac: string | null, signalDbm: number): Promise<string> => {
    const { mac, serial } = await control.createEquipment({ role: 'extender' });
    await control.post(`${path}/extenders`, { mac, serial, parentMac, signalDbm });
    return mac;
  };
  const upstairsMac = await addExtender(null, -52);
  const atticMac = await addExtender(upstairsMac, -78);
  await addExtender(null, -64);
  await control.post(`${path}/clients`, {
    mac: '24:0A:C4:00:53:01',
    hostName: 'Attic-Camera',
    nodeMac: atticMac,
  });
  await openHome(home);
  await page.getByText('6 devices online').waitFor();
  await capture('dashboard.deep-mesh');

  await openTopology(page);
  await page.getByRole('button', { name: /^Attic Camera,/ }).waitFor();
  await capture('topology.deep-mesh');
});

test('map of 8 nodes and 600 devices', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ preset: 'large' }));
  await openTopology(page);
  await waitForNodes(page);
  await capture('topology.large');

  await page
    .getByRole('button', { name: /^Show all/ })
    .first()
    .click();
  await capture('topology.expanded');
});

test('map of an offline location', async ({ page, control, home, openHome, capture }) => {
  await takeHomeOffline(control, home);
  await openHome(home);
  await openTopology(page);
  await waitForNodes(page);
  await capture('topology.location-offline');
});

test('map before its first load', async ({ page, home, openHome, capture }) => {
  await page.route('**/devices', () => undefined);
  await openHome(home);
  await openTopology(page);
  await page.getByTestId('topology').waitFor();
  await capture('topology.loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('topology.error');
});
