export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

/** Minimum heights; controls grow with the font size. */
export const sizes = { tile: 40, touchTarget: 44, control: 52, bar: 56, row: 62 } as const;
