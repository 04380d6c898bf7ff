import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { LabelIllustration } from '@/components/illustrations/label-illustration';
import type { Progress } from '@/components/setup/step-progress';
import { StepScreen } from '@/components/setup/step-screen';
import { Button, FormTextField } from '@/components/ui';
import { useFormSubscription } from '@/hooks/use-form-subscription';
import type { NodeRole } from '@/lib/api/generated/models';
import { type LabelValues, typedLabelSchema } from '@/lib/schemas/label-schema';

import { labelInputProps, serialFieldProps } from './label-input-props';

interface LabelFormProps {
  role: NodeRole;
  progress?: Progress;
  initialValues: LabelValues;
  onChange: (values: LabelValues) => void;
  onSubmit: (values: LabelValues) => void;
  onScan: () => void;
  /** Replaces the illustration. */
  notice?: ReactNode;
}

export function LabelForm({
  role,
  progress,
  initialValues,
  onChange,
  onSubmit,
  onScan,
  notice,
}: LabelFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(typedLabelSchema), defaultValues: initialValues });
  useFormSubscription(form, onChange);
  const submitForm = (): void => void form.handleSubmit((values) => onSubmit(values))();

  return (
    <StepScreen
      progress={progress}
      title="Type in the label"
      message={`It’s on the bottom or back of your ${role}.`}
      footer={<Button label="Continue" onPress={submitForm} />}
    >
      {notice || <LabelIllustration height={140} />}
      <FormTextField
        {...labelInputProps}
        control={form.control}
        name="mac"
        label="MAC address"
        hint="12 letters and numbers. If there are several, use the one marked CM or HFC."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('serial')}
      />
      <FormTextField
        {...serialFieldProps}
        control={form.control}
        name="serial"
        onSubmitEditing={submitForm}
      />
      <Button label="Scan it instead" variant="text" icon="barcode-scan" onPress={onScan} />
    </StepScreen>
  );
}
