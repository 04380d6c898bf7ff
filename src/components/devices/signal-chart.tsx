import type { ReactElement } from 'react';

import { LineChart } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { SignalPoint } from '@/lib/api/generated/models';
import { formatDbm, formatSigned } from '@/lib/text/format-quantity';
import { formatDayAndTime, formatTime } from '@/lib/text/format-time';

const SIGNAL_RANGE_DBM = [-90, -30] as const;

interface SignalChartProps {
  signal: readonly SignalPoint[];
  tone: 'primary' | 'warning';
}

function summarizeSignal(signal: readonly SignalPoint[]): string {
  const levels = signal.flatMap((point) => point.signalDbm ?? []);
  const [weakest, strongest] = [Math.min(...levels), Math.max(...levels)];
  const range =
    weakest === strongest
      ? `steady at ${formatDbm(weakest)}`
      : `${formatSigned(weakest)} to ${formatDbm(strongest)}`;
  return `Last 24 hours: ${range}. Higher is better.`;
}

export function SignalChart({ signal, tone }: SignalChartProps): ReactElement {
  const { now, zone } = useLocationClock();
  const points = signal.map(({ at, signalDbm }) => ({ time: Date.parse(at), value: signalDbm }));

  function formatAxisTime(time: number): string {
    return time === points[0]?.time ? '24 hr ago' : formatTime(time, zone);
  }

  return (
    <LineChart
      points={points}
      tone={tone}
      summary={summarizeSignal(signal)}
      valueRange={SIGNAL_RANGE_DBM}
      formatValue={formatDbm}
      formatAxisValue={formatSigned}
      formatTime={(time) => formatDayAndTime(time, now, zone)}
      formatAxisTime={formatAxisTime}
    />
  );
}
