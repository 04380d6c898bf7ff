import type { Account, LocationResponse } from '@/lib/api/generated/models';

import { buildAccount } from './auth';

/** What the in-memory API serves. Tests assign to it directly. */
export interface ApiState {
  account: Account;
  locations: LocationResponse[];
}

export function createApiState(): ApiState {
  return {
    account: buildAccount(),
    locations: [],
  };
}
