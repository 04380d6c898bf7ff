import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/design-system';

import { Button, type ButtonProps } from './button';
import { Halo } from './halo';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon and its halo. */
  illustration?: ReactNode;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration ??
        (icon && (
          <Halo tone={tone}>
            <Icon name={icon} size={44} color={tone} />
          </Halo>
        ))}
      <Text variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title = 'We couldn’t load this',
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={title}
      message={message}
      action={{
        label: 'Retry',
        icon: 'refresh',
        variant: 'secondary',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 310 },
  action: { minWidth: 230, maxWidth: '100%', marginTop: spacing.md },
});
