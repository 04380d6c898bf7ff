import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { isMeasured } from '@/lib/chart-scale';

import { ChartFrame, type ChartProps, type Plot } from './chart-frame';

const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;

/** One bar for each of `points`, which must be evenly spaced in time. */
export function BarChart(props: ChartProps): ReactElement {
  const slotCount = Math.max(1, props.points.length);

  function renderBars({
    getX,
    getY,
    baselineY,
    width,
    color,
    selectedPoint,
  }: Plot): ReactElement[] {
    const barWidth = Math.min(MAX_BAR_WIDTH, (width / slotCount) * BAR_WIDTH_FRACTION);
    return props.points.filter(isMeasured).map((point) => {
      const height = point.value > 0 ? Math.max(MIN_BAR_HEIGHT, baselineY - getY(point.value)) : 0;
      const isDimmed = selectedPoint !== undefined && selectedPoint.time !== point.time;
      return (
        <Rect
          key={point.time}
          x={getX(point.time) - barWidth / 2}
          y={baselineY - height}
          width={barWidth}
          height={height}
          rx={2}
          fill={color}
          fillOpacity={isDimmed ? 0.35 : 1}
        />
      );
    });
  }

  return (
    <ChartFrame {...props} getInset={(width) => width / slotCount / 2} renderMarks={renderBars} />
  );
}
