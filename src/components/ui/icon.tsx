import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { type ColorName, useTheme } from '@/design-system';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. Screen readers skip it, so its parent carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
