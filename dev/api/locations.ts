import type {
  LocationResponse,
  LocationUpdate,
  NewDeviceSettings,
  TimeZoneResponse,
  TimeZoneUpdate,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { findById, type RouteContext, type Routes } from './routes';

export const CHICAGO_UTC_OFFSETS = [
  { startsAt: '2027-01-01T00:00:00Z', utcOffsetMinutes: -360 },
  { startsAt: '2027-03-14T08:00:00Z', utcOffsetMinutes: -300 },
  { startsAt: '2027-11-07T07:00:00Z', utcOffsetMinutes: -360 },
];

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
    utcOffsetPeriods: CHICAGO_UTC_OFFSETS,
    deviceCount: 23,
    onlineDeviceCount: 21,
    latestSpeed: null,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

const TIME_ZONES: TimeZoneResponse[] = [
  { name: 'America/Chicago', country: 'United States', region: 'Central', utcOffsetMinutes: -360 },
  {
    name: 'America/Los_Angeles',
    country: 'United States',
    region: 'Pacific',
    utcOffsetMinutes: -480,
  },
  { name: 'Asia/Kolkata', country: 'India', region: null, utcOffsetMinutes: 330 },
];

function updateLocation({
  state,
  params,
  body,
}: RouteContext<LocationUpdate | TimeZoneUpdate>): LocationResponse {
  return Object.assign(findById(state.locations, params.locationId), body);
}

function deleteLocation({ state, params }: RouteContext): void {
  state.locations = state.locations.filter(({ id }) => id !== params.locationId);
}

export const locationRoutes: Routes = {
  'GET /locations': ({ state }): LocationResponse[] => state.locations,
  'GET /locations/:locationId': ({ state, params }): LocationResponse =>
    findById(state.locations, params.locationId),
  'DELETE /locations/:locationId/setup': deleteLocation,
  'DELETE /locations/:locationId': deleteLocation,
  'PATCH /locations/:locationId': updateLocation,
  'PUT /locations/:locationId/time-zone': updateLocation,
  'GET /time-zones': (): TimeZoneResponse[] => TIME_ZONES,
  'GET /locations/:locationId/new-device-policy': ({ state }): NewDeviceSettings =>
    state.newDeviceSettings,
  'PUT /locations/:locationId/new-device-policy': ({
    state,
    body,
  }: RouteContext<NewDeviceSettings>): NewDeviceSettings => {
    state.newDeviceSettings = body;
    return body;
  },
};
