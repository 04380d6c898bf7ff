import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Halo, IconTile } from '@/components/ui';
import { WifiFields } from '@/components/wifi/wifi-fields';
import { useFormSubscription } from '@/hooks/use-form-subscription';
import { useManagement } from '@/hooks/use-management';
import type { WifiChangeFailure } from '@/lib/api/generated/models';
import { type WifiCredentials, wifiCredentialsSchema } from '@/lib/schemas/wifi-schema';
import { getSetupProgress, SetupStep } from '@/lib/setup-steps';

import { StepScreen } from './step-screen';
import { SubmitButton, type SubmitState } from './submit-button';

const FAILURE_MESSAGES: Record<WifiChangeFailure, string> = {
  gateway_offline: 'Your gateway lost its connection. Check its cables, then try again.',
  gateway_refused:
    'Your gateway didn’t accept these details. Try again, or choose a different name.',
  gateway_timeout:
    'Your gateway didn’t answer in time. Check that its light is white, then try again.',
};

interface WifiStepProps {
  initialValues: WifiCredentials;
  isConnected: boolean;
  /** Why the gateway did not apply the previous attempt. */
  failure?: WifiChangeFailure | null;
  submitState: SubmitState;
  onChange: (credentials: WifiCredentials) => void;
  onSubmit: (credentials: WifiCredentials) => void;
  onTroubleshoot: () => void;
}

export function WifiStep({
  initialValues,
  isConnected,
  failure,
  submitState,
  onChange,
  onSubmit,
  onTroubleshoot,
}: WifiStepProps): ReactElement {
  const { isEnabled } = useManagement({ requiresGateway: false });
  const form = useForm({
    resolver: zodResolver(wifiCredentialsSchema),
    defaultValues: initialValues,
  });
  useFormSubscription(form, onChange);

  function submitForm(): void {
    if (isEnabled && isConnected && !submitState.isPending)
      void form.handleSubmit((credentials) => onSubmit(credentials))();
  }

  return (
    <StepScreen
      progress={getSetupProgress(SetupStep.wifi)}
      title="Create your Wi-Fi"
      message="Reuse your old Wi-Fi name and password, and your devices will reconnect by themselves."
      footer={
        <SubmitButton
          label="Save and finish"
          state={submitState}
          isDisabled={!isConnected}
          onPress={submitForm}
        />
      }
    >
      {!isConnected && (
        <Banner
          tone="warning"
          icon="lan-disconnect"
          title="Your gateway isn’t connected"
          message="You can finish as soon as it connects."
          action={{ label: 'Troubleshoot', onPress: onTroubleshoot }}
        />
      )}
      {isConnected && failure && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="Your Wi-Fi wasn’t set up"
          message={FAILURE_MESSAGES[failure]}
        />
      )}
      {isConnected && !failure && (
        <Halo size={148}>
          <IconTile icon="wifi" tone="primary" size="large" />
        </Halo>
      )}
      <WifiFields form={form} onSubmit={submitForm} />
    </StepScreen>
  );
}
