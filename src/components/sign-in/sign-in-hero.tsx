import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { SignalRings } from '@/components/illustrations/signal-rings';
import { Icon, Logo, type IconName } from '@/components/ui';
import { getTint, spacing, useTheme, type Tone } from '@/design-system';

const FORM_HEIGHT = 520;
const MESSAGE_HEIGHT = 90;
const MIN_SIZE = 140;

// Coordinates are in a square of this size, measured from its center.
const VIEW_SIZE = 312;
const RING_RADII = [62, 108, 154];
const DEVICES: { icon: IconName; tone: Tone; x: number; y: number }[] = [
  { icon: 'cellphone', tone: 'primary', x: -105, y: -74 },
  { icon: 'television', tone: 'info', x: 107, y: -86 },
  { icon: 'controller-classic-outline', tone: 'info', x: -97, y: 86 },
  { icon: 'laptop', tone: 'primary', x: 117, y: 62 },
];

/** The Trellis mark at the center of a home's devices, sized to leave room for the form. */
export function SignInHero({ isCompact }: { isCompact: boolean }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const freeHeight = height - FORM_HEIGHT - (isCompact ? MESSAGE_HEIGHT : 0);
  const size = Math.min(VIEW_SIZE, width - 2 * spacing.xl, freeHeight);
  const scale = size / VIEW_SIZE;

  if (size < MIN_SIZE) {
    return <Logo size={56} />;
  }
  return (
    <View aria-hidden style={[styles.centered, styles.hero, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}
      >
        <SignalRings x={0} y={0} radii={RING_RADII} tone="primary" />
        {DEVICES.map(({ icon, tone, x, y }) => (
          <G key={icon}>
            <Line
              x2={x}
              y2={y}
              stroke={colors.primary}
              strokeWidth={1.5}
              strokeDasharray="1 6"
              strokeLinecap="round"
            />
            <Circle cx={x} cy={y} r={27} fill={getTint(tone)} />
            <Circle
              cx={x}
              cy={y}
              r={20}
              fill={colors.surface}
              stroke={colors[tone]}
              strokeWidth={1.5}
            />
          </G>
        ))}
      </Svg>
      {DEVICES.map(({ icon, tone, x, y }) => (
        <View
          key={icon}
          style={[
            StyleSheet.absoluteFill,
            styles.centered,
            { transform: [{ translateX: x * scale }, { translateY: y * scale }] },
          ]}
        >
          <Icon name={icon} size={20 * scale} color={tone} />
        </View>
      ))}
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Logo size={72 * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'center', marginVertical: spacing.md, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
