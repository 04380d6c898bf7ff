import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';

// A spinner never settles, so the wait for a still picture is bounded.
const MAX_ATTEMPT_COUNT = 8;
const BACKGROUNDS = { dark: 'rgb(5, 11, 20)', light: 'rgb(242, 245, 249)' };

/** Writes screenshots/<name>.dark.png and screenshots/<name>.light.png. */
export async function captureScreen(page: Page, name: `${string}.${string}`): Promise<void> {
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchColorScheme(page, colorScheme);
    const image = await takeSettledScreenshot(page);
    await writeFile(path.join(SCREENSHOT_DIRECTORY, `${name}.${colorScheme}.png`), image);
  }
}

// react-native-web resubscribes to the media query on each render, and can miss its change event.
async function switchColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitForRepaint);
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  const staleScreens = page.locator(`[style*="background-color: ${BACKGROUNDS[otherScheme]}"]`);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    if ((await staleScreens.count()) === 0) return;
    for (const scheme of [otherScheme, colorScheme] as const) {
      await page.emulateMedia({ colorScheme: scheme });
      await page.evaluate(waitForRepaint);
    }
  }
}

// Playwright finishes CSS animations itself, but not those that JavaScript drives, as a sheet's is.
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await page.evaluate(waitForRepaint);
    const image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

// The browser reports a new color scheme during a frame, and React renders it after that frame.
async function waitForRepaint(): Promise<void> {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2_000 }));
  await new Promise(requestAnimationFrame);
}
