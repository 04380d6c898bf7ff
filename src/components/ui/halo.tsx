import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getTint, type Tone, useTheme } from '@/design-system';

const RINGS = [
  { radius: 49, strokeOpacity: 0.12 },
  { radius: 39, strokeOpacity: 0.22 },
  { radius: 29, strokeOpacity: 0.36 },
];

interface HaloProps {
  children: ReactNode;
  size?: number;
  tone?: Tone;
}

/** Concentric rings behind an icon or an illustration. */
export function Halo({ children, size = 168, tone = 'primary' }: HaloProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.halo, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {RINGS.map((ring) => (
            <Circle
              key={ring.radius}
              r={ring.radius}
              fill={getTint(tone, 0.05)}
              stroke={colors[tone]}
              strokeOpacity={ring.strokeOpacity}
              strokeWidth={100 / size}
            />
          ))}
        </Svg>
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
