import { authRoutes } from './auth';
import { locationRoutes } from './locations';
import type { Routes } from './routes';

export const ROUTES: Routes = {
  'GET /health': () => ({ status: 'ok' }),
  ...authRoutes,
  ...locationRoutes,
};
