import type { ReactElement } from 'react';

import { Banner, Card, Separator, SkeletonCard, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { usePlanSpeed } from '@/hooks/speed-test/use-speed-settings';
import type { SpeedTestKind, SpeedTestResponse } from '@/lib/api/generated/models';
import { getGaugeTicks } from '@/lib/speed-gauge-scale';
import { formatDayAndTime } from '@/lib/text/format-time';
import { describeUses, PHASE_LABELS, type SpeedResult } from '@/lib/text/speed-text';

import { SpeedGauge, SpeedGaugeSkeleton } from './speed-gauge';
import { SpeedMetrics } from './speed-metrics';

const EXPLANATIONS: Record<SpeedTestKind, string> = {
  internet: 'Measures the speed from your provider to your gateway, so Wi-Fi doesn’t affect it.',
  wifi: 'Measures the Wi-Fi between your equipment and this phone. Stand where it feels slow.',
};

interface SpeedReadoutProps {
  kind: SpeedTestKind;
  runningTest: SpeedTestResponse | undefined;
  latestResult: SpeedResult | undefined;
}

/** The gauge and the three readings of the running test, or else of the latest result. */
export function SpeedReadout({ kind, runningTest, latestResult }: SpeedReadoutProps): ReactElement {
  const planSpeedMbps = usePlanSpeed();
  const { now, zone } = useLocationClock();
  const isOnline = useConnectionStatus() === 'online';
  const readings = runningTest ? getLiveReadings(runningTest) : latestResult;
  const isUploading = runningTest?.phase === 'upload';
  const result = runningTest ? undefined : latestResult;

  function describeStatus(): string {
    if (runningTest) return isOnline ? PHASE_LABELS[runningTest.phase] : 'Reconnecting…';
    return result ? formatDayAndTime(result.at, now, zone) : 'Not tested yet';
  }

  return (
    <>
      <SpeedGauge
        speedMbps={(isUploading ? readings?.upMbps : readings?.downMbps) ?? null}
        ticks={getGaugeTicks([planSpeedMbps, latestResult?.downMbps, readings?.downMbps])}
        planSpeedMbps={planSpeedMbps}
        status={describeStatus()}
        tone={isUploading ? 'info' : 'primary'}
        isRunning={runningTest !== undefined}
      />
      <Card>
        <SpeedMetrics {...readings} />
        <Separator />
        {result?.isEstimate && (
          <Banner
            tone="info"
            title="Estimate"
            message="Your equipment reports the Wi-Fi link’s rate instead of measuring it. Real speeds are usually lower."
          />
        )}
        <Text color={result ? 'text' : 'textMuted'}>
          {result ? describeUses(result) : EXPLANATIONS[kind]}
        </Text>
      </Card>
    </>
  );
}

export function SpeedReadoutSkeleton(): ReactElement {
  return (
    <>
      <SpeedGaugeSkeleton />
      <SkeletonCard height={110} />
    </>
  );
}

function getLiveReadings(test: SpeedTestResponse): SpeedTestResponse {
  return test.phase === 'upload'
    ? { ...test, upMbps: test.liveMbps }
    : { ...test, downMbps: test.liveMbps };
}
