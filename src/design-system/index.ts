export * from './colors';
export * from './fonts';
export * from './radius';
export * from './shadows';
export * from './spacing';
export * from './theme';
export * from './typography';
