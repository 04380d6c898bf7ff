import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
  useTheme,
} from '@/design-system';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const HEADING_VARIANTS: readonly TextVariant[] = ['display', 'title', 'heading'];
// At a larger multiplier, one word in these variants is wider than a 320-point screen.
const MAX_FONT_MULTIPLIERS: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.6,
  metric: 1.5,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_MULTIPLIERS[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
