import type { Locator, Page } from '@playwright/test';

export function getDeviceRow(page: Page, deviceName: string): Locator {
  return page.getByRole('button', { name: `${deviceName},` });
}

export async function openTab(page: Page, tabName: string): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
}

/** Opens Device detail from any tab. */
export async function openDevice(page: Page, deviceName: string): Promise<void> {
  await openTab(page, 'Devices');
  await getDeviceRow(page, deviceName).click();
}
