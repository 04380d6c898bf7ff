import type { Page } from '@playwright/test';

import type { Label } from './control-api';
import { openTab } from './navigation';

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).click();
}

export async function openMoreRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await clickButton(page, new RegExp(`^${title}`));
}

export async function scanLabel(page: Page, { mac, serial }: Label): Promise<void> {
  await page.getByRole('button', { name: 'Turn on flashlight' }).waitFor();
  await page.evaluate(
    (payload) => trellisFakes.labelScanner.scan(payload),
    `SN:${serial};MAC:${mac}`,
  );
}
