import { expect } from '@playwright/test';
import { addSeconds } from 'date-fns';

import type { ControlApi, Home } from './control-api';
import { JsonClient } from './json-client';

const OFFLINE_DELAY_SECONDS = 30;

/** Unplugs the gateway, and moves the clock past the delay after which its location is offline. */
export async function takeHomeOffline(control: ControlApi, home: Home): Promise<void> {
  const api = new JsonClient(home.apiUrl, home.token);
  const path = `/locations/${home.locationId}`;
  await control.setPower(home.gateway, false);
  await expect
    .poll(() => api.get(`${path}/setup`), { intervals: [100] })
    .toMatchObject({ gateway: { isConnected: false } });
  const { timestamp } = await control.get<{ timestamp: string }>('/clock');
  await control.setClock(addSeconds(timestamp, OFFLINE_DELAY_SECONDS).toISOString());
  await expect.poll(() => api.get(path), { intervals: [100] }).toMatchObject({ status: 'offline' });
}
