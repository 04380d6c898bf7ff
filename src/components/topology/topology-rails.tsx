import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '@/design-system';
import type { TopologyItem } from '@/lib/topology/topology-items';

export const CARD_GAP = spacing.md;

const LINE_WIDTH = 1.5;
// The rail starts behind the parent's card, above its rounded corner.
const PARENT_OVERLAP = 22;

interface TopologyRailsProps {
  item: TopologyItem;
  /** The horizontal distance between two depths. */
  indent: number;
  isLive: boolean;
}

/** The lines, left of an item, that join extenders to their parents. */
export function TopologyRails({ item, indent, isLive }: TopologyRailsProps): ReactElement {
  const { colors } = useTheme();
  const { depth, children } = item.entry;
  const color = isLive ? colors.primary : colors.textMuted;
  const getLeft = (parentDepth: number): number => (parentDepth + 0.4) * indent;

  return (
    <View style={styles.rails}>
      {item.railDepths.map((railDepth) => (
        <View
          key={railDepth}
          style={[styles.line, styles.rail, { left: getLeft(railDepth), borderColor: color }]}
        />
      ))}
      {item.kind === 'header' && depth > 0 && (
        <View
          style={[
            styles.line,
            styles.elbow,
            { left: getLeft(depth - 1), width: 0.6 * indent, borderColor: color },
          ]}
        />
      )}
      {item.isLast && children.length > 0 && (
        <View style={[styles.line, styles.stub, { left: getLeft(depth), borderColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rails: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', borderLeftWidth: LINE_WIDTH },
  rail: { top: 0, bottom: 0 },
  elbow: {
    top: 0,
    height: CARD_GAP + sizes.row / 2,
    borderBottomWidth: LINE_WIDTH,
    borderBottomLeftRadius: spacing.md,
  },
  stub: { bottom: 0, height: PARENT_OVERLAP },
});
