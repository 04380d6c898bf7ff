import type { Locator, Page } from '@playwright/test';

import { pressButton } from './buttons';

export function getDeviceRow(page: Page, deviceName: string): Locator {
  return page.getByRole('button', { name: `${deviceName},` });
}

export async function openTab(page: Page, tabName: string): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
}

export async function openMoreRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Opens Device detail from any tab. */
export async function openDevice(page: Page, deviceName: string): Promise<void> {
  await openTab(page, 'Devices');
  await getDeviceRow(page, deviceName).click();
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The row to swipe is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}
