import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';
import type { NodeResponse, NodeRole } from '@/lib/api/generated/models';
import { formatCount } from '@/lib/format-quantity';

export const NODE_ROLES: Record<NodeRole, { label: string; icon: IconName }> = {
  gateway: { label: 'Gateway', icon: 'router-wireless' },
  extender: { label: 'Extender', icon: 'access-point' },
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
