import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, radius, sizes, spacing, useTheme } from '@/design-system';

import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. It should state `badgeCount`, which screen readers skip. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  variant?: 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const isOutlined = variant === 'outlined';

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isOutlined && {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
        },
      ]}
    >
      <Icon name={icon} color={isOutlined ? 'text' : 'textMuted'} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.danger }]}>
          <Text variant="micro" color="onPrimary" maxFontSizeMultiplier={1} style={styles.count}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
  count: { fontFamily: fonts.bold },
});
