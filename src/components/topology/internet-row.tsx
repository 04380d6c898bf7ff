import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, StatusPill, Text } from '@/components/ui';
import { sizes, spacing, useTheme } from '@/design-system';
import type { MeshStatus } from '@/hooks/equipment/use-mesh-status';

import { MESH_STATUSES } from './node-appearance';
import { CARD_GAP } from './topology-rails';

// Aligns the icon with the gateway's, which is inside a card with a 1-point border.
const ICON_LEFT = spacing.lg + 1;

export function InternetRow({ status }: { status: MeshStatus }): ReactElement {
  const { colors } = useTheme();
  const { label, tone, icon } = MESH_STATUSES[status];
  return (
    <View>
      <View accessible style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="bodyStrong" style={styles.title}>
          Internet
        </Text>
        <StatusPill label={status === 'live' ? 'Online' : label} tone={tone} />
      </View>
      <View style={[styles.link, { backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: ICON_LEFT },
  title: { flex: 1 },
  link: { width: 1.5, height: CARD_GAP, marginLeft: ICON_LEFT + sizes.tile / 2 },
});
