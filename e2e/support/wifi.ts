import type { Page } from '@playwright/test';

import { openTab } from './navigation';

/** Fills the Change Wi-Fi form from any tab, and opens its confirmation. */
export async function submitWifiChange(page: Page, ssid: string, password: string): Promise<void> {
  await openTab(page, 'My Wi-Fi');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Wi-Fi name').fill(ssid);
  await page.getByLabel('Wi-Fi password').fill(password);
  await page.getByRole('button', { name: 'Save' }).click();
}

export async function confirmWifiChange(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Change and disconnect' }).click();
}

export async function openGuestNetwork(page: Page): Promise<void> {
  await openTab(page, 'My Wi-Fi');
  await page.getByRole('button', { name: 'Guest network' }).click();
  await page.getByRole('button', { name: /^Name/ }).waitFor();
}
