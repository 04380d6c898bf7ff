import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { LabelClaim } from '@/components/equipment/label-claim';
import {
  ReplacementCoaxStep,
  ReplacementIntro,
  ReplacementPowerStep,
} from '@/components/equipment/replacement-steps';
import { ConfirmSheet } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useDashboard } from '@/hooks/locations/use-dashboard';
import { useManagement } from '@/hooks/use-management';
import { useReplaceGateway } from '@/lib/api/generated/endpoints/nodes';
import { invalidateTopics } from '@/lib/api/invalidation';
import { haptics } from '@/lib/haptics';
import { notify } from '@/lib/notify';
import type { LabelValues } from '@/lib/schemas/label-schema';

// The label takes two steps: its scan and its confirmation.
const Step = { intro: 1, label: 2, coax: 4, power: 5 } as const;

/** The claim precedes the cables, because the phone may have no internet once they are moved. */
export function ReplaceGatewayScreen(): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const locationId = useLocationId();
  const gateway = useDashboard().data?.nodes.find(({ role }) => role === 'gateway');
  const { isEnabled } = useManagement({ requiresGateway: false });
  const [step, setStep] = useState<number>(Step.intro);
  const [labelToConfirm, setLabelToConfirm] = useState<LabelValues | null>(null);
  const replacement = useReplaceGateway({
    mutation: {
      onSuccess({ isConnected }) {
        void invalidateTopics(queryClient, locationId, ['location', 'nodes']);
        setStep(isConnected ? Step.power : Step.coax);
      },
      onError: () => haptics.error(),
      onSettled: () => setLabelToConfirm(null),
    },
  });
  const progress = { step, stepCount: Step.power };

  function requestConfirmation(label: LabelValues): void {
    // An offline one is accepted, so that an interrupted replacement can be resumed.
    if (gateway?.online && gateway.mac === label.mac) {
      notify.error('That’s the gateway you’re using now. Scan the label on the new one.');
    } else {
      setLabelToConfirm(label);
    }
  }

  return (
    <>
      {step === Step.intro && (
        <ReplacementIntro progress={progress} onContinue={() => setStep(Step.label)} />
      )}
      {step === Step.label && (
        <LabelClaim
          role="gateway"
          progress={progress}
          claim={replacement}
          onConfirm={requestConfirmation}
        />
      )}
      {step === Step.coax && (
        <ReplacementCoaxStep progress={progress} onContinue={() => setStep(Step.power)} />
      )}
      {step === Step.power && (
        <ReplacementPowerStep progress={progress} onContinue={navigation.goBack} />
      )}
      <ConfirmSheet
        isVisible={labelToConfirm !== null}
        icon="swap-horizontal"
        title="Switch to this gateway?"
        message="Your old gateway leaves this location now and stops enforcing pauses. They start again once the new one is connected."
        confirmLabel="Switch gateway"
        isLoading={replacement.isPending}
        isDisabled={!isEnabled}
        onConfirm={() => labelToConfirm && replacement.mutate({ locationId, data: labelToConfirm })}
        onClose={() => setLabelToConfirm(null)}
      />
    </>
  );
}
