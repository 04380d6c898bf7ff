import type { NodeResponse } from '@/lib/api/generated/models';
import { SIGNAL_QUALITIES } from '@/lib/signal-quality';

/** An extender that was claimed, and that the gateway has never reported. */
export function isAwaitingJoin(node: NodeResponse): boolean {
  return node.role === 'extender' && !node.online && node.offlineSince === null;
}

/** Returns the state of the node's link in words, such as "Good link". */
export function describeNodeLink(node: NodeResponse): string {
  if (!node.online) return isAwaitingJoin(node) ? 'Not connected yet' : 'Offline';
  if (node.role === 'gateway') return 'Online';
  if (node.isWired) return 'Wired link';
  return node.linkQuality ? `${SIGNAL_QUALITIES[node.linkQuality].label} link` : 'Online';
}
