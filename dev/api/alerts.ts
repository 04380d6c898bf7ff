import type {
  AlertCoverage,
  AlertDetail,
  AlertOverview,
  AlertPage,
  PushMessage,
  SecurityCheckResult,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { findById, getPage, Refusal, type RouteContext, type Routes } from './routes';
import type { ApiState } from './state';

const PAGE_SIZE = 30;

export function buildAlert(locationId: string, fields: Partial<AlertDetail> = {}): AlertDetail {
  const now = new Date().toISOString();
  return {
    id: createId(),
    locationId,
    rule: 'extender_weak_link',
    category: 'performance',
    severity: 'warning',
    title: 'Garage has a weak link',
    summary: 'Its signal to Living room is weak, so devices near it may feel slow.',
    steps: ['Unplug Garage.', 'Plug it in halfway to Living room.'],
    screen: 'placement',
    nodeId: null,
    deviceId: null,
    status: 'open',
    resolution: null,
    isRead: false,
    startedAt: now,
    createdAt: now,
    resolvedAt: null,
    evidence: null,
    ...fields,
  };
}

export function buildPushMessage(alert: AlertDetail): PushMessage {
  const { id, locationId, title, summary, createdAt } = alert;
  return { alertId: id, locationId, locationName: 'Maple Street', title, summary, createdAt };
}

function listAlerts(state: ApiState, locationId: unknown, status: unknown): AlertDetail[] {
  return state.alerts.filter((alert) => alert.locationId === locationId && alert.status === status);
}

export function getAlertOverview(state: ApiState, locationId?: string): AlertOverview {
  const alerts = listAlerts(state, locationId, 'open');
  return {
    openCount: alerts.length,
    unreadCount: alerts.filter((alert) => !alert.isRead).length,
    topAlert: alerts[0] ?? null,
  };
}

function resolveAlert(
  { state, params }: RouteContext,
  resolution: AlertDetail['resolution'],
): AlertDetail {
  const fields = { status: 'resolved', resolution, resolvedAt: new Date().toISOString() };
  return Object.assign(findById(state.alerts, params.alertId), fields);
}

export const alertRoutes: Routes = {
  'GET /locations/:locationId/alerts': ({ state, params, query }): AlertPage => {
    const alerts = listAlerts(state, params.locationId, query.get('status'));
    return getPage(alerts, query.get('cursor'), PAGE_SIZE);
  },
  'GET /locations/:locationId/alerts/coverage': ({ state }): AlertCoverage => state.alertCoverage,
  'POST /locations/:locationId/alerts/security-check': ({ state }): SecurityCheckResult => {
    state.alertCoverage.securityCheckedAt = new Date().toISOString();
    const problems = state.alerts.filter(
      ({ category, status }) => category === 'security' && status === 'open',
    );
    return { problemCount: problems.length };
  },
  'POST /locations/:locationId/alerts/read': ({ state }): void => {
    state.alerts.forEach((alert) => (alert.isRead = true));
  },
  'GET /locations/:locationId/alerts/:alertId': ({ state, params }): AlertDetail => {
    const alert = state.alerts.find(({ id }) => id === params.alertId);
    if (!alert || alert.locationId !== params.locationId) {
      throw new Refusal(404, { code: 'alert_not_found' });
    }
    return alert;
  },
  'POST /locations/:locationId/alerts/:alertId/read': ({ state, params }): void => {
    findById(state.alerts, params.alertId).isRead = true;
  },
  'POST /locations/:locationId/alerts/:alertId/resolve': (context) =>
    resolveAlert(context, 'marked'),
  'POST /locations/:locationId/alerts/:alertId/fix': (context) => resolveAlert(context, 'cleared'),

  'PUT /push/registration': ({ state }): void => {
    state.isPushRegistered = true;
  },
  'DELETE /push/registration': ({ state }): void => {
    state.isPushRegistered = false;
  },
  'GET /push/messages': ({ state }): PushMessage[] => state.pushMessages,
};
