import { expect } from '@playwright/test';

import type { ControlApi, Home } from './control-api';
import { JsonClient } from './json-client';

const OFFLINE_DELAY_SECONDS = 30;

/** Returns once the server has noticed the change. */
async function switchGateway(control: ControlApi, home: Home, isPowered: boolean): Promise<void> {
  const api = new JsonClient(home.apiUrl, home.token);
  await control.setPower(home.gateway, isPowered);
  await expect
    .poll(() => api.get(`/locations/${home.locationId}/setup`), { intervals: [100] })
    .toMatchObject({ gateway: { isConnected: isPowered } });
}

export async function reconnectGateway(control: ControlApi, home: Home): Promise<void> {
  await switchGateway(control, home, false);
  await switchGateway(control, home, true);
}

/** Unplugs the gateway, and moves the clock past the delay after which its location is offline. */
export async function takeHomeOffline(control: ControlApi, home: Home): Promise<void> {
  const api = new JsonClient(home.apiUrl, home.token);
  const path = `/locations/${home.locationId}`;
  await switchGateway(control, home, false);
  await control.advanceClock({ seconds: OFFLINE_DELAY_SECONDS });
  await expect.poll(() => api.get(path), { intervals: [100] }).toMatchObject({ status: 'offline' });
}
