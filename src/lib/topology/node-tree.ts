import type { NodeResponse } from '@/lib/api/generated/models';

export interface TreeEntry {
  node: NodeResponse;
  /** Null for the gateway. */
  parent: TreeEntry | null;
  children: TreeEntry[];
  depth: number;
}

/**
 * Returns the gateway and its descendants in depth-first order. An extender that no path joins to
 * the gateway, such as an offline one whose parent was removed, becomes the gateway's child.
 */
export function buildNodeTree(nodes: readonly NodeResponse[]): TreeEntry[] {
  const gateway = nodes.find((node) => node.role === 'gateway');
  if (!gateway) return [];

  const entries: TreeEntry[] = [];
  const unvisitedNodes = new Set(nodes);

  function visitNode(node: NodeResponse, parent: TreeEntry | null): TreeEntry {
    const entry: TreeEntry = { node, parent, children: [], depth: parent ? parent.depth + 1 : 0 };
    unvisitedNodes.delete(node);
    entries.push(entry);
    parent?.children.push(entry);
    for (const candidate of unvisitedNodes) {
      if (candidate.parentId === node.id) visitNode(candidate, entry);
    }
    return entry;
  }

  const root = visitNode(gateway, null);
  for (const node of unvisitedNodes) visitNode(node, root);
  return entries;
}
