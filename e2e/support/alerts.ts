import type { Page } from '@playwright/test';

import type { ControlApi, Home } from './control-api';
import { JsonClient } from './json-client';

/** Changes a setting on the simulated gateway, and has the server read it at once. */
export async function enableInsecureSetting(
  control: ControlApi,
  home: Home,
  setting: string,
): Promise<void> {
  await control.post(`/gateways/${home.gateway.mac}/insecure-settings/${setting}`, {});
  const api = new JsonClient(home.apiUrl, home.token);
  await api.post(`/locations/${home.locationId}/alerts/security-check`, {});
}

export async function openNotifications(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

/** Opens an alert from Notifications. */
export async function openAlert(page: Page, title: string | RegExp): Promise<void> {
  await page.getByTestId('notifications').getByRole('button', { name: title }).click();
  await page.getByTestId('alert-detail').waitFor();
}
