import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { Banner, InlineError, ListGroup, ListRow, Select, Stepper, Text } from '@/components/ui';
import { fonts, radius, sizes, spacing, useTheme } from '@/design-system';
import type { Layout } from '@/lib/api/generated/models';
import { formatNumber } from '@/lib/format-quantity';
import { getSquareFeetOffer, type LayoutValues, MAX_FLOORS, MIN_FLOORS } from '@/lib/layout-schema';

import { LayoutAdviceCard } from './layout-advice-card';

const DWELLING_OPTIONS = [
  { value: 'apartment', label: 'Apartment' },
  { value: 'townhouse', label: 'Townhouse' },
  { value: 'house', label: 'House' },
] as const;
const SHAPE_OPTIONS = [
  { value: 'square', label: 'Square' },
  { value: 'rectangle', label: 'Rectangle' },
] as const;
const UNIT_OPTIONS = [
  { value: 'sqft', label: 'sq ft' },
  { value: 'm2', label: 'm²' },
] as const;

interface LayoutFieldsProps {
  /** A form that is resolved with `layoutSchema`. */
  form: UseFormReturn<LayoutValues, unknown, Layout>;
}

/** The home's layout, under a sketch with the advice for the values as they are typed. */
export function LayoutFields({ form: { control } }: LayoutFieldsProps): ReactElement {
  const { colors } = useTheme();
  const { field: dwelling } = useController({ control, name: 'dwelling' });
  const { field: shape } = useController({ control, name: 'shape' });
  const { field: floors } = useController({ control, name: 'floors' });
  const { field: unit } = useController({ control, name: 'unit' });
  const {
    field: { ref: sizeRef, value: size, onChange: setSize },
    fieldState: { error: sizeError },
  } = useController({ control, name: 'size' });

  const values = {
    dwelling: dwelling.value,
    shape: shape.value,
    floors: floors.value,
    size,
    unit: unit.value,
  };
  const squareFeetOffer = getSquareFeetOffer(values);

  function acceptSquareFeetOffer(): void {
    unit.onChange('sqft');
    setSize(String(squareFeetOffer));
  }

  return (
    <>
      <LayoutAdviceCard values={values} />
      <ListGroup>
        <ListRow
          title="Type of home"
          control={
            <Select
              label="Type of home"
              options={DWELLING_OPTIONS}
              value={dwelling.value}
              onChange={dwelling.onChange}
            />
          }
        />
        <ListRow
          title="Shape"
          control={
            <Select
              label="Shape"
              options={SHAPE_OPTIONS}
              value={shape.value}
              onChange={shape.onChange}
            />
          }
        />
        <ListRow
          title="Floors"
          control={
            <Stepper
              label="Floors"
              min={MIN_FLOORS}
              max={MAX_FLOORS}
              value={floors.value}
              onChange={floors.onChange}
            />
          }
        />
        <View style={styles.sizeRow}>
          <View style={styles.sizeControls}>
            <Text variant="bodyStrong" style={styles.sizeLabel}>
              Total size
            </Text>
            <TextInput
              ref={sizeRef}
              aria-label="Total size"
              value={size}
              onChangeText={setSize}
              keyboardType="decimal-pad"
              returnKeyType="done"
              selectionColor={colors.primary}
              style={[
                styles.sizeInput,
                {
                  color: colors.text,
                  backgroundColor: colors.background,
                  borderColor: sizeError ? colors.danger : colors.border,
                },
              ]}
            />
            <Select
              label="Unit"
              options={UNIT_OPTIONS}
              value={unit.value}
              onChange={unit.onChange}
            />
          </View>
          {squareFeetOffer === null ? (
            <InlineError message={sizeError?.message} />
          ) : (
            <Banner
              tone="info"
              message="Homes this size are entered in square feet."
              action={{
                label: `Use ${formatNumber(squareFeetOffer)} sq ft`,
                onPress: acceptSquareFeetOffer,
              }}
            />
          )}
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  sizeRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  sizeControls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  sizeLabel: { flexGrow: 1 },
  sizeInput: {
    flexBasis: 72,
    flexGrow: 1,
    minWidth: 0,
    maxWidth: 160,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    fontFamily: fonts.bold,
    fontSize: 18,
    textAlign: 'right',
  },
});
