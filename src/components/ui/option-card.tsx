import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useIsLargeText, useTheme } from '@/design-system';
import { haptics } from '@/lib/haptics';

import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface RadioOptionProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

interface OptionCardProps extends RadioOptionProps {
  role: 'radio' | 'checkbox';
  trailing?: ReactNode;
}

function OptionCard({
  role,
  title,
  subtitle,
  leading,
  trailing,
  isSelected,
  onPress,
  isDisabled,
}: OptionCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </PressableScale>
  );
}

export function RadioOption({ leading, ...props }: RadioOptionProps): ReactElement {
  const isLargeText = useIsLargeText();
  const indicator = props.isSelected ? (
    <Icon name="check-circle" size={24} color="primary" />
  ) : (
    <Icon name="circle-outline" size={24} color="textMuted" />
  );
  return (
    <OptionCard role="radio" leading={!isLargeText && leading} trailing={indicator} {...props} />
  );
}

interface CheckboxProps {
  label: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  ...cardProps
}: CheckboxProps): ReactElement {
  const indicator = isChecked ? (
    <Icon name="checkbox-marked" size={26} color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" size={26} color="textMuted" />
  );
  return (
    <OptionCard
      role="checkbox"
      title={label}
      leading={indicator}
      isSelected={isChecked}
      onPress={() => onChange(!isChecked)}
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
