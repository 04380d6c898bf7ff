import { type ReactElement, useState } from 'react';

import { DiagnosisCard } from '@/components/speed-test/diagnosis-card';
import { PlanSpeedRow } from '@/components/speed-test/plan-speed-row';
import { RecentTests } from '@/components/speed-test/recent-tests';
import { SpeedReadout, SpeedReadoutSkeleton } from '@/components/speed-test/speed-readout';
import {
  AlreadyRunningBanner,
  FailureBanner,
  StartErrorBanner,
} from '@/components/speed-test/speed-test-notice';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Button, ListGroup, Screen, SegmentedControl } from '@/components/ui';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useSpeedSettings } from '@/hooks/speed-test/use-speed-settings';
import {
  useRunningSpeedTest,
  useSpeedTests,
  useStartSpeedTest,
} from '@/hooks/speed-test/use-speed-tests';
import { useManagement } from '@/hooks/use-management';
import { SpeedTestKind } from '@/lib/api/generated/models';
import { isResult, KIND_LABELS } from '@/lib/text/speed-text';

const KIND_OPTIONS = Object.values(SpeedTestKind).map((value) => ({
  value,
  label: KIND_LABELS[value],
}));

export function SpeedTestScreen(): ReactElement {
  const [kind, setKind] = useState<SpeedTestKind>('internet');
  const otherKind = kind === 'internet' ? 'wifi' : 'internet';
  const query = useSpeedTests(kind);
  const tests = query.data ?? [];
  const otherTests = useSpeedTests(otherKind).data ?? [];
  const settings = useSpeedSettings().data;
  const runningTest = useRunningSpeedTest([...tests, ...otherTests]);
  const start = useStartSpeedTest();
  // The newest test at the time of the last start request.
  const [precedingTestId, setPrecedingTestId] = useState<string>();
  const { isEnabled } = useManagement();
  const refreshLocation = useRefreshLocation();

  const isRunning = runningTest?.kind === kind;
  const latestResult = tests.find(isResult);

  function selectKind(nextKind: SpeedTestKind): void {
    if (start.isError) start.reset();
    setKind(nextKind);
  }

  function startTest(): void {
    setPrecedingTestId(tests[0]?.id);
    start.mutate(kind);
  }

  function renderNotice(): ReactElement | undefined {
    if (runningTest && !isRunning) {
      return <AlreadyRunningBanner onShow={() => selectKind(otherKind)} />;
    }
    // A conflict ends with the running test. A request without a response may have started one.
    const isObsolete =
      start.error?.code === 'speed_test_running' ? !runningTest : tests[0]?.id !== precedingTestId;
    if (start.error && !isObsolete) return <StartErrorBanner error={start.error} />;
    return tests[0] && <FailureBanner test={tests[0]} />;
  }

  const startButton = (
    <Button
      label={isRunning ? 'Testing…' : 'Start test'}
      icon="speedometer"
      isLoading={start.isPending}
      isDisabled={!isEnabled || runningTest !== undefined}
      onPress={startTest}
    />
  );

  return (
    <Screen testID="speed-test" footer={query.data && startButton} onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <SegmentedControl label="Test" options={KIND_OPTIONS} value={kind} onChange={selectKind} />
      <QueryContent query={query} skeleton={<SpeedReadoutSkeleton />}>
        {() => (
          <>
            {renderNotice()}
            <SpeedReadout
              kind={kind}
              runningTest={isRunning ? runningTest : undefined}
              latestResult={latestResult}
            />
            {latestResult && !isRunning && (
              <DiagnosisCard
                result={latestResult}
                otherResult={otherTests.find(isResult)}
                onShowOtherKind={() => selectKind(otherKind)}
              />
            )}
            <RecentTests kind={kind} tests={tests} />
            {settings && (
              <ListGroup>
                <PlanSpeedRow planSpeedMbps={settings.planSpeedMbps} />
              </ListGroup>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
