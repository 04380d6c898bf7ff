import type { DeviceResponse, PauseState } from '@/lib/api/generated/models';

import { createId } from './ids';
import { findById, type Routes } from './routes';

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
    name: 'Mia’s iPad',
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
};
