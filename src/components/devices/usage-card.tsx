import type { ReactElement } from 'react';

import { BarChart, Card, CardHeader, Metric, MetricRow } from '@/components/ui';
import type { UsageDay } from '@/lib/api/generated/models';
import { formatBytes } from '@/lib/text/format-quantity';
import { formatShortDate } from '@/lib/text/format-time';

function sumBytes(
  days: readonly UsageDay[],
  direction: 'downloadedBytes' | 'uploadedBytes',
): number {
  return days.reduce((total, day) => total + day[direction], 0);
}

// A date without a time parses as midnight UTC, so it is formatted at a UTC offset of 0.
function formatUsageDay(time: number): string {
  return formatShortDate(time, 0);
}

function ByteMetric({ label, byteCount }: { label: string; byteCount: number }): ReactElement {
  const [value = '', unit] = formatBytes(byteCount).split(' ');
  return <Metric label={label} value={value} unit={unit} />;
}

export function UsageCard({ usage }: { usage: readonly UsageDay[] }): ReactElement {
  const points = usage.map((day) => ({
    time: Date.parse(day.day),
    value: day.downloadedBytes + day.uploadedBytes,
  }));
  const downloadedBytes = sumBytes(usage, 'downloadedBytes');
  const uploadedBytes = sumBytes(usage, 'uploadedBytes');

  return (
    <Card>
      <CardHeader title="Data use" />
      <MetricRow>
        <ByteMetric label="Today" byteCount={points.at(-1)?.value ?? 0} />
        <ByteMetric
          label={`Last ${usage.length} days`}
          byteCount={downloadedBytes + uploadedBytes}
        />
      </MetricRow>
      <BarChart
        points={points}
        summary={`${formatBytes(downloadedBytes)} downloaded and ${formatBytes(uploadedBytes)} uploaded.`}
        formatValue={formatBytes}
        formatTime={formatUsageDay}
      />
    </Card>
  );
}
