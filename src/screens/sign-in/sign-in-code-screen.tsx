import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeInput } from '@/components/sign-in/code-input';
import { ResendCode } from '@/components/sign-in/resend-code';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { Button, InlineError, Screen, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { useSession } from '@/contexts/session-context';
import { spacing } from '@/design-system';
import type { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useVerifyCode } from '@/lib/api/generated/endpoints/auth';
import { haptics } from '@/lib/haptics';
import { CODE_LENGTH } from '@/lib/schemas/sign-in-schemas';

type SignInCodeScreenProps = StaticScreenProps<{ email: string; resendAfterSeconds: number }>;

function isCodeRejected(error: ApiError | null): boolean {
  return error?.code === 'code_incorrect' || error?.code === 'code_expired';
}

export function SignInCodeScreen({ route }: SignInCodeScreenProps): ReactElement {
  const { email, resendAfterSeconds } = route.params;
  const { startSession } = useSession();
  const isOnline = useConnectionStatus() === 'online';
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode({
    mutation: { onSuccess: ({ token }) => startSession({ token, email }), onError: haptics.error },
  });
  const { error, isPending } = verifyCode;

  function changeCode(newCode: string): void {
    if (isPending) {
      return;
    }
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH && isOnline) {
      verifyCode.mutate({ data: { email, code: newCode } });
    }
  }

  return (
    <Screen
      footer={
        <Button
          label="Sign in"
          isLoading={isPending}
          // Sending a rejected code again would only use up a try.
          isDisabled={!isOnline || code.length < CODE_LENGTH || isCodeRejected(error)}
          onPress={() => verifyCode.mutate({ data: { email, code } })}
        />
      }
    >
      <PhoneConnectionBanner />
      <View style={styles.introduction}>
        <Text variant="title">Check your e-mail</Text>
        <Text color="textMuted">
          {'Enter the code we sent to\n'}
          <Text variant="bodyStrong">{email}</Text>
        </Text>
      </View>
      <CodeInput code={code} hasError={isCodeRejected(error)} onChange={changeCode} />
      <InlineError message={error && getErrorMessage(error)} />
      <ResendCode
        email={email}
        initialWaitSeconds={resendAfterSeconds}
        onSent={() => changeCode('')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingVertical: spacing.md },
});
