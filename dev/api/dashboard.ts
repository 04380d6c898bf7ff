import type { DashboardResponse } from '@/lib/api/generated/models';

import { getAlertOverview } from './alerts';
import { findById, type Routes } from './routes';

export const dashboardRoutes: Routes = {
  'GET /locations/:locationId/dashboard': ({ state, params }): DashboardResponse => ({
    location: findById(state.locations, params.locationId),
    deviceCount: state.devices.length,
    onlineDeviceCount: state.devices.filter((device) => device.online).length,
    pausedDeviceCount: state.devices.filter((device) => device.pauseState.isPaused).length,
    nodes: state.nodes,
    alerts: getAlertOverview(state, params.locationId),
    latestTuningChange: state.tuningChanges[0] ?? null,
  }),
};
