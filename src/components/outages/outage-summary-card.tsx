import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { QueryContent } from '@/components/status/query-content';
import { BarChart, Card, CardHeader, Metric, MetricRow, SkeletonCard, Text } from '@/components/ui';
import { useOutageSummary } from '@/hooks/history/use-outages';
import type { OutageSummary } from '@/lib/api/generated/models';
import { formatNumber } from '@/lib/text/format-quantity';
import { formatDuration, formatShortDate } from '@/lib/text/format-time';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

export function OutageSummaryCard({ isOngoing }: { isOngoing: boolean }): ReactElement {
  return (
    <QueryContent query={useOutageSummary(isOngoing)} skeleton={<SkeletonCard height={280} />}>
      {(summary) => (
        <Card>
          <CardHeader title="Last 30 days" />
          {summary.outageCount === 0 ? (
            <Text color="textMuted">No power or provider outages.</Text>
          ) : (
            <>
              <MetricRow>
                <Metric label="Outages" value={formatNumber(summary.outageCount)} />
                <Metric label="Time offline" value={formatDuration(summary.offlineSeconds)} />
              </MetricRow>
              <DailyChart summary={summary} />
            </>
          )}
        </Card>
      )}
    </QueryContent>
  );
}

function DailyChart({ summary }: { summary: OutageSummary }): ReactElement {
  // The axis has round values in the unit of the points.
  const isInHours = summary.days.some((day) => day.offlineSeconds > 2 * SECONDS_PER_HOUR);
  const unitSeconds = isInHours ? SECONDS_PER_HOUR : SECONDS_PER_MINUTE;
  return (
    <BarChart
      tone="danger"
      points={summary.days.map(({ day, offlineSeconds }) => ({
        time: parseISO(day).getTime(),
        value: offlineSeconds / unitSeconds,
      }))}
      summary={`The longest outage lasted ${formatDuration(summary.longestSeconds)}.`}
      formatValue={(value) =>
        value === 0 ? 'No outages' : formatDuration(Math.round(value * unitSeconds))
      }
      formatAxisValue={(value) => `${value} ${isInHours ? 'hr' : 'min'}`}
      formatTime={formatShortDate}
    />
  );
}
