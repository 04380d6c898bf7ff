import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { WifiChangeResponse, WifiResponse } from '@/lib/api/generated/models';

import { createHome } from './create-home';
import { renderApp, type RenderedApp } from './render-app';
import type { FakeApi } from '../api/fake-api';

export async function openWifiTab(): Promise<void> {
  fireEvent.press(await screen.findByLabelText('My Wi-Fi'));
  await screen.findByText('Change password');
}

/** Renders the app on My Wi-Fi. */
export async function renderWifi(
  overrides: Partial<WifiResponse> = {},
): Promise<RenderedApp & { locationId: string }> {
  const home = createHome();
  Object.assign(home.api.state.wifi, overrides);
  const app = await renderApp(home);
  await openWifiTab();
  return { ...app, locationId: home.locationId };
}

/** Waits for the app to start a change, then ends it with `outcome` and the details `wifi`. */
export async function finishWifiChange(
  api: FakeApi,
  outcome: Pick<WifiChangeResponse, 'status' | 'failure'>,
  wifi: Partial<WifiResponse> = {},
): Promise<void> {
  await waitFor(() => expect(api.state.wifiChange?.status).toBe('pending'));
  Object.assign(api.state.wifi, wifi);
  Object.assign(api.state.wifiChange ?? {}, outcome);
}

export const APPLIED = { status: 'applied', failure: null } as const;
export const REFUSED = { status: 'failed', failure: 'gateway_refused' } as const;
