import type { ViewStyle } from 'react-native';

export const shadows = {
  thumb: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' },
  floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.24)' },
} satisfies Record<string, ViewStyle>;
