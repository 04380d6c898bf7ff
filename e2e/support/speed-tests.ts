import type { Page } from '@playwright/test';

import type { ControlApi, Home } from './control-api';

interface Line {
  downloadMbps?: number;
  uploadMbps?: number;
  latencyMs?: number;
  maxTestSeconds?: number;
}

export async function setLine(control: ControlApi, home: Home, line: Line): Promise<void> {
  await control.patch(`/gateways/${home.gateway.mac}/line`, line);
}

/** Opens Speed test from the Dashboard. */
export async function openSpeedTest(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Test speed' }).click();
  await page.getByRole('tab', { name: 'In-home Wi-Fi' }).waitFor();
}

export async function startSpeedTest(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start test' }).click();
}

export async function runSpeedTest(page: Page): Promise<void> {
  await startSpeedTest(page);
  await page.getByRole('button', { name: 'Testing…' }).waitFor();
  await page.getByRole('button', { name: 'Start test' }).waitFor();
}
