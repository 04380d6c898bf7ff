import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { hardwareColors, type LightState } from './hardware-colors';
import { StatusLight } from './status-light';

interface GatewayShapeProps {
  /** The center of the casing, which is 80 × 156 before scaling. */
  x: number;
  y: number;
  scale?: number;
  light: LightState;
}

export function GatewayShape({ x, y, scale = 1, light }: GatewayShapeProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cy={79} rx={54} ry={7} fill={hardwareColors.ink} opacity={0.28} />
      <Rect x={-40} y={-78} width={80} height={156} rx={24} fill={hardwareColors.casing} />
      <Path
        d="M16 -78a24 24 0 0 1 24 24v108a24 24 0 0 1 -24 24q14 -8 14 -26v-104q0 -18 -14 -26z"
        fill={hardwareColors.casingShade}
      />
      <Rect
        x={-40}
        y={-78}
        width={80}
        height={156}
        rx={24}
        fill="none"
        stroke={hardwareColors.casingEdge}
      />
      <Rect
        x={-33}
        y={-68}
        width={12}
        height={136}
        rx={6}
        fill={hardwareColors.casingHighlight}
        opacity={0.06}
      />
      <Path
        d="M-16 42h32M-16 49h32M-16 56h32M-16 63h32"
        stroke={hardwareColors.recess}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <StatusLight x={0} y={-42} light={light} />
    </G>
  );
}
