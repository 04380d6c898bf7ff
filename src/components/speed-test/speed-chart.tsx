import type { ReactElement } from 'react';

import { Card, LineChart } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { usePlanSpeed } from '@/hooks/speed-test/use-speed-settings';
import type { SpeedTestResponse } from '@/lib/api/generated/models';
import { getValueRange } from '@/lib/chart-scale';
import { formatNumber } from '@/lib/text/format-quantity';
import { formatDay, formatDayAndTime, formatShortDate, formatTime } from '@/lib/text/format-time';
import { formatMbps, formatReading, isResult } from '@/lib/text/speed-text';

// Keeps the plan's line off the top grid line.
const PLAN_HEADROOM = 1.1;

/** Charts the download speed of `tests`, which are newest first. One result makes no line. */
export function SpeedChart({
  tests,
}: {
  tests: readonly SpeedTestResponse[];
}): ReactElement | null {
  const planSpeedMbps = usePlanSpeed();
  const { now, zone } = useLocationClock();
  const results = tests.filter(isResult).reverse();
  if (results.length < 2) return null;

  const speeds = results.map(({ downMbps }) => downMbps);
  const range = `${formatReading(Math.min(...speeds))} to ${formatMbps(Math.max(...speeds))}`;
  const isOneDay = new Set(results.map(({ at }) => formatDay(at, now, zone))).size === 1;
  return (
    <Card>
      <LineChart
        points={results.map(({ at, downMbps }) => ({ time: Date.parse(at), value: downMbps }))}
        summary={`Download in the last ${results.length} tests: ${range}`}
        valueRange={getValueRange([...speeds, (planSpeedMbps ?? 0) * PLAN_HEADROOM])}
        formatValue={formatMbps}
        formatAxisValue={(value) => formatNumber(value)}
        formatTime={(time) => formatDayAndTime(time, now, zone)}
        formatAxisTime={(time) => (isOneDay ? formatTime : formatShortDate)(time, zone)}
        reference={
          planSpeedMbps === null
            ? undefined
            : { value: planSpeedMbps, label: `Your plan: ${formatMbps(planSpeedMbps)}` }
        }
      />
    </Card>
  );
}
