import { type ReactElement, useEffect } from 'react';

import { CoaxIllustration } from '@/components/illustrations/coax-illustration';
import { GatewayIllustration } from '@/components/illustrations/gateway-illustration';
import { PowerIllustration } from '@/components/illustrations/power-illustration';
import type { Progress } from '@/components/setup/step-progress';
import { StepScreen } from '@/components/setup/step-screen';
import {
  Banner,
  Button,
  Card,
  ListGroup,
  ListRow,
  NumberedSteps,
  useAnnouncement,
} from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useCountdown } from '@/hooks/use-countdown';
import { useGetGatewayStatus } from '@/lib/api/generated/endpoints/nodes';
import { haptics } from '@/lib/haptics';

const POLL_INTERVAL_MS = 2000;
const WAIT_SECONDS = 120;

interface ReplacementStepProps {
  progress: Progress;
  onContinue: () => void;
}

export function ReplacementIntro({ progress, onContinue }: ReplacementStepProps): ReactElement {
  return (
    <StepScreen
      progress={progress}
      title="Move to a new gateway"
      message="It takes about 5 minutes. Have the new gateway and its power cord at hand."
      footer={<Button label="Scan the new gateway" icon="barcode-scan" onPress={onContinue} />}
    >
      <GatewayIllustration light="white" height={184} />
      <ListGroup title="What you keep">
        <ListRow
          icon="wifi"
          tone="primary"
          title="Wi-Fi name and password"
          subtitle="Your devices reconnect by themselves"
        />
        <ListRow
          icon="account-multiple-outline"
          tone="primary"
          title="Profiles, schedules and pauses"
        />
        <ListRow icon="history" tone="primary" title="Extenders, names and history" />
      </ListGroup>
    </StepScreen>
  );
}

export function ReplacementCoaxStep({ progress, onContinue }: ReplacementStepProps): ReactElement {
  return (
    <StepScreen
      progress={progress}
      title="Move the coax cable"
      message="Your Wi-Fi is down until the new gateway starts."
      footer={<Button label="The cable is connected" onPress={onContinue} />}
    >
      <Card>
        <CoaxIllustration height={220} />
      </Card>
      <NumberedSteps
        steps={[
          'Unplug the old gateway’s power cord.',
          'Unscrew its coax cable, and screw it into the new gateway, finger-tight.',
          'Move any Ethernet cables over too.',
        ]}
      />
    </StepScreen>
  );
}

export function ReplacementPowerStep({ progress, onContinue }: ReplacementStepProps): ReactElement {
  const { data: status } = useGetGatewayStatus(useLocationId(), {
    query: {
      gcTime: 0,
      refetchInterval: ({ state }) => (state.data?.hasSettings ? false : POLL_INTERVAL_MS),
    },
  });
  const { secondsLeft } = useCountdown(WAIT_SECONDS);
  const isReady = status?.hasSettings ?? false;

  useEffect(() => {
    if (isReady) haptics.success();
  }, [isReady]);
  useAnnouncement(isReady ? 'Your gateway is ready' : null);

  if (isReady) {
    return (
      <StepScreen
        progress={progress}
        title="Your gateway is ready"
        message="It has your Wi-Fi name, password, schedules and pauses. The old one can go back to your provider."
        footer={<Button label="Done" onPress={onContinue} />}
      >
        <GatewayIllustration light="white" height={320} />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      progress={progress}
      title="Power it on"
      message="Plug in the new gateway. Your settings move over by themselves, even if you leave this screen."
      footer={<Button label="Finish in the background" variant="secondary" onPress={onContinue} />}
    >
      <WaitingBanner isConnected={status?.isConnected ?? false} isOverdue={secondsLeft === 0} />
      <Card>
        <PowerIllustration light={status?.isConnected ? 'white' : 'amber'} height={260} />
      </Card>
    </StepScreen>
  );
}

function WaitingBanner({
  isConnected,
  isOverdue,
}: {
  isConnected: boolean;
  isOverdue: boolean;
}): ReactElement {
  if (isConnected) {
    return (
      <Banner
        tone="primary"
        icon="sync"
        title="Connected"
        message="Copying your settings to it now…"
      />
    );
  }
  return isOverdue ? (
    <Banner
      tone="warning"
      icon="timer-sand"
      title="It hasn’t connected yet"
      message="No light: check the power cord. Blinking amber: tighten both ends of the coax cable. Red: contact your provider."
    />
  ) : (
    <Banner
      tone="info"
      icon="timer-sand"
      title="Waiting for your gateway"
      message="It can take about 2 minutes to start up and connect."
    />
  );
}
