import type {
  Account,
  AccountUpdate,
  Admin,
  AdminList,
  AffectedLocation,
  InviteCreate,
  InvitePreview,
  LocationResponse,
  OwnerUpdate,
  PendingInvite,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { Refusal, type RouteContext, type Routes } from './routes';
import type { ApiState } from './state';

const EXPIRY = '2099-01-01T00:00:00Z';

export function buildAdmin(overrides: Partial<Admin> = {}): Admin {
  return {
    userId: createId(),
    email: 'partner@example.com',
    displayName: 'Partner',
    phoneNumber: null,
    role: 'admin',
    addedAt: '2027-01-04T09:00:00Z',
    isCurrentUser: false,
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<PendingInvite> = {}): PendingInvite {
  return { id: createId(), email: 'invitee@example.com', expiresAt: EXPIRY, ...overrides };
}

function getInvitingLocation({ invitingLocation }: ApiState): LocationResponse {
  if (!invitingLocation) throw new Refusal(404, { code: 'invite_not_found' });
  return invitingLocation;
}

export const adminRoutes: Routes = {
  'GET /locations/:locationId/admins': ({ state }): AdminList => ({
    admins: state.admins,
    invites: state.invites,
    maxAdminCount: 5,
  }),
  'DELETE /locations/:locationId/admins/:userId': ({ state, params }) => {
    if (state.admins.some((admin) => admin.isCurrentUser && admin.userId === params.userId)) {
      state.locations = state.locations.filter(({ id }) => id !== params.locationId);
    }
    state.admins = state.admins.filter(({ userId }) => userId !== params.userId);
  },
  'PUT /locations/:locationId/owner': ({ state, body }: RouteContext<OwnerUpdate>) => {
    for (const admin of state.admins) {
      admin.role = admin.userId === body.userId ? 'owner' : 'admin';
    }
  },
  'POST /locations/:locationId/invites': ({
    state,
    body,
  }: RouteContext<InviteCreate>): PendingInvite => {
    const invite = buildInvite(body);
    state.invites.push(invite);
    return invite;
  },
  'DELETE /locations/:locationId/invites/:inviteId': ({ state, params }) => {
    state.invites = state.invites.filter(({ id }) => id !== params.inviteId);
  },
  'GET /invites/:code': ({ state }): InvitePreview => ({
    locationName: getInvitingLocation(state).name,
    inviterEmail: 'partner@example.com',
    inviterName: 'Partner',
    expiresAt: EXPIRY,
  }),
  'POST /invites/:code/accept': ({ state }): LocationResponse => {
    const location = getInvitingLocation(state);
    state.locations.push(location);
    return location;
  },
};

export const accountRoutes: Routes = {
  'PATCH /account': ({ state, body }: RouteContext<AccountUpdate>): Account =>
    Object.assign(state.account, body),
  'GET /account/deletion-preview': ({ state }): AffectedLocation[] => state.affectedLocations,
  'DELETE /account': () => undefined,
  'POST /diagnostics': () => undefined,
};
