import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing, useTheme } from '@/design-system';

import { Card } from './card';
import { ListGroup } from './list-group';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius: borderRadius = radius.tile,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceRaised }} />;
}

/** Pulses its `Skeleton` shapes together, and presents them to screen readers as one element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.tile} height={sizes.tile} />
            <View style={styles.lines}>
              <Skeleton width={`${45 + ((index * 17) % 25)}%`} height={13} />
              <Skeleton width={`${25 + ((index * 11) % 20)}%`} height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

/** A card with two lines of text above a block of `height` points. */
export function SkeletonCard({ height }: { height: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="55%" height={18} />
        <Skeleton width="35%" height={11} />
        <Skeleton height={height} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
