import type { DeviceResponse } from '@/lib/api/generated/models';
import { buildDevice } from '@dev/api/devices';
import { buildExtender, buildGateway } from '@dev/api/nodes';

import { buildNodeTree } from './node-tree';
import { buildTopologyItems } from './topology-items';

const gateway = buildGateway({ name: 'Gateway' });
const upstairs = buildExtender(gateway, { name: 'Upstairs' });
const attic = buildExtender(upstairs, { name: 'Attic' });
const garage = buildExtender(gateway, { name: 'Garage' });
const entries = buildNodeTree([gateway, upstairs, attic, garage]);

function buildItems(devices: DeviceResponse[], expandedNodeIds: string[] = []) {
  return buildTopologyItems(entries, devices, { columnCount: 4, expandedNodeIds });
}

function getNodeNamesOfDevices(devices: DeviceResponse[], expandedNodeIds?: string[]) {
  return buildItems(devices, expandedNodeIds).flatMap((item) =>
    item.kind === 'devices' ? item.devices.map(() => item.entry.node.name) : [],
  );
}

test('lists a device under its node', () => {
  expect(getNodeNamesOfDevices([buildDevice({ nodeId: attic.id })])).toEqual(['Attic']);
});

test('lists a device without a known node under the gateway', () => {
  expect(getNodeNamesOfDevices([buildDevice({ nodeId: null })])).toEqual(['Gateway']);
});

test('leaves out offline devices', () => {
  expect(getNodeNamesOfDevices([buildDevice({ nodeId: attic.id, online: false })])).toEqual([]);
});

test.each([
  ['collapsed', [], 12],
  ['expanded', [garage.id], 600],
])('limits the devices of a %s node', (_state, expandedNodeIds, expectedCount) => {
  const devices = Array.from({ length: 600 }, () => buildDevice({ nodeId: garage.id }));

  expect(getNodeNamesOfDevices(devices, expandedNodeIds)).toHaveLength(expectedCount);
});

test('continues the line of a parent past the subtree of an earlier child', () => {
  expect(buildItems([]).map((item) => item.railDepths)).toEqual([[], [0], [0], []]);
});
