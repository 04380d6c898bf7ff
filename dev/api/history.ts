import type {
  ActivityEntryResponse,
  ActivityPage,
  OutagePage,
  OutageResponse,
  OutageSummary,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { getPage, type Routes } from './routes';

const PAGE_SIZE = 5;

export const EXPORTED_CSV = '"Location"\r\n"Café"\r\n';

export function buildActivityEntry(
  overrides: Partial<ActivityEntryResponse> = {},
): ActivityEntryResponse {
  return {
    id: createId(),
    createdAt: new Date().toISOString(),
    actorName: 'Partner',
    isCurrentUser: false,
    action: 'resumed',
    subject: 'Kids',
    detail: null,
    ...overrides,
  };
}

export function buildOutage(overrides: Partial<OutageResponse> = {}): OutageResponse {
  return {
    id: createId(),
    startedAt: '2025-03-04T15:00:00Z',
    endedAt: '2025-03-04T16:30:00Z',
    cause: 'provider',
    ...overrides,
  };
}

function createCsvResponse(): Response {
  return new Response(EXPORTED_CSV, { headers: { 'Content-Type': 'text/csv' } });
}

export const historyRoutes: Routes = {
  'GET /locations/:locationId/activity': ({ state, query }): ActivityPage =>
    getPage(state.activity, query.get('cursor'), PAGE_SIZE),
  'GET /locations/:locationId/outages': ({ state, query }): OutagePage =>
    getPage(state.outages, query.get('cursor'), PAGE_SIZE),
  'GET /locations/:locationId/outages/summary': ({ state }): OutageSummary => state.outageSummary,
  'GET /locations/:locationId/outages/export': createCsvResponse,
  'GET /locations/:locationId/speed-tests/export': createCsvResponse,
};
