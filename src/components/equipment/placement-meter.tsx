import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { ExtenderShape } from '@/components/illustrations/extender-shape';
import { Illustration } from '@/components/illustrations/illustration';
import { Card, StatusPill, Text, useAnnouncement } from '@/components/ui';
import { spacing, useTheme } from '@/design-system';
import type { NodeResponse } from '@/lib/api/generated/models';
import { haptics } from '@/lib/haptics';
import { SIGNAL_QUALITIES } from '@/lib/signal-quality';
import { formatDbm, joinDetails } from '@/lib/text/format-quantity';
import { describeNodeLink } from '@/lib/text/node-text';

import { getPlacementAdvice } from './placement-advice';

const LEVELS = [1, 2, 3, 4];
const ARC_RADIUS = 124;
// The share of each segment's angle that is left empty at either end.
const SEGMENT_GAP = 0.14;

function getArcPoint(position: number): string {
  const angle = (Math.PI * position) / LEVELS.length;
  return `${-ARC_RADIUS * Math.cos(angle)} ${-ARC_RADIUS * Math.sin(angle)}`;
}

function getSegmentPath(level: number): string {
  const start = getArcPoint(level - 1 + SEGMENT_GAP);
  return `M${start}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${getArcPoint(level - SEGMENT_GAP)}`;
}

interface PlacementMeterProps {
  /** An online extender. */
  node: NodeResponse;
  parentName: string;
  /** False while `node` is an earlier reading. */
  isLive: boolean;
}

export function PlacementMeter({ node, parentName, isLive }: PlacementMeterProps): ReactElement {
  const { colors } = useTheme();
  const quality = node.linkQuality && SIGNAL_QUALITIES[node.linkQuality];
  const filledCount = quality?.level ?? (node.isWired ? LEVELS.length : 0);
  const tone = isLive ? (quality?.tone ?? 'primary') : 'textMuted';

  // The user is looking at the extender, not at the phone.
  useEffect(() => haptics.impact(), [filledCount]);
  useAnnouncement(describeNodeLink(node));

  return (
    <Card style={styles.card}>
      <StatusPill label={isLive ? 'Live' : 'Not live'} tone={isLive ? 'primary' : 'textMuted'} />
      <Illustration
        description={`${filledCount} of ${LEVELS.length} bars`}
        viewBox="-140 -140 280 148"
        height={156}
      >
        {LEVELS.map((level) => (
          <Path
            key={level}
            d={getSegmentPath(level)}
            fill="none"
            stroke={level <= filledCount ? colors[tone] : colors.surfaceRaised}
            strokeWidth={18}
            strokeLinecap="round"
          />
        ))}
        <ExtenderShape x={0} y={-40} scale={0.72} light="white" />
      </Illustration>
      <View style={styles.reading}>
        <Text variant="title" color={tone} align="center">
          {describeNodeLink(node)}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {joinDetails(`To ${parentName}`, node.signalDbm !== null && formatDbm(node.signalDbm))}
        </Text>
      </View>
      <Text align="center">{getPlacementAdvice(node, parentName)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: spacing.xl },
  reading: { alignSelf: 'stretch' },
});
