import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { Text, useAnnouncement } from '@/components/ui';
import { fonts, spacing, type Tone, typography, useTheme } from '@/design-system';
import { formatGaugeTick, getGaugeFraction } from '@/lib/speed-gauge-scale';
import { formatMbps, formatReading } from '@/lib/text/speed-text';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SIZE = 272;
const HEIGHT = 232;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 14;
const ARC_RADIUS = 122;
const TICK_LABEL_RADIUS = 95;
const PLAN_MARKER_REACH = 12;
const START_ANGLE = 0.75 * Math.PI;
const SWEEP_ANGLE = 1.5 * Math.PI;
const ARC_LENGTH = ARC_RADIUS * SWEEP_ANGLE;
// Longer than the polling interval, so the arc never rests between two readings.
const EASING_DURATION_MS = 700;

function getPoint(fraction: number, radius: number): { x: number; y: number } {
  const angle = START_ANGLE + fraction * SWEEP_ANGLE;
  return { x: CENTER + radius * Math.cos(angle), y: CENTER + radius * Math.sin(angle) };
}

const ARC_START = getPoint(0, ARC_RADIUS);
const ARC_END = getPoint(1, ARC_RADIUS);
const ARC_PROPS = {
  d: `M${ARC_START.x} ${ARC_START.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${ARC_END.x} ${ARC_END.y}`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;

interface SpeedGaugeProps {
  speedMbps: number | null;
  ticks: readonly number[];
  planSpeedMbps: number | null;
  status: string;
  tone: Tone;
  /** Shows a spinner while there is no `speedMbps`. */
  isRunning: boolean;
}

export function SpeedGauge({
  speedMbps,
  ticks,
  planSpeedMbps,
  status,
  tone,
  isRunning,
}: SpeedGaugeProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(isRunning ? status : null);
  const targetFraction = getGaugeFraction(speedMbps ?? 0, ticks);
  const fraction = useDerivedValue(() =>
    withTiming(targetFraction, { duration: EASING_DURATION_MS, easing: Easing.out(Easing.cubic) }),
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - fraction.get()) * ARC_LENGTH,
  }));
  const readingLabel = speedMbps === null ? 'no reading' : formatMbps(speedMbps);

  return (
    <View style={styles.gauge}>
      <View accessible role="img" aria-label={`Speed gauge, ${readingLabel}`}>
        <Svg width={SIZE} height={HEIGHT}>
          <Path {...ARC_PROPS} stroke={colors.border} />
          <AnimatedPath
            {...ARC_PROPS}
            stroke={colors[tone]}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={animatedProps}
          />
          {planSpeedMbps !== null && (
            <PlanMarker fraction={getGaugeFraction(planSpeedMbps, ticks)} />
          )}
          {ticks.map((tick) => (
            <SvgText
              key={tick}
              {...getPoint(getGaugeFraction(tick, ticks), TICK_LABEL_RADIUS)}
              dy={typography.micro.fontSize / 3}
              fill={colors.textMuted}
              fontFamily={fonts.medium}
              fontSize={typography.micro.fontSize}
              textAnchor="middle"
            >
              {formatGaugeTick(tick)}
            </SvgText>
          ))}
        </Svg>
        <View style={styles.center}>
          {isRunning && speedMbps === null ? (
            <ActivityIndicator size="large" color={colors[tone]} style={styles.spinner} />
          ) : (
            // The dial has a fixed size, and the metrics below repeat the value in scalable text.
            <Text variant="metric" maxFontSizeMultiplier={1} style={styles.reading}>
              {formatReading(speedMbps)}
            </Text>
          )}
          <Text color="textMuted" maxFontSizeMultiplier={1.3}>
            Mbps
          </Text>
          {planSpeedMbps !== null && (
            <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.3}>
              {`Plan: ${formatReading(planSpeedMbps)}`}
            </Text>
          )}
        </View>
      </View>
      <Text
        variant="captionStrong"
        color={isRunning ? tone : 'textMuted'}
        align="center"
        style={fontScale <= 1 && styles.insetStatus}
      >
        {status}
      </Text>
    </View>
  );
}

export function SpeedGaugeSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.gauge}>
      <Svg width={SIZE} height={HEIGHT}>
        <Path {...ARC_PROPS} stroke={colors.border} />
      </Svg>
    </View>
  );
}

function PlanMarker({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const inner = getPoint(fraction, ARC_RADIUS - PLAN_MARKER_REACH);
  const outer = getPoint(fraction, ARC_RADIUS + PLAN_MARKER_REACH);
  return (
    <Line
      x1={inner.x}
      y1={inner.y}
      x2={outer.x}
      y2={outer.y}
      stroke={colors.text}
      strokeWidth={2}
      strokeLinecap="round"
    />
  );
}

const READING_HEIGHT = 56;

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', paddingBottom: spacing.xs },
  center: { position: 'absolute', top: CENTER - 38, left: 0, right: 0, alignItems: 'center' },
  reading: { fontSize: 48, lineHeight: READING_HEIGHT, letterSpacing: -1 },
  spinner: { height: READING_HEIGHT },
  insetStatus: { marginTop: -typography.captionStrong.lineHeight },
});
