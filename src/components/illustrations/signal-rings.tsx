import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { getTint, type Tone, useTheme } from '@/design-system';

interface SignalRingsProps {
  x: number;
  y: number;
  /** From the innermost ring outward. */
  radii: readonly number[];
  tone: Tone;
}

export function SignalRings({ x, y, radii, tone }: SignalRingsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G fill={getTint(tone, 0.05)} stroke={colors[tone]}>
      {radii.map((radius, index) => (
        <Circle key={radius} cx={x} cy={y} r={radius} strokeOpacity={0.4 / (index + 1)} />
      ))}
    </G>
  );
}
