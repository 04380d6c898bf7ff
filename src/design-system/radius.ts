export const radius = { tile: 13, control: 16, card: 22, sheet: 28, full: 999 } as const;
