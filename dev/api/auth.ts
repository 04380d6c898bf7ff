import type { Account, CodeSent, SessionToken } from '@/lib/api/generated/models';

import { createId } from './ids';
import type { Routes } from './routes';

export const SESSION_TOKEN = 'session-token';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: createId(),
    email: 'homeowner@example.com',
    displayName: null,
    phoneNumber: null,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export const authRoutes: Routes = {
  'POST /auth/code': (): CodeSent => ({ resendAfterSeconds: 30 }),
  'POST /auth/verify': (): SessionToken => ({ token: SESSION_TOKEN }),
  'POST /auth/sign-out': () => undefined,
  'POST /auth/revoke': () => undefined,
  'GET /account': ({ state }): Account => state.account,
};
