import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { radius, sizes, spacing, useTheme } from '@/design-system';
import { haptics } from '@/lib/haptics';
import { getDayName, getWeekDays } from '@/lib/text/schedule-text';

interface DayPickerProps {
  value: readonly number[];
  onChange: (days: number[]) => void;
}

export function DayPicker({ value, onChange }: DayPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {getWeekDays().map((day) => {
        const isSelected = value.includes(day);
        return (
          <PressableScale
            key={day}
            role="checkbox"
            aria-label={getDayName(day)}
            aria-checked={isSelected}
            onPress={() => {
              haptics.select();
              onChange(isSelected ? value.filter((item) => item !== day) : [...value, day].sort());
            }}
            style={styles.target}
          >
            <View
              style={[
                styles.circle,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceRaised },
              ]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.4}
              >
                {getDayName(day).charAt(0)}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320-point screen, seven 44-point targets overflow evenly into both margins.
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.xs },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: '86%',
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
