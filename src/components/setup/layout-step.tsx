import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useFormSubscription } from '@/hooks/use-form-subscription';
import type { Layout } from '@/lib/api/generated/models';
import { layoutSchema, type LayoutValues } from '@/lib/schemas/layout-schema';
import { getSetupProgress, SetupStep } from '@/lib/setup-steps';

import { LayoutFields } from './layout-fields';
import { StepScreen } from './step-screen';
import { SubmitButton, type SubmitState } from './submit-button';

interface LayoutStepProps {
  initialValues: LayoutValues;
  submitState: SubmitState;
  onChange: (values: LayoutValues) => void;
  onSubmit: (layout: Layout) => void;
}

export function LayoutStep({
  initialValues,
  submitState,
  onChange,
  onSubmit,
}: LayoutStepProps): ReactElement {
  const form = useForm({ resolver: zodResolver(layoutSchema), defaultValues: initialValues });
  useFormSubscription(form, onChange);

  return (
    <StepScreen
      progress={getSetupProgress(SetupStep.layout)}
      title="Describe your home"
      message="We use this to plan your coverage."
      footer={
        <SubmitButton
          state={submitState}
          onPress={() => void form.handleSubmit((layout) => onSubmit(layout))()}
        />
      }
    >
      <LayoutFields form={form} />
    </StepScreen>
  );
}
