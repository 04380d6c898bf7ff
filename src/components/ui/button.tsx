import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, radius, sizes, spacing, useTheme } from '@/design-system';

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
  const { background, foreground } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <PressableScale
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled && !isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
      <Text
        variant={isSmall ? 'bodyStrong' : 'subheading'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const MIN_ROW_BUTTON_WIDTH = 150;

/** Lays out buttons at equal widths, and stacks them when the screen is narrow or the text large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_ROW_BUTTON_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
