import type { ReactElement } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';

import { ListGroup, ListRow, Select, Stepper } from '@/components/ui';
import type { Layout } from '@/lib/api/generated/models';
import { type LayoutValues, MAX_FLOORS, MIN_FLOORS } from '@/lib/schemas/layout-schema';

import { LayoutAdviceCard } from './layout-advice-card';
import { SizeRow } from './size-row';

const DWELLING_OPTIONS = [
  { value: 'apartment', label: 'Apartment' },
  { value: 'townhouse', label: 'Townhouse' },
  { value: 'house', label: 'House' },
] as const;
const SHAPE_OPTIONS = [
  { value: 'square', label: 'Square' },
  { value: 'rectangle', label: 'Rectangle' },
] as const;

interface LayoutFieldsProps {
  /** A form that is resolved with `layoutSchema`. */
  form: UseFormReturn<LayoutValues, unknown, Layout>;
}

/** The home's layout, under a sketch with the advice for the values as they are typed. */
export function LayoutFields({ form: { control } }: LayoutFieldsProps): ReactElement {
  const { field: dwelling } = useController({ control, name: 'dwelling' });
  const { field: shape } = useController({ control, name: 'shape' });
  const { field: floors } = useController({ control, name: 'floors' });
  const [size, unit] = useWatch({ control, name: ['size', 'unit'] });
  const values = { dwelling: dwelling.value, shape: shape.value, floors: floors.value, size, unit };

  return (
    <>
      <LayoutAdviceCard values={values} />
      <ListGroup>
        {/* First, so that its error and the offer are visible without scrolling. */}
        <SizeRow control={control} />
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
      </ListGroup>
    </>
  );
}
