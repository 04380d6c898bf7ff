import type { NodeResponse } from '@/lib/api/generated/models';

import { createId } from './ids';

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
