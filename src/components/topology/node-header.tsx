import type { ReactElement } from 'react';

import { LinkIndicator } from '@/components/devices/link-indicator';
import { ListRow, StatusPill } from '@/components/ui';
import type { NodeResponse } from '@/lib/api/generated/models';
import { formatCount, joinDetails } from '@/lib/format-quantity';
import type { TreeEntry } from '@/lib/node-tree';
import { SIGNAL_QUALITIES } from '@/lib/signal-quality';

import { getNodeTone, NODE_ROLES } from './node-appearance';

function describeUplink({ isWired, linkQuality }: NodeResponse, parent: NodeResponse): string {
  if (isWired) return `Wired to ${parent.name}`;
  return `${linkQuality ? SIGNAL_QUALITIES[linkQuality].label : 'Wireless'} link to ${parent.name}`;
}

function renderStatus({ node, parent }: TreeEntry): ReactElement | undefined {
  if (!node.online) return <StatusPill label="Offline" tone="danger" />;
  return parent ? <LinkIndicator isWired={node.isWired} quality={node.linkQuality} /> : undefined;
}

interface NodeHeaderProps {
  entry: TreeEntry;
  isLive: boolean;
}

export function NodeHeader({ entry, isLive }: NodeHeaderProps): ReactElement {
  const { node, parent } = entry;
  const role = NODE_ROLES[node.role];
  const facts = joinDetails(role.label, node.online && formatCount(node.deviceCount, 'device'));

  return (
    <ListRow
      icon={role.icon}
      tone={isLive ? getNodeTone(node) : 'textMuted'}
      title={node.name}
      subtitle={parent && node.online ? `${facts}\n${describeUplink(node, parent.node)}` : facts}
      trailing={renderStatus(entry)}
    />
  );
}
