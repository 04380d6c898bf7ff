import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { Banner, InlineError, Select, Text } from '@/components/ui';
import { fonts, radius, sizes, spacing, useTheme } from '@/design-system';
import type { Layout } from '@/lib/api/generated/models';
import { getSquareFeetOffer, type LayoutValues } from '@/lib/schemas/layout-schema';
import { formatNumber } from '@/lib/text/format-quantity';

const UNIT_OPTIONS = [
  { value: 'sqft', label: 'sq ft' },
  { value: 'm2', label: 'm²' },
] as const;

// Fits "20,000" at the default font size.
const INPUT_WIDTH = 80;

interface SizeRowProps {
  control: Control<LayoutValues, unknown, Layout>;
}

export function SizeRow({ control }: SizeRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { field: unit } = useController({ control, name: 'unit' });
  const {
    field: { ref, value: size, onChange: setSize },
    fieldState: { error },
  } = useController({ control, name: 'size' });

  const squareFeetOffer = getSquareFeetOffer({ size, unit: unit.value });
  const validBorderColor = isFocused ? colors.primary : colors.border;

  function acceptOffer(): void {
    unit.onChange('sqft');
    setSize(String(squareFeetOffer));
  }

  return (
    <View style={styles.row}>
      <View style={styles.controls}>
        <Text variant="bodyStrong" style={styles.label}>
          Total size
        </Text>
        <TextInput
          ref={ref}
          aria-label="Total size"
          value={size}
          placeholder="0"
          placeholderTextColor={colors.textMuted}
          onChangeText={setSize}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="decimal-pad"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          returnKeyType="done"
          selectionColor={colors.primary}
          style={[
            styles.input,
            {
              width: INPUT_WIDTH * fontScale,
              color: colors.text,
              backgroundColor: colors.surfaceRaised,
              borderColor: error ? colors.danger : validBorderColor,
            },
          ]}
        />
        <Select label="Unit" options={UNIT_OPTIONS} value={unit.value} onChange={unit.onChange} />
      </View>
      {squareFeetOffer === null ? (
        <InlineError message={error?.message} />
      ) : (
        <Banner
          tone={error ? 'danger' : 'info'}
          message="Under 100 m², use square feet."
          action={{ label: `Use ${formatNumber(squareFeetOffer)} sq ft`, onPress: acceptOffer }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  label: { flexGrow: 1 },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    fontFamily: fonts.bold,
    fontSize: 17,
    textAlign: 'center',
    // The border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
