import type {
  GuestChangeCreate,
  GuestNetworkResponse,
  WifiChangeCreate,
  WifiChangeResponse,
  WifiResponse,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { Refusal, type RouteContext, type Routes } from './routes';
import type { ApiState } from './state';

export function buildGuestNetwork(
  overrides: Partial<GuestNetworkResponse> = {},
): GuestNetworkResponse {
  return {
    ssid: 'Maple Guest',
    password: 'kwnt-hzpa-dmqe-4827',
    isEnabled: false,
    isIsolated: false,
    endsAt: null,
    ...overrides,
  };
}

export function buildWifi(): WifiResponse {
  return {
    ssid: 'Maple Wi-Fi',
    password: 'garden-gate-42',
    updatedAt: '2027-01-04T09:10:00Z',
    securityProtocols: ['wpa2', 'wpa3'],
    bands: ['2.4', '5', '6'],
    guest: buildGuestNetwork(),
  };
}

/** The change stays pending until a test assigns its outcome to `state.wifiChange`. */
function startChange(state: ApiState, body: GuestChangeCreate): WifiChangeResponse {
  state.wifiChange = {
    id: body.id ?? createId(),
    ssid: body.ssid ?? '',
    status: 'pending',
    failure: null,
    createdAt: '2027-01-04T09:10:00Z',
    deadlineAt: '2027-01-04T09:11:00Z',
  };
  return state.wifiChange;
}

export const wifiRoutes: Routes = {
  'GET /locations/:locationId/wifi': ({ state }): WifiResponse => state.wifi,
  'POST /locations/:locationId/wifi/changes': ({ state, body }: RouteContext<WifiChangeCreate>) =>
    startChange(state, body),
  'POST /locations/:locationId/wifi/guest-changes': ({
    state,
    body,
  }: RouteContext<GuestChangeCreate>) => startChange(state, body),
  'GET /locations/:locationId/wifi/changes/:changeId': ({ state, params }): WifiChangeResponse => {
    if (!state.wifiChange || state.wifiChange.id !== params.changeId) {
      throw new Refusal(404, { code: 'wifi_change_not_found' });
    }
    return state.wifiChange;
  },
};
