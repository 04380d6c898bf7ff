import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, InlineError, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { sizes, spacing } from '@/design-system';
import { useCountdown } from '@/hooks/use-countdown';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRequestCode } from '@/lib/api/generated/endpoints/auth';
import { formatCountdown } from '@/lib/text/format-time';
import { notify } from '@/lib/notify';

interface ResendCodeProps {
  email: string;
  initialWaitSeconds: number;
  onSent: () => void;
}

export function ResendCode({ email, initialWaitSeconds, onSent }: ResendCodeProps): ReactElement {
  const isOnline = useConnectionStatus() === 'online';
  const { secondsLeft, restart } = useCountdown(initialWaitSeconds);
  const requestCode = useRequestCode({
    mutation: {
      onSuccess({ resendAfterSeconds }) {
        restart(resendAfterSeconds);
        notify.success('We sent you a new code');
        onSent();
      },
    },
  });

  return (
    <View style={styles.container}>
      {secondsLeft > 0 ? (
        <Text variant="caption" color="textMuted">
          Send a new code in {formatCountdown(secondsLeft)}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="secondary"
          size="small"
          isLoading={requestCode.isPending}
          isDisabled={!isOnline}
          onPress={() => requestCode.mutate({ data: { email } })}
        />
      )}
      <InlineError message={requestCode.error && getErrorMessage(requestCode.error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
