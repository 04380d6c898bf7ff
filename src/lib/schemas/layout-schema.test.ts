import { getSquareFeetOffer, layoutSchema, MAX_FLOORS, toLayoutValues } from './layout-schema';

const values = toLayoutValues(null);

describe('layoutSchema', () => {
  it.each([
    ['2400', 2400],
    [' 2,400 ', 2400],
    ['2.400', 2400],
    ['2\u202f400', 2400],
    ['2’400', 2400],
    ['120,5', 120.5],
    ['1,200.75', 1200.75],
    ['1.200,75', 1200.75],
    ['150.', 150],
    ['100', 100],
    ['20,000', 20_000],
  ])('reads the size %j as %d', (size, expectedSize) => {
    expect(layoutSchema.parse({ ...values, size }).size).toBe(expectedSize);
  });

  it.each([
    ['', 'Enter the size of your home'],
    ['99', 'at least 100'],
    ['20001', 'at most 20,000'],
    ['2400 sq ft', 'number only'],
    ['-500', 'number only'],
    ['1e3', 'number only'],
    ['1,2,3', 'number only'],
  ])('rejects the size %j with %j', (size, expectedMessage) => {
    expect(layoutSchema.safeParse({ ...values, size }).error?.issues[0]?.message).toContain(
      expectedMessage,
    );
  });

  it('rejects one floor too many', () => {
    const { error } = layoutSchema.safeParse({ ...values, size: '2400', floors: MAX_FLOORS + 1 });
    expect(error?.issues).toMatchObject([{ path: ['floors'] }]);
  });
});

describe('getSquareFeetOffer', () => {
  it('converts a home under 100 m²', () => {
    expect(getSquareFeetOffer({ size: '65', unit: 'm2' })).toBe(700);
  });

  it.each([
    ['100', 'm2'],
    ['5', 'm2'],
    ['65', 'sqft'],
  ] as const)('makes no offer for %s %s', (size, unit) => {
    expect(getSquareFeetOffer({ size, unit })).toBeNull();
  });
});
