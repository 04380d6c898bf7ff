import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, radius, sizes, spacing, useIsLargeText, useTheme } from '@/design-system';

import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  text: { background: null, foreground: 'primary' },
  dangerText: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

const DISABLED_COLORS = { background: 'surfaceRaised', foreground: 'textMuted' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isInactive = isDisabled && !isLoading;
  // A dimmed fill would leave the label unreadable, so a disabled filled button is neutral.
  const isNeutral = isInactive && VARIANT_COLORS[variant].background !== null;
  const { background, foreground } = isNeutral ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isLargeText = useIsLargeText();
  const isSmall = size === 'small';

  return (
    <PressableScale
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isInactive && !isNeutral}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
        variant === 'secondary' && !isInactive && { boxShadow: `inset 0 0 0 1px ${colors.border}` },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && !isLargeText && icon && (
        <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={isSmall ? 'bodyStrong' : 'subheading'}
        color={foreground}
        align="center"
        style={[styles.label, isNeutral && styles.disabledLabel]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

// The screen's margins, a card's padding and border, and the gap between two buttons.
const ROW_INSET = 2 * (spacing.xl + spacing.lg + 1) + spacing.md;

/** Lays out two buttons side by side, and stacks them when a label would otherwise wrap. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  // The cells grow from the same minimum width, which makes them equal unless a label is long.
  const minWidth = Math.floor((useWindowDimensions().width - ROW_INSET) / 2) - 1;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={styles.cell}>
              <View style={{ minWidth }}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radius.tile },
  label: { flexShrink: 1 },
  disabledLabel: { opacity: 0.7 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
