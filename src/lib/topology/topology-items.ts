import type { DeviceResponse } from '@/lib/api/generated/models';

import type { TreeEntry } from './node-tree';

const COLLAPSED_DEVICE_COUNT = 12;

interface NodeItem {
  key: string;
  entry: TreeEntry;
  /** The depths of the nodes whose line to a later child passes this item. */
  railDepths: number[];
  /** Whether the item ends its node's card. */
  isLast: boolean;
}

/** A slice of a node's card. The map is a flat list of them, so that it can be virtualized. */
export type TopologyItem = NodeItem &
  (
    | { kind: 'header' }
    | { kind: 'devices'; devices: DeviceResponse[] }
    | { kind: 'toggle'; deviceCount: number; isExpanded: boolean }
  );

interface TopologyOptions {
  columnCount: number;
  expandedNodeIds: readonly string[];
}

/** Returns the items for `entries`, the result of `buildNodeTree`, and the online `devices`. */
export function buildTopologyItems(
  entries: readonly TreeEntry[],
  devices: readonly DeviceResponse[],
  { columnCount, expandedNodeIds }: TopologyOptions,
): TopologyItem[] {
  const devicesByNodeId = groupOnlineDevices(entries, devices);

  return entries.flatMap((entry) => {
    const nodeId = entry.node.id;
    const nodeDevices = devicesByNodeId.get(nodeId) ?? [];
    const isExpanded = expandedNodeIds.includes(nodeId);
    const shownDevices = isExpanded ? nodeDevices : nodeDevices.slice(0, COLLAPSED_DEVICE_COUNT);
    const common = { entry, railDepths: getRailDepths(entry), isLast: false };

    const items: TopologyItem[] = [{ ...common, key: nodeId, kind: 'header' }];
    for (let index = 0; index < shownDevices.length; index += columnCount) {
      items.push({
        ...common,
        key: `${nodeId} ${index}`,
        kind: 'devices',
        devices: shownDevices.slice(index, index + columnCount),
      });
    }
    if (nodeDevices.length > COLLAPSED_DEVICE_COUNT) {
      items.push({
        ...common,
        key: `${nodeId} toggle`,
        kind: 'toggle',
        deviceCount: nodeDevices.length,
        isExpanded,
      });
    }
    return items.map((item, index) => ({ ...item, isLast: index === items.length - 1 }));
  });
}

/** A device whose node is unknown is listed under the gateway, through which all traffic passes. */
function groupOnlineDevices(
  entries: readonly TreeEntry[],
  devices: readonly DeviceResponse[],
): Map<string | null, DeviceResponse[]> {
  const groups = new Map<string | null, DeviceResponse[]>(entries.map(({ node }) => [node.id, []]));
  const [gatewayDevices] = groups.values();
  for (const device of devices) {
    if (device.online) (groups.get(device.nodeId) ?? gatewayDevices)?.push(device);
  }
  return groups;
}

function getRailDepths(entry: TreeEntry): number[] {
  const { parent } = entry;
  if (!parent) return [];
  return parent.children.at(-1) === entry
    ? getRailDepths(parent)
    : [...getRailDepths(parent), parent.depth];
}
