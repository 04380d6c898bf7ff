import type {
  TuningChangePage,
  TuningChangeResponse,
  TuningStatus,
  TuningUpdate,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { getPage, type RouteContext, type Routes } from './routes';

const PAGE_SIZE = 2;

export function buildTuningStatus(overrides: Partial<TuningStatus> = {}): TuningStatus {
  return {
    isEnabled: true,
    canTuneChannels: true,
    canTuneExtenderChannels: true,
    canSteerDevices: true,
    recentChangeCount: 0,
    ...overrides,
  };
}

export function buildTuningChange(
  overrides: Partial<TuningChangeResponse> = {},
): TuningChangeResponse {
  return {
    id: createId(),
    createdAt: new Date().toISOString(),
    kind: 'channel',
    outcome: 'improved',
    valueBefore: 71,
    valueAfter: 18,
    qualityBefore: null,
    qualityAfter: null,
    band: '2.4',
    nodeName: 'Living room',
    previousChannel: 6,
    channel: 11,
    deviceName: null,
    previousNodeName: null,
    ...overrides,
  };
}

export const tuningRoutes: Routes = {
  'GET /locations/:locationId/tuning': ({ state }): TuningStatus => state.tuningStatus,
  'PUT /locations/:locationId/tuning': ({
    state,
    body,
  }: RouteContext<TuningUpdate>): TuningStatus => Object.assign(state.tuningStatus, body),
  'GET /locations/:locationId/tuning/changes': ({ state, query }): TuningChangePage =>
    getPage(state.tuningChanges, query.get('cursor'), PAGE_SIZE),
};
