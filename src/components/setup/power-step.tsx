import { type ReactElement, useEffect } from 'react';

import { PowerIllustration } from '@/components/illustrations/power-illustration';
import {
  Banner,
  Button,
  Card,
  CardHeader,
  ProgressBar,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { useCountdown } from '@/hooks/use-countdown';
import { haptics } from '@/lib/haptics';
import { getSetupProgress, SetupStep } from '@/lib/setup-steps';
import { formatCountdown } from '@/lib/text/format-time';

import { StepScreen } from './step-screen';
import { SubmitButton, type SubmitState } from './submit-button';

const WAIT_SECONDS = 120;
const CONNECTED_TITLE = 'Your gateway is connected';

interface PowerStepProps {
  isConnected: boolean;
  submitState: SubmitState;
  /** Leads to the light check, which is also where troubleshooting starts. */
  onSubmit: () => void;
}

export function PowerStep({ isConnected, submitState, onSubmit }: PowerStepProps): ReactElement {
  const { secondsLeft, restart } = useCountdown(WAIT_SECONDS);
  const isTimedOut = !isConnected && secondsLeft === 0;
  const isWaiting = !isConnected && !isTimedOut;

  useAnnouncement(isConnected ? CONNECTED_TITLE : null);
  useEffect(() => {
    if (isConnected) haptics.success();
  }, [isConnected]);

  const footer = isTimedOut ? (
    <>
      <SubmitButton label="Troubleshoot" state={submitState} onPress={onSubmit} />
      <Button label="Keep waiting" variant="secondary" onPress={() => restart(WAIT_SECONDS)} />
    </>
  ) : (
    <SubmitButton state={submitState} isDisabled={!isConnected} onPress={onSubmit} />
  );

  return (
    <StepScreen
      progress={getSetupProgress(SetupStep.power)}
      title="Power on your gateway"
      message="Plug in its power cord. It can take about 2 minutes to start up and connect."
      footer={footer}
    >
      {isTimedOut && (
        <Banner
          tone="warning"
          icon="timer-sand"
          title="Your gateway hasn’t connected yet"
          message="A first start can take longer while it updates. Keep waiting, or let’s check its light."
        />
      )}
      <Card>
        <PowerIllustration
          light={isConnected ? 'white' : 'amber'}
          height={isTimedOut ? 220 : 280}
        />
      </Card>
      {isWaiting && (
        <Card>
          <CardHeader
            title="Waiting for your gateway"
            trailing={
              <Text variant="bodyStrong" color="textMuted">
                {formatCountdown(secondsLeft)}
              </Text>
            }
          />
          <ProgressBar label="Time waited" value={1 - secondsLeft / WAIT_SECONDS} />
        </Card>
      )}
      {isConnected && (
        <Banner
          tone="primary"
          icon="check-circle"
          title={CONNECTED_TITLE}
          message="Just two steps to go."
        />
      )}
    </StepScreen>
  );
}
