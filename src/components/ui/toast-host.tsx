import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radius, shadows, sizes, spacing, type Tone, useTheme } from '@/design-system';
import { forgetToast, restoreToast } from '@/lib/notify';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const ANIMATION_MS = 200;

interface ToastCardProps {
  icon: IconName;
  tone: Tone;
  text1?: string;
  isVisible: boolean;
}

function ToastCard({ icon, tone, text1: message, isVisible }: ToastCardProps): ReactElement | null {
  const { colors, isDark } = useTheme();
  if (!message) return null;
  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.card,
        {
          backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <Icon name={icon} color={tone} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastCard icon="check-circle" tone="primary" {...params} />,
  error: (params) => <ToastCard icon="alert-circle" tone="danger" {...params} />,
  info: (params) => <ToastCard icon="information" tone="info" {...params} />,
};

interface ThemedToastProps {
  /** The distance below the status bar. */
  offset: number;
  onUnmount: () => void;
}

function ThemedToast({ offset, onUnmount }: ThemedToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : ANIMATION_MS;
  useEffect(() => onUnmount, [onUnmount]);
  return (
    <Toast
      config={toastConfig}
      animationConfig={{ type: 'timing', duration }}
      topOffset={insets.top + offset}
    />
  );
}

/** Displays the messages of `notify` below the header. Mount it once, as the last child of the app's root. */
export function ToastHost(): ReactElement {
  return <ThemedToast offset={sizes.bar} onUnmount={forgetToast} />;
}

/** A native modal covers the root host, so an open sheet has its own and passes its toast on when it closes. */
export function SheetToastHost(): ReactElement {
  return <ThemedToast offset={spacing.xxs} onUnmount={restoreToast} />;
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.control,
    alignSelf: 'stretch',
    marginHorizontal: spacing.xl,
    // The controls that the card covers stay operable.
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
});
