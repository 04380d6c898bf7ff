import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { SignInHero } from '@/components/sign-in/sign-in-hero';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { Banner, Button, FormTextField, InlineError, Screen, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { usePendingLink } from '@/contexts/pending-link-context';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRequestCode } from '@/lib/api/generated/endpoints/auth';
import {
  emailFormSchema,
  INVALID_EMAIL_MESSAGE,
  type EmailForm,
} from '@/lib/schemas/sign-in-schemas';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useConnectionStatus() === 'online';
  const { link } = usePendingLink();
  const { control, handleSubmit, setError } = useForm<EmailForm>({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const requestCode = useRequestCode({
    mutation: {
      onSuccess: ({ resendAfterSeconds }, { data }) =>
        navigation.navigate('SignInCode', { email: data.email, resendAfterSeconds }),
      onError(error) {
        if (error.code === 'validation_failed') {
          setError('email', { message: INVALID_EMAIL_MESSAGE });
        }
      },
    },
  });
  const { error, isPending } = requestCode;

  function submitEmail(): void {
    if (isOnline && !isPending) {
      void handleSubmit((data) => requestCode.mutate({ data }))();
    }
  }

  // The limit refuses a new code while the last one still works.
  function enterEarlierCode(): void {
    const resendAfterSeconds = error?.retryAfterSeconds ?? 0;
    void handleSubmit(({ email }) =>
      navigation.navigate('SignInCode', { email, resendAfterSeconds }),
    )();
  }

  return (
    <Screen
      footer={
        <>
          {error?.code === 'rate_limited' && (
            <Button label="I already have a code" variant="text" onPress={enterEarlierCode} />
          )}
          <Button
            label="Send code"
            isLoading={isPending}
            isDisabled={!isOnline}
            onPress={submitEmail}
          />
        </>
      }
    >
      <PhoneConnectionBanner />
      {link && (
        <Banner
          tone="info"
          icon="email-open-outline"
          message={`To open your ${link.type}, sign in with the address that received it.`}
        />
      )}
      <SignInHero isCompact={link !== null || !isOnline || error !== null} />
      <Text variant="display">{'Great Wi-Fi,\nin every room.'}</Text>
      <Text color="textMuted">
        Sign in to Trellis with your e-mail. We’ll send you a code, so there’s no password to
        remember.
      </Text>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      {error && error.code !== 'validation_failed' && (
        <InlineError message={getErrorMessage(error)} />
      )}
    </Screen>
  );
}
