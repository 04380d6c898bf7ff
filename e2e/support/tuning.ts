import type { Page } from '@playwright/test';

import { openTab } from './navigation';

export async function openTuning(page: Page): Promise<void> {
  await openTab(page, 'My Wi-Fi');
  await page.getByRole('button', { name: /Automatic tuning/ }).click();
  await page.getByTestId('tuning').waitFor();
}
