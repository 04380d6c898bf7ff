import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, InlineError, Text } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { spacing } from '@/design-system';
import { useCountdown } from '@/hooks/use-countdown';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRequestCode } from '@/lib/api/generated/endpoints/auth';
import { notify } from '@/lib/notify';
import { formatCountdown, formatDuration } from '@/lib/text/format-time';

// The hourly and daily limits cause waits that are too long for minutes and seconds.
const MAX_COUNTDOWN_SECONDS = 600;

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
  const formatWait = secondsLeft > MAX_COUNTDOWN_SECONDS ? formatDuration : formatCountdown;

  return (
    <View style={styles.container}>
      <Text variant="caption" color="textMuted">
        A code works for 10 minutes. If it doesn’t arrive, check your spam folder.
      </Text>
      {secondsLeft > 0 ? (
        <Text variant="captionStrong" color="textMuted">
          Send a new code in {formatWait(secondsLeft)}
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
  container: { alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.sm },
});
