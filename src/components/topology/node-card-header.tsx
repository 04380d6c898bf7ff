import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkIndicator } from '@/components/devices/link-indicator';
import { ListRow } from '@/components/ui';
import { formatCount, joinDetails } from '@/lib/text/format-quantity';
import { describeNodeLink } from '@/lib/text/node-text';
import type { TreeEntry } from '@/lib/topology/node-tree';

import { getNodeTone, NODE_ROLES } from './node-appearance';

function describeNode({ node, parent }: TreeEntry): string {
  const role = NODE_ROLES[node.role].label;
  const status = node.online ? formatCount(node.deviceCount, 'device') : describeNodeLink(node);
  // A default name, such as "Extender 2", already states the role.
  const facts = joinDetails(!node.name.startsWith(role) && role, status);
  const hasKnownLink = node.online && (node.isWired || node.linkQuality !== null);
  return parent && hasKnownLink
    ? `${facts}\n${describeNodeLink(node)} to ${parent.node.name}`
    : facts;
}

interface NodeCardHeaderProps {
  entry: TreeEntry;
  isLive: boolean;
}

export function NodeCardHeader({ entry, isLive }: NodeCardHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { node, parent } = entry;
  const details = describeNode(entry);

  return (
    <ListRow
      icon={NODE_ROLES[node.role].icon}
      tone={isLive ? getNodeTone(node) : 'textMuted'}
      title={node.name}
      subtitle={details}
      accessibilityLabel={`${node.name}, ${details}`}
      trailing={
        isLive &&
        parent &&
        node.online && <LinkIndicator isWired={node.isWired} quality={node.linkQuality} />
      }
      hasChevron
      onPress={() => navigation.navigate('NodeDetail', { nodeId: node.id })}
    />
  );
}
