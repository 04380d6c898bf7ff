import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { Position } from '@/lib/topology/mini-topology-layout';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DASH_LENGTH = 2;
const DASH_PERIOD = 7;

interface TopologyLinkProps {
  from: Position;
  to: Position;
  color: string;
  /** A cable is a solid line; a wireless link is dashed. */
  isWired: boolean;
  isCurved: boolean;
  /** Repeats from 0 to 1 to move the dashes. Without it they stand still. */
  flowProgress?: SharedValue<number>;
}

export function TopologyLink({
  from,
  to,
  color,
  isWired,
  isCurved,
  flowProgress,
}: TopologyLinkProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: -(flowProgress?.get() ?? 0) * DASH_PERIOD,
  }));
  const middleX = (from.x + to.x) / 2;
  const path = isCurved
    ? `M${from.x} ${from.y}C${middleX} ${from.y} ${middleX} ${to.y} ${to.x} ${to.y}`
    : `M${from.x} ${from.y}L${to.x} ${to.y}`;
  const strokeProps = {
    d: path,
    stroke: color,
    strokeWidth: 1.75,
    strokeLinecap: 'round',
    fill: 'none',
  } as const;

  if (isWired) return <Path {...strokeProps} />;
  return (
    <AnimatedPath
      {...strokeProps}
      strokeOpacity={0.8}
      strokeDasharray={[DASH_LENGTH, DASH_PERIOD - DASH_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}
