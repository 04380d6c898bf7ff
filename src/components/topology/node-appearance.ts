import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';
import type { MeshStatus } from '@/hooks/equipment/use-mesh-status';
import type { NodeResponse, NodeRole } from '@/lib/api/generated/models';
import { formatCount } from '@/lib/text/format-quantity';

export const NODE_ROLES: Record<NodeRole, { label: string; icon: IconName }> = {
  gateway: { label: 'Gateway', icon: 'router-wireless' },
  extender: { label: 'Extender', icon: 'access-point' },
};

export const MESH_STATUSES: Record<MeshStatus, { label: string; tone: Tone; icon: IconName }> = {
  live: { label: 'Live', tone: 'primary', icon: 'web' },
  stale: { label: 'Not live', tone: 'textMuted', icon: 'web' },
  offline: { label: 'Offline', tone: 'danger', icon: 'web-off' },
};

export function getNodeTone(node: NodeResponse): Tone {
  if (!node.online) return 'danger';
  return node.linkQuality === 'weak' ? 'warning' : 'primary';
}

/** Returns "offline", "8 devices" or "8 devices, weak link". */
export function describeNodeStatus(node: NodeResponse): string {
  if (!node.online) return 'offline';
  const deviceCount = formatCount(node.deviceCount, 'device');
  return node.linkQuality === 'weak' ? `${deviceCount}, weak link` : deviceCount;
}
