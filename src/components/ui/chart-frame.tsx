import { type ReactElement, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing, type Tone, typography, useTheme } from '@/design-system';
import {
  type ChartPoint,
  createScale,
  findNearestPoint,
  getValueRange,
  isMeasured,
  type MeasuredPoint,
  type Range,
} from '@/lib/chart-scale';

import { Text } from './text';

const PLOT_HEIGHT = 120;
// Half a label's height, so that the first and last value labels are centered on their grid lines.
const PLOT_PADDING = typography.micro.lineHeight / 2;

export interface ChartProps {
  /** In ascending order of time. */
  points: readonly ChartPoint[];
  /** What the chart shows, in one sentence. It is the caption and the accessibility label. */
  summary: string;
  formatValue: (value: number) => string;
  formatTime: (time: number) => string;
  formatAxisValue?: (value: number) => string;
  formatAxisTime?: (time: number) => string;
  tone?: Tone;
  /** A dashed horizontal line with a legend. */
  reference?: { value: number; label: string };
  /** Defaults to 0 up to a round number above the largest value. */
  valueRange?: Range;
  /** Defaults to the times of the first and last points. */
  timeRange?: Range;
}

export interface Plot {
  getX: (time: number) => number;
  getY: (value: number) => number;
  baselineY: number;
  width: number;
  color: string;
  selectedPoint: MeasuredPoint | undefined;
}

interface ChartFrameProps extends ChartProps {
  /** The horizontal inset of the first and last points, for a plot of `width` points. */
  getInset: (width: number) => number;
  renderMarks: (plot: Plot) => ReactNode;
}

function getTicks([start, end]: Range): number[] {
  return start === end ? [start] : [start, (start + end) / 2, end];
}

/** The axes, caption and touch reading that `LineChart` and `BarChart` share. */
export function ChartFrame({
  points,
  summary,
  formatValue,
  formatTime,
  formatAxisValue = formatValue,
  formatAxisTime = formatTime,
  tone = 'primary',
  reference,
  valueRange,
  timeRange,
  getInset,
  renderMarks,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedTime, setSelectedTime] = useState<number | null>(null);

  const measuredPoints = points.filter(isMeasured);
  const times = timeRange ?? [points[0]?.time ?? 0, points.at(-1)?.time ?? 0];
  const values =
    valueRange ??
    getValueRange([...measuredPoints.map((point) => point.value), reference?.value ?? 0]);
  const xRange: Range = [getInset(width), width - getInset(width)];
  const baselineY = PLOT_HEIGHT - PLOT_PADDING;
  const scaleValue = createScale(values, [baselineY, PLOT_PADDING]);
  const getY = (value: number): number =>
    Math.min(baselineY, Math.max(PLOT_PADDING, scaleValue(value)));
  const selectedPoint =
    selectedTime === null ? undefined : findNearestPoint(measuredPoints, selectedTime);
  const reading =
    selectedPoint && `${formatValue(selectedPoint.value)} · ${formatTime(selectedPoint.time)}`;

  function selectTouchedPoint(event: GestureResponderEvent): void {
    setSelectedTime(createScale(xRange, times)(event.nativeEvent.locationX));
  }

  return (
    <View style={styles.chart}>
      <Text variant={reading ? 'captionStrong' : 'caption'} color={reading ? 'text' : 'textMuted'}>
        {reading ?? summary}
      </Text>
      <View style={styles.body}>
        <View aria-hidden style={styles.valueAxis}>
          {getTicks(values).map((value) => (
            <AxisLabel key={value} text={formatAxisValue(value)} />
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View
            accessible
            role="img"
            aria-label={summary}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectTouchedPoint}
            onResponderMove={selectTouchedPoint}
            onResponderTerminate={() => setSelectedTime(null)}
            style={styles.plot}
          >
            <Svg width={width} height={PLOT_HEIGHT} style={styles.drawing}>
              {getTicks(values).map((value) => (
                <Line
                  key={value}
                  x2={width}
                  y1={getY(value)}
                  y2={getY(value)}
                  stroke={colors.border}
                />
              ))}
              {width > 0 &&
                renderMarks({
                  getX: createScale(times, xRange),
                  getY,
                  baselineY,
                  width,
                  color: colors[tone],
                  selectedPoint,
                })}
              {reference && (
                <Line
                  x2={width}
                  y1={getY(reference.value)}
                  y2={getY(reference.value)}
                  stroke={colors.textMuted}
                  strokeDasharray="4 4"
                />
              )}
            </Svg>
          </View>
          <View aria-hidden style={[styles.timeAxis, times[0] === times[1] && styles.centered]}>
            {getTicks(times).map((time) => (
              <AxisLabel key={time} text={formatAxisTime(time)} />
            ))}
          </View>
        </View>
      </View>
      {reference && (
        <View style={styles.legend}>
          <Svg width={20} height={2}>
            <Line x2={20} y1={1} y2={1} stroke={colors.textMuted} strokeDasharray="4 4" />
          </Svg>
          <Text variant="micro" color="textMuted">
            {reference.label}
          </Text>
        </View>
      )}
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  body: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1 },
  // The plot must be the touch target, so that `locationX` is relative to it.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  drawing: { position: 'absolute' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
