import { z } from 'zod';

import { Dwelling, type Layout, Shape, SizeUnit } from '@/lib/api/generated/models';
import {
  saveSetupLayoutBodyFloorsMax as MAX_FLOORS,
  saveSetupLayoutBodyFloorsMin as MIN_FLOORS,
  saveSetupLayoutBodySizeMax as MAX_SIZE,
  saveSetupLayoutBodySizeMin as MIN_SIZE,
} from '@/lib/api/generated/schemas/setup';
import { formatNumber } from '@/lib/text/format-quantity';

export { MAX_FLOORS, MIN_FLOORS };

const SQUARE_FEET_PER_SQUARE_METER = 10.7639;

// Three digits after a separator are a thousands group and one or two are decimals, which reads
// "2,400", "2.400" and "120,5" correctly whichever convention the keypad follows.
const TYPED_SIZE = /^(\d{1,3}(?:[,.'’\s]\d{3})+|\d+)(?:[,.](\d{0,2}))?$/;

function parseSize(text: string): number | null {
  const [, integerPart, decimals = ''] = TYPED_SIZE.exec(text.trim()) ?? [];
  return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${decimals}`) : null;
}

const sizeSchema = z
  .string()
  .trim()
  .min(1, 'Enter the size of your home. A rough guess is fine.')
  .transform(parseSize)
  .pipe(
    z
      .number('Enter the size as a number only, such as 1,800.')
      .min(MIN_SIZE, `Enter a size of at least ${MIN_SIZE}.`)
      .max(MAX_SIZE, `Enter a size of at most ${formatNumber(MAX_SIZE)}.`),
  );

export const layoutSchema = z.object({
  dwelling: z.enum(Dwelling),
  shape: z.enum(Shape),
  floors: z.int().min(MIN_FLOORS).max(MAX_FLOORS),
  size: sizeSchema,
  unit: z.enum(SizeUnit),
});

export type LayoutValues = z.input<typeof layoutSchema>;

export function toLayoutValues(layout: Layout | null): LayoutValues {
  if (!layout)
    return { dwelling: 'house', shape: 'rectangle', floors: MIN_FLOORS, size: '', unit: 'sqft' };
  return { ...layout, size: formatNumber(layout.size, 2) };
}

/** The size range is the same in both units, so a home under 100 m² can be entered only in sq ft. */
export function getSquareFeetOffer({
  size,
  unit,
}: Pick<LayoutValues, 'size' | 'unit'>): number | null {
  const squareMeters = unit === 'm2' ? parseSize(size) : null;
  if (squareMeters === null || squareMeters >= MIN_SIZE) return null;
  const squareFeet = Math.round(squareMeters * SQUARE_FEET_PER_SQUARE_METER);
  return squareFeet >= MIN_SIZE ? squareFeet : null;
}
