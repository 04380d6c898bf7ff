import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Chip, FormTextField, ListGroup, ListRow } from '@/components/ui';
import { spacing } from '@/design-system';
import { useFormSubscription } from '@/hooks/use-form-subscription';
import { useManagement } from '@/hooks/use-management';
import { nameSchema } from '@/lib/schemas/name-schema';
import { getSetupProgress, SetupStep } from '@/lib/setup-steps';

import { StepScreen } from './step-screen';
import { SubmitButton, type SubmitState } from './submit-button';

const SUGGESTED_NAMES = ['Home', 'Apartment', 'Office', 'Cabin'];
const formSchema = z.object({ name: nameSchema });

interface NameStepProps {
  initialName: string;
  submitState: SubmitState;
  onChange: (name: string) => void;
  onSubmit: (name: string) => void;
}

export function NameStep({
  initialName,
  submitState,
  onChange,
  onSubmit,
}: NameStepProps): ReactElement {
  const { isEnabled } = useManagement({ requiresGateway: false });
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } });
  const currentName = useWatch({ control: form.control, name: 'name' });
  useFormSubscription(form, ({ name }) => onChange(name));

  function submitForm(): void {
    if (isEnabled && !submitState.isPending) void form.handleSubmit(({ name }) => onSubmit(name))();
  }

  return (
    <StepScreen
      progress={getSetupProgress(SetupStep.name)}
      title="Name this location"
      message="This is how it appears in Trellis. You’ll name the Wi-Fi at the end."
      footer={<SubmitButton state={submitState} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Location name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <View style={styles.suggestions}>
        {SUGGESTED_NAMES.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === currentName}
            onPress={() => form.setValue('name', name, { shouldValidate: true })}
          />
        ))}
      </View>
      <ListGroup
        title="What you’ll need"
        footer="Your progress is saved, so you can stop at any step."
      >
        <ListRow
          icon="router-wireless"
          tone="primary"
          title="Your gateway"
          subtitle="With its power cord"
        />
        <ListRow
          icon="cable-data"
          tone="primary"
          title="A coax cable"
          subtitle="Round, with a screw-on tip at each end"
        />
        <ListRow
          icon="power-socket-us"
          tone="primary"
          title="Two outlets close together"
          subtitle="One for coax and one for power"
        />
      </ListGroup>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
