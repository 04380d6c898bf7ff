import type { ReactElement } from 'react';

import { BarChart, Card, LineChart } from '@/components/ui';
import type { Tone } from '@/design-system';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { AlertEvidence } from '@/lib/api/generated/models';
import { formatCount, formatDbm, formatNumber, formatSigned } from '@/lib/text/format-quantity';
import { formatDay, formatDayAndTime, formatShortDate, formatTime } from '@/lib/text/format-time';
import { formatMbps } from '@/lib/text/speed-text';

const SIGNAL_RANGE_DBM = [-90, -40] as const;

function summarizeSignal(levels: readonly number[], threshold: number | null): string {
  const latest = levels.at(-1) ?? 0;
  const prefix = threshold !== null && latest < threshold ? 'Weak signal' : 'Signal';
  return `${prefix} at the last reading: ${formatDbm(latest)}.`;
}

interface EvidenceChartProps {
  evidence: AlertEvidence;
  tone: Tone;
}

export function EvidenceChart({ evidence, tone }: EvidenceChartProps): ReactElement {
  const { now, zone } = useLocationClock();
  const { kind, threshold } = evidence;
  const values = evidence.points.flatMap((point) => point.value ?? []);
  const commonProps = {
    tone,
    points: evidence.points.map(({ at, value }) => ({ time: Date.parse(at), value })),
    formatTime: (time: number) => formatDayAndTime(time, now, zone),
  };
  const createReference = (describe: (value: number) => string) =>
    threshold === null ? undefined : { value: threshold, label: describe(threshold) };

  return (
    <Card>
      {kind === 'signal_dbm' && (
        <LineChart
          {...commonProps}
          summary={summarizeSignal(values, threshold)}
          valueRange={SIGNAL_RANGE_DBM}
          reference={createReference((value) => `Weak below ${formatDbm(value)}`)}
          formatValue={formatDbm}
          formatAxisValue={formatSigned}
          // The axis spans 24 hours, so a time at its start would repeat the one at its end.
          formatAxisTime={(time) =>
            time === commonProps.points[0]?.time
              ? formatDay(time, now, zone)
              : formatTime(time, zone)
          }
        />
      )}
      {kind === 'download_mbps' && (
        <LineChart
          {...commonProps}
          summary={`Download speed in your last ${formatCount(values.length, 'test')}.`}
          reference={createReference((value) => `Slow below ${formatMbps(value)}`)}
          formatValue={formatMbps}
          formatAxisValue={formatNumber}
          formatAxisTime={(time) => formatShortDate(time, zone)}
        />
      )}
      {kind === 'disconnection_count' && (
        <BarChart
          {...commonProps}
          summary={`The connection dropped ${formatCount(
            values.reduce((total, count) => total + count, 0),
            'time',
          )}.`}
          formatValue={(count) => formatCount(count, 'drop')}
          formatAxisValue={(count) => (Number.isInteger(count) ? String(count) : '')}
          formatAxisTime={(time) => formatTime(time, zone)}
        />
      )}
    </Card>
  );
}
