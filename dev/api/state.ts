import type {
  Account,
  DeviceResponse,
  NodeResponse,
  LocationResponse,
  SetupGateway,
  WifiChangeResponse,
} from '@/lib/api/generated/models';

import { buildAccount } from './auth';

/** What the in-memory API serves. Tests assign to it directly. */
export interface ApiState {
  account: Account;
  locations: LocationResponse[];
  setupGateway: SetupGateway | null;
  setupWifiChange: WifiChangeResponse | null;
  devices: DeviceResponse[];
  nodes: NodeResponse[];
}

export function createApiState(): ApiState {
  return {
    account: buildAccount(),
    locations: [],
    setupGateway: null,
    setupWifiChange: null,
    devices: [],
    nodes: [],
  };
}
