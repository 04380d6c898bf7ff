import path from 'node:path';

import type { Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';

/** Writes screenshots/<name>.dark.png and screenshots/<name>.light.png. */
export async function captureScreen(page: Page, name: `${string}.${string}`): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitForRepaint);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}.${colorScheme}.png`),
      animations: 'disabled',
    });
  }
}

// The browser reports a new color scheme during a frame, and React renders it after that frame.
async function waitForRepaint(): Promise<void> {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2_000 }));
  await new Promise(requestAnimationFrame);
}
