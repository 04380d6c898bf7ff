import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/design-system';
import { haptics } from '@/lib/haptics';

import type { ChoiceProps } from './choice';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value> & { isDisabled?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            // iOS has no trait for this role, so VoiceOver would read the label as plain text.
            aria-valuetext={Platform.select({ ios: `tab, ${index + 1} of ${options.length}` })}
            disabled={isDisabled}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control, borderWidth: 1 },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
});
