import type {
  SpeedSettings,
  SpeedSettingsUpdate,
  SpeedTestCreate,
  SpeedTestPage,
  SpeedTestResponse,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { findById, getPage, type RouteContext, type Routes } from './routes';

const PAGE_SIZE = 5;

export function buildSpeedTest(overrides: Partial<SpeedTestResponse> = {}): SpeedTestResponse {
  return {
    id: createId(),
    locationId: createId(),
    kind: 'internet',
    at: new Date().toISOString(),
    isNightly: false,
    status: 'done',
    phase: 'upload',
    failure: null,
    latencyMs: 11,
    downMbps: 912,
    upMbps: 41,
    isEstimate: false,
    liveMbps: null,
    ...overrides,
  };
}

export const speedTestRoutes: Routes = {
  'POST /locations/:locationId/speed-tests': ({
    state,
    params,
    body,
  }: RouteContext<SpeedTestCreate>): SpeedTestResponse => {
    const test = buildSpeedTest({
      locationId: params.locationId,
      kind: body.kind,
      status: 'running',
      phase: 'queued',
      latencyMs: null,
      downMbps: null,
      upMbps: null,
    });
    state.speedTests.unshift(test);
    return test;
  },
  'GET /locations/:locationId/speed-tests': ({ state, query }): SpeedTestPage => {
    const tests = state.speedTests.filter(({ kind }) => kind === query.get('kind'));
    return getPage(tests, query.get('cursor'), PAGE_SIZE);
  },
  'GET /locations/:locationId/speed-tests/settings': ({ state }): SpeedSettings =>
    state.speedSettings,
  'PATCH /locations/:locationId/speed-tests/settings': ({
    state,
    body,
  }: RouteContext<SpeedSettingsUpdate>): SpeedSettings => Object.assign(state.speedSettings, body),
  'GET /locations/:locationId/speed-tests/:testId': ({ state, params }): SpeedTestResponse =>
    findById(state.speedTests, params.testId),
};
