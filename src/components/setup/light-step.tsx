import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GatewayIllustration } from '@/components/illustrations/gateway-illustration';
import type { LightState } from '@/components/illustrations/hardware-colors';
import { LightSwatch } from '@/components/illustrations/light-swatch';
import { Button, RadioOption } from '@/components/ui';
import { spacing } from '@/design-system';
import { getSetupProgress, SetupStep } from '@/lib/setup-steps';

import type { ProblemLight } from './light-help';
import { StepScreen } from './step-screen';
import { SubmitButton, type SubmitState } from './submit-button';

const LIGHT_OPTIONS = [
  { light: 'white', title: 'Solid white', subtitle: 'Ready to go' },
  { light: 'amber', title: 'Blinking amber', subtitle: 'Still looking for a signal' },
  { light: 'red', title: 'Red', subtitle: 'Something is wrong' },
  { light: 'off', title: 'No light', subtitle: 'Not getting power' },
] as const;

interface LightStepProps {
  submitState: SubmitState;
  onSuccess: () => void;
  onProblem: (light: ProblemLight) => void;
}

export function LightStep({ submitState, onSuccess, onProblem }: LightStepProps): ReactElement {
  const [selectedLight, setSelectedLight] = useState<LightState | null>(null);

  // The help for a problem saves nothing, so it opens without a connection too.
  const footer =
    selectedLight && selectedLight !== 'white' ? (
      <Button label="Continue" onPress={() => onProblem(selectedLight)} />
    ) : (
      <SubmitButton state={submitState} isDisabled={!selectedLight} onPress={onSuccess} />
    );

  return (
    <StepScreen
      progress={getSetupProgress(SetupStep.light)}
      title="What color is the light?"
      message="Look at the front of your gateway."
      footer={footer}
    >
      <GatewayIllustration light={selectedLight ?? 'off'} height={184} />
      <View role="radiogroup" aria-label="Light color" style={styles.options}>
        {LIGHT_OPTIONS.map(({ light, title, subtitle }) => (
          <RadioOption
            key={light}
            title={title}
            subtitle={subtitle}
            leading={<LightSwatch light={light} />}
            isSelected={light === selectedLight}
            onPress={() => setSelectedLight(light)}
          />
        ))}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
