import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { fonts, radius, sizes, spacing, useTheme } from '@/design-system';

import { Button } from './button';
import type { ChoiceProps, Option } from './choice';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Sheet } from './sheet';
import { Text } from './text';

interface SelectProps<Value> extends ChoiceProps<Value> {
  /** A `row` shows `label` and fills a row of a `ListGroup`. */
  variant?: 'pill' | 'row';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

function renderItems(options: readonly Option<string>[]): ReactElement[] {
  return options.map((option) => (
    <Picker.Item key={option.value} label={option.label} value={option.value} />
  ));
}

function getSelectedLabel({
  options,
  value,
}: Pick<SelectProps<string>, 'options' | 'value'>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

function SelectedValue({
  label,
  variant,
  isLoading,
  isDisabled,
  ...selection
}: Omit<SelectProps<string>, 'onChange'>): ReactElement {
  const { colors } = useTheme();
  const isRow = variant === 'row';
  return (
    <View style={isRow ? styles.row : [styles.pill, { borderColor: colors.border }]}>
      {isRow && (
        <Text color="textMuted" style={styles.label}>
          {label}
        </Text>
      )}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.value}>
        {getSelectedLabel(selection)}
      </Text>
      {isLoading && <ActivityIndicator color={colors.primary} />}
      {!isLoading && !isDisabled && (
        <Icon
          name={isRow ? 'chevron-right' : 'chevron-down'}
          size={20}
          color={isRow ? 'textMuted' : 'text'}
        />
      )}
    </View>
  );
}

/** The iOS picker is an inline wheel, so it opens in a sheet and reports its value on "Done". */
function WheelSelect<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, onChange, isDisabled, isLoading } = props;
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
        aria-valuetext={getSelectedLabel(props)}
        disabled={isDisabled || isLoading}
        isDimmed={Boolean(isDisabled) && props.variant !== 'row'}
        onPress={openWheel}
        style={styles.target}
      >
        <SelectedValue {...props} />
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
function DialogSelect<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, onChange, isDisabled, isLoading, variant } = props;
  return (
    <View style={[styles.target, isDisabled && variant !== 'row' && styles.disabled]}>
      <View aria-hidden>
        <SelectedValue {...props} />
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        enabled={!isDisabled && !isLoading}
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
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexGrow: 1 },
  value: { flexShrink: 1 },
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
