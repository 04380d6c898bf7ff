import type { ReactElement } from 'react';

import { GatewayIllustration } from '@/components/illustrations/gateway-illustration';
import type { LightState } from '@/components/illustrations/hardware-colors';
import { Button, FactRow, ListGroup, NumberedSteps } from '@/components/ui';
import type { LabelValues } from '@/lib/schemas/label-schema';
import { getSetupProgress, SetupStep } from '@/lib/setup-steps';

import { StepScreen } from './step-screen';

export type ProblemLight = Exclude<LightState, 'white'>;

const HELP_TEXTS: Record<ProblemLight, { title: string; message: string; steps: string[] }> = {
  amber: {
    title: 'Let’s find the signal',
    message: 'Blinking amber means the gateway has power but no signal from the coax cable yet.',
    steps: [
      'Tighten both ends of the coax cable, and remove any splitter.',
      'Unplug the power for 10 seconds, then plug it back in.',
      'Still amber? Try another coax outlet, or ask your provider if the line is active.',
    ],
  },
  off: {
    title: 'Let’s check the power',
    message: 'No light means the gateway isn’t getting power.',
    steps: [
      'Push the power cord in firmly at both ends.',
      'Try an outlet that you know works, with no wall switch or power strip.',
      'Still no light? Ask your provider for a replacement.',
    ],
  },
  red: {
    title: 'Contact your provider',
    message: 'A red light means a fault that your internet provider’s support team needs to fix.',
    steps: [
      'Leave the gateway plugged in, so they can test it.',
      'Call the support number on your bill. Your setup stays saved here.',
    ],
  },
};

interface LightHelpProps {
  light: ProblemLight;
  label: LabelValues;
  /** Waits for the gateway again. */
  onRetry: () => void;
  onRecheck: () => void;
}

export function LightHelp({ light, label, onRetry, onRecheck }: LightHelpProps): ReactElement {
  const { title, message, steps } = HELP_TEXTS[light];
  const needsSupport = light === 'red';

  return (
    <StepScreen
      progress={getSetupProgress(SetupStep.light)}
      title={title}
      message={message}
      footer={
        <>
          {!needsSupport && <Button label="Try again" onPress={onRetry} />}
          <Button label="The light has changed" variant="secondary" onPress={onRecheck} />
        </>
      }
    >
      <GatewayIllustration light={light} height={156} />
      <NumberedSteps steps={steps} />
      {needsSupport && (
        <ListGroup title="They may ask for">
          <FactRow label="MAC address" value={label.mac} />
          <FactRow label="Serial number" value={label.serial} />
        </ListGroup>
      )}
    </StepScreen>
  );
}
