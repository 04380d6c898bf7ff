import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { LabelIllustration } from '@/components/illustrations/label-illustration';
import type { Progress } from '@/components/setup/step-progress';
import { StepScreen } from '@/components/setup/step-screen';
import { SubmitButton, type SubmitState } from '@/components/setup/submit-button';
import { Button, Card, FactRow, FormTextField, ListGroup, Text } from '@/components/ui';
import { useFormSubscription } from '@/hooks/use-form-subscription';
import { useManagement } from '@/hooks/use-management';
import type { NodeRole } from '@/lib/api/generated/models';
import { claimSchema, type LabelDraft, type LabelValues } from '@/lib/schemas/label-schema';

import { serialFieldProps } from './label-input-props';

interface LabelConfirmationProps {
  role: NodeRole;
  progress?: Progress;
  draft: LabelDraft;
  claimState: SubmitState;
  onDraftChange: (draft: LabelDraft) => void;
  onConfirm: (values: LabelValues) => void;
  /** Returns to `LabelCapture`. */
  onReject: () => void;
}

/** A page that shows the captured label before it is claimed, and asks for a missing serial. */
export function LabelConfirmation({
  role,
  progress,
  draft,
  claimState,
  onDraftChange,
  onConfirm,
  onReject,
}: LabelConfirmationProps): ReactElement {
  // A gateway is claimed for a location that has none yet, or whose own has failed.
  const { isEnabled, disabledReason } = useManagement({ requiresGateway: role === 'extender' });
  const form = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: { mac: draft.mac, serial: draft.serial },
  });
  useFormSubscription(form, (values) => onDraftChange({ ...draft, ...values }));
  const [isSerialRequested] = useState(() => !claimSchema.safeParse(draft).success);

  function submitForm(): void {
    if (isEnabled && !claimState.isPending) void form.handleSubmit((values) => onConfirm(values))();
  }

  return (
    <StepScreen
      progress={progress}
      title={`Is this your ${role}?`}
      message={
        isSerialRequested
          ? 'Check the MAC address against the label, then add the serial number.'
          : 'Check that both lines match the label.'
      }
      footer={
        <>
          {disabledReason && (
            <Text variant="caption" color="textMuted" align="center">
              {disabledReason}
            </Text>
          )}
          <SubmitButton
            label="Confirm"
            state={claimState}
            isDisabled={!isEnabled}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card>
        <LabelIllustration
          mac={draft.mac}
          serial={isSerialRequested ? null : draft.serial}
          height={150}
        />
      </Card>
      <ListGroup>
        <FactRow label="MAC address" value={draft.mac} />
        {!isSerialRequested && <FactRow label="Serial number" value={draft.serial} />}
      </ListGroup>
      {isSerialRequested && (
        <FormTextField
          {...serialFieldProps}
          control={form.control}
          name="serial"
          onSubmitEditing={submitForm}
        />
      )}
      <Button
        label={draft.isTyped ? 'Edit details' : 'Scan again'}
        variant="text"
        isDisabled={claimState.isPending}
        onPress={onReject}
      />
    </StepScreen>
  );
}
