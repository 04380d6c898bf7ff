import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';
import { announceUrgentMessage } from '@/lib/screen-reader';

import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  /** Names the value in the accessibility labels. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  isDisabled,
}: StepperProps): ReactElement {
  function changeValue(nextValue: number): void {
    announceUrgentMessage(`${label}, ${nextValue}`);
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={isDisabled || value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text
        variant="heading"
        role="status"
        aria-label={`${label}, ${value}`}
        align="center"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={isDisabled || value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 28, fontVariant: ['tabular-nums'] },
});
