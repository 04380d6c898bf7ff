import type { ReactElement } from 'react';

import { Metric, MetricRow } from '@/components/ui';
import type { SpeedTestResponse } from '@/lib/api/generated/models';
import { formatReading } from '@/lib/text/speed-text';

type SpeedMetricsProps = Partial<Pick<SpeedTestResponse, 'downMbps' | 'upMbps' | 'latencyMs'>>;

export function SpeedMetrics({ downMbps, upMbps, latencyMs }: SpeedMetricsProps): ReactElement {
  return (
    <MetricRow>
      <Metric label="Download" value={formatReading(downMbps)} unit="Mbps" />
      <Metric label="Upload" value={formatReading(upMbps)} unit="Mbps" />
      <Metric label="Latency" value={formatReading(latencyMs)} unit="ms" />
    </MetricRow>
  );
}
