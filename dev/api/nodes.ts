import type {
  ClaimRequest,
  ExtenderAdvice,
  GatewayStatus,
  NodeResponse,
  NodeUpdate,
} from '@/lib/api/generated/models';

import { createId } from './ids';
import { findById, type RouteContext, type Routes } from './routes';

export function buildGateway(overrides: Partial<NodeResponse> = {}): NodeResponse {
  return {
    id: createId(),
    locationId: createId(),
    name: 'Living room',
    role: 'gateway',
    mac: 'A4:11:62:0B:3C:9D',
    serial: 'TG2419000731',
    online: true,
    offlineSince: null,
    ledState: 'white',
    parentId: null,
    isWired: true,
    signalDbm: null,
    linkQuality: null,
    deviceCount: 12,
    ...overrides,
  };
}

export function buildExtender(
  parent: NodeResponse,
  overrides: Partial<NodeResponse> = {},
): NodeResponse {
  return buildGateway({
    locationId: parent.locationId,
    name: 'Upstairs',
    role: 'extender',
    mac: 'A4:11:62:0B:3C:A1',
    serial: 'TX2419000102',
    parentId: parent.id,
    isWired: false,
    signalDbm: -58,
    linkQuality: 'good',
    deviceCount: 8,
    ...overrides,
  });
}

export const nodeRoutes: Routes = {
  'GET /locations/:locationId/link-readings': ({ state }): NodeResponse[] => state.nodes,
  'GET /locations/:locationId/nodes/advice': ({ state }): ExtenderAdvice => state.extenderAdvice,
  'POST /locations/:locationId/nodes/advice/dismiss': ({ state }) => {
    state.extenderAdvice.isDismissed = true;
  },
  'POST /locations/:locationId/nodes': ({
    state,
    body,
  }: RouteContext<ClaimRequest>): NodeResponse => {
    const extender = buildExtender(state.nodes[0] ?? buildGateway(), {
      ...body,
      name: 'Extender 1',
      online: false,
    });
    state.nodes.push(extender);
    return extender;
  },
  'PATCH /locations/:locationId/nodes/:nodeId': ({
    state,
    params,
    body,
  }: RouteContext<NodeUpdate>): NodeResponse =>
    Object.assign(findById(state.nodes, params.nodeId), body),
  'DELETE /locations/:locationId/nodes/:nodeId': ({ state, params }) => {
    state.nodes = state.nodes.filter(({ id }) => id !== params.nodeId);
  },
  'GET /locations/:locationId/gateway': ({ state }): GatewayStatus => state.gatewayStatus,
  'PUT /locations/:locationId/gateway': ({ state }): GatewayStatus => state.gatewayStatus,
  'POST /locations/:locationId/gateway/restart': () => undefined,
};
