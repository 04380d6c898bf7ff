import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { type MeasuredPoint, splitAtGaps } from '@/lib/chart-scale';

import { ChartFrame, type ChartProps, type Plot } from './chart-frame';

const MARKER_RADIUS = 4;

function renderRun(
  run: MeasuredPoint[],
  { getX, getY, baselineY, color }: Plot,
): ReactElement | null {
  const [firstPoint] = run;
  if (!firstPoint) return null;
  const startX = getX(firstPoint.time);
  if (run.length === 1)
    return (
      <Circle key={firstPoint.time} cx={startX} cy={getY(firstPoint.value)} r={2.5} fill={color} />
    );

  const linePath = `M${run.map((point) => `${getX(point.time)} ${getY(point.value)}`).join('L')}`;
  return (
    <G key={firstPoint.time}>
      <Path d={`${linePath}V${baselineY}H${startX}Z`} fill={color} fillOpacity={0.12} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function renderSelection({
  getX,
  getY,
  baselineY,
  color,
  selectedPoint,
}: Plot): ReactElement | null {
  if (!selectedPoint) return null;
  const x = getX(selectedPoint.time);
  return (
    <G>
      <Line x1={x} x2={x} y2={baselineY} stroke={color} strokeOpacity={0.5} />
      <Circle cx={x} cy={getY(selectedPoint.value)} r={MARKER_RADIUS} fill={color} />
    </G>
  );
}

/** A line over time. A point whose value is null breaks the line. */
export function LineChart(props: ChartProps): ReactElement {
  return (
    <ChartFrame
      {...props}
      getInset={() => MARKER_RADIUS}
      renderMarks={(plot) => (
        <>
          {splitAtGaps(props.points).map((run) => renderRun(run, plot))}
          {renderSelection(plot)}
        </>
      )}
    />
  );
}
