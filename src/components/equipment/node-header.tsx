import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExtenderIllustration } from '@/components/illustrations/extender-illustration';
import { GatewayIllustration } from '@/components/illustrations/gateway-illustration';
import { getNodeTone } from '@/components/topology/node-appearance';
import { StatusPill, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { spacing } from '@/design-system';
import type { NodeResponse } from '@/lib/api/generated/models';
import { describeNodeLink } from '@/lib/text/node-text';

const ILLUSTRATION_HEIGHT = 132;

export function NodeHeader({ node }: { node: NodeResponse }): ReactElement {
  const isLive = useConnectionStatus() === 'online';
  const tone = isLive ? getNodeTone(node) : 'textMuted';
  const onlineLabel = isLive ? 'Online' : 'Was online';
  const light = node.online ? (node.ledState ?? 'white') : 'off';

  return (
    <View style={styles.header}>
      {node.role === 'gateway' ? (
        <GatewayIllustration light={light} tone={tone} height={ILLUSTRATION_HEIGHT} />
      ) : (
        <ExtenderIllustration light={light} tone={tone} height={ILLUSTRATION_HEIGHT} />
      )}
      <Text variant="title" align="center" style={styles.name}>
        {node.name}
      </Text>
      <StatusPill label={node.online ? onlineLabel : describeNodeLink(node)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  name: { maxWidth: '100%' },
});
