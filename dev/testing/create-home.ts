import type { DeviceResponse, LocationResponse, NodeResponse } from '@/lib/api/generated/models';

import { buildDevice } from '../api/devices';
import { FakeApi } from '../api/fake-api';
import { buildLocation } from '../api/locations';
import { buildGateway } from '../api/nodes';

interface Home {
  api: FakeApi;
  locationId: string;
  gateway: NodeResponse;
  /** Adds a device that is connected to the gateway, and returns the stored object. */
  addDevice: (overrides?: Partial<DeviceResponse>) => DeviceResponse;
}

/** Returns an in-memory API that holds one location with a gateway. Pass the result to `renderApp`. */
export function createHome(locationOverrides: Partial<LocationResponse> = {}): Home {
  const api = new FakeApi();
  const location = buildLocation(locationOverrides);
  const gateway = buildGateway({ locationId: location.id });
  api.state.locations = [location];
  api.state.nodes = [gateway];

  return {
    api,
    locationId: location.id,
    gateway,
    addDevice(overrides) {
      const device = buildDevice({ locationId: location.id, nodeId: gateway.id, ...overrides });
      api.state.devices.push(device);
      return device;
    },
  };
}
