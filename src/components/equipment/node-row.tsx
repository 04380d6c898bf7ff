import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkIndicator } from '@/components/devices/link-indicator';
import { getNodeTone, NODE_ROLES } from '@/components/topology/node-appearance';
import { ListRow } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import type { NodeResponse } from '@/lib/api/generated/models';
import { formatCount, joinDetails } from '@/lib/text/format-quantity';
import { describeNodeLink } from '@/lib/text/node-text';

export function NodeRow({ node }: { node: NodeResponse }): ReactElement {
  const navigation = useNavigation();
  const isLive = useConnectionStatus() === 'online';
  const tone = isLive ? getNodeTone(node) : 'textMuted';
  const details = joinDetails(
    describeNodeLink(node),
    node.online && formatCount(node.deviceCount, 'device'),
  );

  return (
    <ListRow
      icon={NODE_ROLES[node.role].icon}
      tone={tone}
      title={node.name}
      subtitle={details}
      subtitleTone={tone === 'primary' ? 'textMuted' : tone}
      accessibilityLabel={`${node.name}, ${details}`}
      trailing={
        isLive &&
        node.online &&
        node.role === 'extender' && (
          <LinkIndicator isWired={node.isWired} quality={node.linkQuality} />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('NodeDetail', { nodeId: node.id })}
    />
  );
}
