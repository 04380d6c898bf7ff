import type { Page } from '@playwright/test';

import type { FakeConnection } from '@dev/services/fake-network-status';

import type { Label } from './control-api';

export function setConnection(page: Page, connection: FakeConnection): Promise<void> {
  return page.evaluate((value) => trellisFakes.networkStatus.setConnection(value), connection);
}

export function scanPayload(page: Page, payload: string): Promise<void> {
  return page.evaluate((value) => trellisFakes.labelScanner.scan(value), payload);
}

/** Waits for the camera, then shows it the label's code. */
export async function scanLabel(page: Page, { mac, serial }: Label): Promise<void> {
  await page.getByRole('button', { name: 'Turn on flashlight' }).waitFor();
  await scanPayload(page, `SN:${serial};MAC:${mac}`);
}
