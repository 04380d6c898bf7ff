import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/design-system';
import { haptics } from '@/lib/haptics';

import type { ChoiceProps, Option } from './choice';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled,
  role = 'button',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const chipColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <PressableScale
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.chip, chipColors]}>
        <Text variant="captionStrong" color={isSelected ? 'background' : 'text'}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

/** A single-choice row of chips that scrolls across the screen's margins. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Option<Value> & { count?: number }>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  group: { marginHorizontal: -spacing.xl, marginVertical: -spacing.xs },
  chips: { gap: 6, paddingHorizontal: spacing.xl },
});
