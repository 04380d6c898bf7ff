import { NODE_ROLES } from '@/components/topology/node-appearance';
import type { NodeResponse, SignalQuality } from '@/lib/api/generated/models';

const QUALITY_ADVICE: Record<SignalQuality, (parentName: string) => string> = {
  excellent: () =>
    'A great spot. If a far room is still slow, you can move it a little farther out.',
  good: () => 'A good spot. You can leave it here.',
  fair: (parentName) => `It works here, but would be faster a little closer to ${parentName}.`,
  weak: (parentName) =>
    `Move it about halfway closer to ${parentName}, out in the open and away from metal and thick walls.`,
};

export function getParentName(node: NodeResponse, nodes: readonly NodeResponse[]): string {
  const parent = nodes.find(({ id }) => id === node.parentId);
  return parent && parent.name !== NODE_ROLES.gateway.label ? parent.name : 'your gateway';
}

/** Says whether an online extender should be moved. */
export function getPlacementAdvice(node: NodeResponse, parentName: string): string {
  if (node.isWired) return 'It’s connected by cable, so distance doesn’t affect its link.';
  return node.linkQuality
    ? QUALITY_ADVICE[node.linkQuality](parentName)
    : 'It’s connected, but your gateway doesn’t report how strong the link is.';
}
