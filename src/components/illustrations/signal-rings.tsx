import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

interface SignalRingsProps {
  x: number;
  y: number;
  /** From the innermost ring outward. */
  radii: readonly number[];
  color: string;
}

export function SignalRings({ x, y, radii, color }: SignalRingsProps): ReactElement {
  return (
    <G fill={color} fillOpacity={0.04} stroke={color}>
      {radii.map((radius, index) => (
        <Circle key={radius} cx={x} cy={y} r={radius} strokeOpacity={0.4 / (index + 1)} />
      ))}
    </G>
  );
}
