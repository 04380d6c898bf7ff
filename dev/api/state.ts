import type {
  Account,
  DeviceResponse,
  NodeResponse,
  LocationResponse,
} from '@/lib/api/generated/models';

import { buildAccount } from './auth';

/** What the in-memory API serves. Tests assign to it directly. */
export interface ApiState {
  account: Account;
  locations: LocationResponse[];
  devices: DeviceResponse[];
  nodes: NodeResponse[];
}

export function createApiState(): ApiState {
  return {
    account: buildAccount(),
    locations: [],
    devices: [],
    nodes: [],
  };
}
