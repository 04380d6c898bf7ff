import { accountRoutes, adminRoutes } from './admins';
import { alertRoutes } from './alerts';
import { authRoutes } from './auth';
import { dashboardRoutes } from './dashboard';
import { deviceRoutes } from './devices';
import { historyRoutes } from './history';
import { locationRoutes } from './locations';
import { nodeRoutes } from './nodes';
import { profileRoutes } from './profiles';
import type { Routes } from './routes';
import { setupRoutes } from './setup';
import { speedTestRoutes } from './speed-tests';
import { tuningRoutes } from './tuning';
import { wifiRoutes } from './wifi';

export const ROUTES: Routes = {
  'GET /health': () => ({ status: 'ok' }),
  ...accountRoutes,
  ...adminRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...dashboardRoutes,
  ...deviceRoutes,
  ...historyRoutes,
  ...locationRoutes,
  ...nodeRoutes,
  ...profileRoutes,
  ...setupRoutes,
  ...speedTestRoutes,
  ...tuningRoutes,
  ...wifiRoutes,
};
