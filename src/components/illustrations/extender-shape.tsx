import type { ComponentProps, ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import type { GatewayShape } from './gateway-shape';
import { hardwareColors } from './hardware-colors';
import { StatusLight } from './status-light';

/** The casing is 100 × 108 before scaling, centered on `x` and `y`. */
export function ExtenderShape({
  x,
  y,
  scale = 1,
  light,
}: ComponentProps<typeof GatewayShape>): ReactElement {
  const { ink, casing, casingEdge, casingHighlight, recess } = hardwareColors;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cy={55} rx={60} ry={7} fill={ink} opacity={0.28} />
      <Rect x={-50} y={-54} width={100} height={108} rx={30} fill={casing} stroke={casingEdge} />
      <Rect x={-42} y={-38} width={12} height={76} rx={6} fill={casingHighlight} opacity={0.06} />
      <Path
        d="M-16 22h32M-16 29h32M-16 36h32"
        stroke={recess}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <StatusLight x={0} y={-18} light={light} />
    </G>
  );
}
