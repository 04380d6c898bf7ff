import type {
  ClaimRequest,
  Layout,
  LayoutAdvice,
  LocationCreate,
  LocationResponse,
  SetupGateway,
  SetupNameUpdate,
  SetupResponse,
  SetupStepUpdate,
  WifiChangeCreate,
  WifiChangeResponse,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { buildLocation } from './locations';
import { findById, type RouteContext, type Routes } from './routes';

const ADVICE: LayoutAdvice = {
  extenderCount: 1,
  placements: [
    { role: 'gateway', floor: 1, x: 0.25 },
    { role: 'extender', floor: 2, x: 0.75 },
  ],
};

export function buildSetupGateway(overrides: Partial<SetupGateway> = {}): SetupGateway {
  return {
    mac: 'A4:11:62:0B:3C:9D',
    serial: 'TG2419000731',
    isConnected: false,
    ledState: null,
    ...overrides,
  };
}

function getSetup({ state, params }: RouteContext): SetupResponse {
  const { name, setupStep, status, layout } = findById(state.locations, params.locationId);
  return {
    name,
    step: setupStep,
    isComplete: status !== 'setup',
    gateway: state.setupGateway,
    layout,
    advice: layout && ADVICE,
    wifiChange: state.setupWifiChange,
  };
}

function updateSetup(context: RouteContext, changes: Partial<LocationResponse>): SetupResponse {
  Object.assign(findById(context.state.locations, context.params.locationId), changes);
  return getSetup(context);
}

export const setupRoutes: Routes = {
  'POST /locations': ({ state, body }: RouteContext<LocationCreate>): LocationResponse => {
    const location = buildLocation({
      name: body.name,
      status: 'setup',
      setupStep: 2,
      layout: null,
    });
    state.locations = [...state.locations, location];
    return location;
  },
  'GET /layout-advice': (): LayoutAdvice => ADVICE,
  'GET /locations/:locationId/setup': getSetup,
  'PUT /locations/:locationId/setup/name': (context: RouteContext<SetupNameUpdate>) =>
    updateSetup(context, context.body),
  'PUT /locations/:locationId/setup/claim': (context: RouteContext<ClaimRequest>) => {
    context.state.setupGateway = buildSetupGateway(context.body);
    return updateSetup(context, { setupStep: 4 });
  },
  'PUT /locations/:locationId/setup/layout': (context: RouteContext<Layout>) =>
    updateSetup(context, { layout: context.body, setupStep: 5 }),
  'PUT /locations/:locationId/setup/step': (context: RouteContext<SetupStepUpdate>) =>
    updateSetup(context, { setupStep: context.body.step }),
  'POST /locations/:locationId/setup/wifi': ({
    state,
    body,
  }: RouteContext<WifiChangeCreate>): WifiChangeResponse => {
    state.setupWifiChange = {
      id: createId(),
      ssid: body.ssid,
      status: 'pending',
      failure: null,
      createdAt: '2027-01-04T09:10:00Z',
      deadlineAt: '2027-01-04T09:11:00Z',
    };
    return state.setupWifiChange;
  },
};
