import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { darkColors } from '@/design-system';

/** The Trellis mark, which has the same colors in both themes. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label="Trellis">
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={darkColors.primary} />
        <G stroke={darkColors.onPrimary} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d="M11.5 15.5a18 18 0 0 1 25 0M16.5 20.5a11 11 0 0 1 15 0" strokeWidth={3} />
          <Path d="M24 26.5 16 37h16Z" strokeWidth={2} />
        </G>
        <G fill={darkColors.onPrimary}>
          <Circle cx={24} cy={26.5} r={3.4} />
          <Circle cx={16} cy={37} r={3} />
          <Circle cx={32} cy={37} r={3} />
        </G>
      </Svg>
    </View>
  );
}
