export * from './colors';
export * from './fonts';
export * from './large-text';
export * from './radius';
export * from './shadows';
export * from './spacing';
export * from './theme';
export * from './typography';
