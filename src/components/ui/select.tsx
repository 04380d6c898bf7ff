import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { fonts, radius, sizes, spacing, useTheme } from '@/design-system';

import { Button } from './button';
import type { ChoiceProps, Option } from './choice';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Sheet } from './sheet';
import { Text } from './text';

interface SelectProps<Value> extends ChoiceProps<Value> {
  isDisabled?: boolean;
}

function renderItems(options: readonly Option<string>[]): ReactElement[] {
  return options.map((option) => (
    <Picker.Item key={option.value} label={option.label} value={option.value} />
  ));
}

function SelectedValue({
  options,
  value,
}: Pick<SelectProps<string>, 'options' | 'value'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { borderColor: colors.border }]}>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.value}>
        {options.find((option) => option.value === value)?.label}
      </Text>
      <Icon name="chevron-down" size={18} />
    </View>
  );
}

/** The iOS picker is an inline wheel, so it opens in a sheet and reports its value on "Done". */
function WheelSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SelectProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);

  function openWheel(): void {
    setDraftValue(value);
    setIsOpen(true);
  }

  function confirmValue(): void {
    setIsOpen(false);
    if (draftValue !== value) onChange(draftValue);
  }

  return (
    <>
      <PressableScale
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        disabled={isDisabled}
        onPress={openWheel}
        style={styles.target}
      >
        <SelectedValue options={options} value={value} />
      </PressableScale>
      <Sheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={confirmValue} />}
      >
        <Picker
          selectedValue={draftValue}
          onValueChange={(selectedValue) => setDraftValue(selectedValue)}
          itemStyle={{ color: colors.text, fontFamily: fonts.medium }}
        >
          {renderItems(options)}
        </Picker>
      </Sheet>
    </>
  );
}

/** The Android picker opens its own dialog but cannot be styled, so it lies invisibly over the pill. */
function DialogSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SelectProps<Value>): ReactElement {
  return (
    <View style={[styles.target, isDisabled && styles.disabled]}>
      <View aria-hidden>
        <SelectedValue options={options} value={value} />
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        enabled={!isDisabled}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        style={styles.overlay}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DialogSelect {...props} />;
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 7,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  value: { flexShrink: 1 },
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
