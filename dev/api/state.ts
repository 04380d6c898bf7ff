import type {
  Account,
  DeviceHistory,
  DeviceResponse,
  MergeSuggestion,
  NodeResponse,
  LocationResponse,
  ProfileResponse,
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
  deviceHistory: DeviceHistory;
  mergeSuggestions: MergeSuggestion[];
  thisPhoneId: string | null;
  nodes: NodeResponse[];
  profiles: ProfileResponse[];
}

export function createApiState(): ApiState {
  return {
    account: buildAccount(),
    locations: [],
    setupGateway: null,
    setupWifiChange: null,
    devices: [],
    deviceHistory: { signal: [], usage: [] },
    mergeSuggestions: [],
    thisPhoneId: null,
    nodes: [],
    profiles: [],
  };
}
