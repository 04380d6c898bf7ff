import { expect, type Page } from '@playwright/test';

import type { ControlApi, Home } from './control-api';
import { JsonClient } from './json-client';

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

/** Asks the server for the test's end, because a short test may never be seen running. */
export async function runSpeedTest(page: Page, home: Home): Promise<void> {
  const path = `/locations/${home.locationId}/speed-tests`;
  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) => candidate.request().method() === 'POST' && candidate.url().endsWith(path),
    ),
    startSpeedTest(page),
  ]);
  const { id } = await response.json();
  const api = new JsonClient(home.apiUrl, home.token);
  await expect.poll(() => api.get(`${path}/${id}`)).toMatchObject({ status: 'done' });
  await page.getByRole('button', { name: 'Start test' }).waitFor();
}
