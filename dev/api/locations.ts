import type { LocationResponse } from '@/lib/api/generated/models';

import { createId } from './ids';
import { findById, type Routes } from './routes';

export function buildLocation(overrides: Partial<LocationResponse> = {}): LocationResponse {
  return {
    id: createId(),
    name: 'Maple Street',
    ownerId: createId(),
    role: 'owner',
    status: 'online',
    offlineSince: null,
    setupStep: 8,
    layout: { dwelling: 'house', shape: 'rectangle', floors: 2, size: 2400, unit: 'sqft' },
    timeZone: 'America/Chicago',
    utcOffsetMinutes: -360,
    deviceCount: 23,
    onlineDeviceCount: 21,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export const locationRoutes: Routes = {
  'GET /locations': ({ state }): LocationResponse[] => state.locations,
  'GET /locations/:locationId': ({ state, params }): LocationResponse =>
    findById(state.locations, params.locationId),
  'DELETE /locations/:locationId/setup': ({ state, params }) => {
    state.locations = state.locations.filter(({ id }) => id !== params.locationId);
  },
};
