import type { Page } from '@playwright/test';

import { findDevice, type Home } from './control-api';
import type { JsonClient } from './json-client';
import { openTab } from './navigation';

/** Tuesday 22:00 in America/New_York, the time zone of every test home. */
export const TUESDAY_NIGHT = '2026-12-09T03:00:00Z';
export const BEDTIME = { name: 'Bedtime', days: [1, 2, 3, 4, 5], start: '21:00', end: '07:00' };

interface ProfileOptions {
  name?: string;
  deviceNames?: string[];
  schedules?: object[];
}

/** Creates a profile through the API, and returns its path. */
export async function createProfile(
  api: JsonClient,
  home: Home,
  { name = 'Kids', deviceNames = ['iPad'], schedules = [] }: ProfileOptions = {},
): Promise<string> {
  const deviceIds = deviceNames.map((deviceName) => findDevice(home, deviceName).id);
  const listPath = `/locations/${home.locationId}/profiles`;
  const { id } = await api.post<{ id: string }>(listPath, { name, deviceIds });
  for (const schedule of schedules) await api.post(`${listPath}/${id}/schedules`, schedule);
  return `${listPath}/${id}`;
}

/** Opens a profile's screen from any tab. */
export async function openProfile(page: Page, profileName: string): Promise<void> {
  await openTab(page, 'Profiles');
  await page.getByRole('button', { name: new RegExp(`^${profileName},`) }).click();
  await page.getByRole('heading', { name: 'This week' }).waitFor();
}

/** Sets a time of the schedule editor through the time picker's stand-in. */
export async function pickTime(page: Page, label: string, wallTime: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await page.getByLabel(`${label} time`).fill(wallTime);
  await page.getByLabel(`${label} time`).press('Enter');
}
