import type { TextInputProps } from 'react-native';

import { verbatimInputProps } from '@/components/ui';

export const labelInputProps = {
  ...verbatimInputProps,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  keyboardType: 'ascii-capable',
} satisfies TextInputProps;

export const serialFieldProps = {
  ...labelInputProps,
  label: 'Serial number',
  hint: 'Marked “S/N” on the label.',
  returnKeyType: 'done',
} as const;
