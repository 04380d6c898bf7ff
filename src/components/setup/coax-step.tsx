import { type ReactElement, useState } from 'react';

import { CoaxIllustration } from '@/components/illustrations/coax-illustration';
import { Card, Checkbox } from '@/components/ui';
import { getSetupProgress, SetupStep } from '@/lib/setup-steps';

import { StepScreen } from './step-screen';
import { SubmitButton, type SubmitState } from './submit-button';

interface CoaxStepProps {
  wasCompleted: boolean;
  submitState: SubmitState;
  onSubmit: () => void;
}

export function CoaxStep({ wasCompleted, submitState, onSubmit }: CoaxStepProps): ReactElement {
  const [isDone, setIsDone] = useState(wasCompleted);

  return (
    <StepScreen
      progress={getSetupProgress(SetupStep.coax)}
      title="Connect the coax cable"
      message="Screw one end into the wall outlet and the other into the gateway, finger-tight."
      footer={<SubmitButton state={submitState} isDisabled={!isDone} onPress={onSubmit} />}
    >
      <Card>
        <CoaxIllustration height={280} />
      </Card>
      <Checkbox label="Done, both ends are connected" isChecked={isDone} onChange={setIsDone} />
    </StepScreen>
  );
}
