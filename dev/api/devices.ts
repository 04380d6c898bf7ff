import type {
  DeviceHistory,
  DeviceResponse,
  DeviceUpdate,
  MergeSuggestion,
  ThisPhone,
  PauseState,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { findById, type RouteContext, type Routes } from './routes';
import type { ApiState } from './state';

export function buildPauseState(overrides: Partial<PauseState> = {}): PauseState {
  return {
    isPaused: false,
    reason: null,
    scheduleName: null,
    resumesAt: null,
    allowedUntil: null,
    nextPauseAt: null,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<DeviceResponse> = {}): DeviceResponse {
  return {
    id: createId(),
    locationId: createId(),
    mac: '3C:22:FB:10:7E:41',
    isPrivateAddress: false,
    name: 'Child’s iPad',
    type: 'tablet',
    online: true,
    firstSeen: '2027-01-04T09:00:00Z',
    lastSeen: '2027-01-10T09:00:00Z',
    isNew: false,
    isRemovable: false,
    nodeId: null,
    isWired: false,
    band: '5',
    signalDbm: -58,
    signalQuality: 'good',
    ip: '192.168.1.42',
    profileId: null,
    profileName: null,
    paused: false,
    pauseState: buildPauseState(),
    ...overrides,
  };
}

function deleteSuggestion(state: ApiState, { deviceId, previousDeviceId }: MergeSuggestion): void {
  state.mergeSuggestions = state.mergeSuggestions.filter(
    (pair) => pair.deviceId !== deviceId || pair.previousDeviceId !== previousDeviceId,
  );
}

export const deviceRoutes: Routes = {
  'GET /locations/:locationId/devices': ({ state }): DeviceResponse[] => state.devices,
  'POST /locations/:locationId/devices/:deviceId/pause': ({ state, params }): DeviceResponse =>
    Object.assign(findById(state.devices, params.deviceId), {
      paused: true,
      pauseState: buildPauseState({ isPaused: true, reason: 'device' }),
    }),
  'POST /locations/:locationId/devices/:deviceId/resume': ({ state, params }): DeviceResponse =>
    Object.assign(findById(state.devices, params.deviceId), {
      paused: false,
      pauseState: buildPauseState(),
    }),
  'GET /locations/:locationId/devices/this-phone': ({ state }): ThisPhone => ({
    deviceId: state.thisPhoneId,
  }),
  'GET /locations/:locationId/devices/:deviceId/history': ({ state }): DeviceHistory =>
    state.deviceHistory,
  'PATCH /locations/:locationId/devices/:deviceId': ({
    state,
    params,
    body,
  }: RouteContext<DeviceUpdate>): DeviceResponse =>
    Object.assign(findById(state.devices, params.deviceId), body),
  'DELETE /locations/:locationId/devices/:deviceId': ({ state, params }) => {
    state.devices = state.devices.filter(({ id }) => id !== params.deviceId);
  },
  'GET /locations/:locationId/devices/merge-suggestions': ({ state }): MergeSuggestion[] =>
    state.mergeSuggestions,
  'POST /locations/:locationId/devices/merge-suggestions/accept': ({
    state,
    body,
  }: RouteContext<MergeSuggestion>): DeviceResponse => {
    const { name } = findById(state.devices, body.previousDeviceId);
    state.devices = state.devices.filter(({ id }) => id !== body.previousDeviceId);
    deleteSuggestion(state, body);
    return Object.assign(findById(state.devices, body.deviceId), { name });
  },
  'POST /locations/:locationId/devices/merge-suggestions/dismiss': ({
    state,
    body,
  }: RouteContext<MergeSuggestion>) => deleteSuggestion(state, body),
};
