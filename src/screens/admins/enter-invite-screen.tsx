import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { Button, FormTextField, Screen, Text, verbatimInputProps } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import { inviteCodeSchema } from '@/lib/invite-code';

const formSchema = z.object({ code: inviteCodeSchema });

export function EnterInviteScreen(): ReactElement {
  const navigation = useNavigation();
  const { isEnabled } = useManagement({ requiresGateway: false });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  function submitCode(): void {
    if (isEnabled) void handleSubmit(({ code }) => navigation.navigate('AcceptInvite', { code }))();
  }

  return (
    <Screen footer={<Button label="Continue" isDisabled={!isEnabled} onPress={submitCode} />}>
      <PhoneConnectionBanner />
      <Text variant="title">Enter your invite code</Text>
      <Text color="textMuted">
        It’s in the invite e-mail from Trellis. You’ll see which location it’s for before you join.
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX"
        hint="You can also paste the link from the e-mail."
        {...verbatimInputProps}
        autoCapitalize="characters"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
    </Screen>
  );
}
