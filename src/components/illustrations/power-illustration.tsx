import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { hardwareColors, type LightState } from './hardware-colors';
import { GATEWAY_PORT, HookupScene, WALL_PORT } from './hookup-scene';

const CORD_PATH = `M${WALL_PORT.x} ${WALL_PORT.y + 20}C58 288 238 296 ${GATEWAY_PORT.x} ${GATEWAY_PORT.y}`;

interface PowerIllustrationProps {
  light: LightState;
  height: number;
}

export function PowerIllustration({ light, height }: PowerIllustrationProps): ReactElement {
  return (
    <HookupScene
      description="A power cord runs from an electrical outlet to the gateway"
      outletCaption="Power outlet"
      light={light}
      height={height}
    >
      <Path d={CORD_PATH} fill="none" stroke={hardwareColors.cable} strokeWidth={5} />
      <G transform={`translate(${WALL_PORT.x} ${WALL_PORT.y})`}>
        <Rect x={-17} y={-36} width={34} height={28} rx={11} fill={hardwareColors.casingEdge} />
        <Path
          d="M-6 -27v10M6 -27v10"
          stroke={hardwareColors.recess}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect x={-19} y={0} width={38} height={36} rx={10} fill={hardwareColors.cable} />
        <Path d="M2 7l-9 13h6l-1 9l9 -13h-6z" fill={hardwareColors.recess} />
      </G>
      <Circle cx={GATEWAY_PORT.x} cy={GATEWAY_PORT.y} r={12} fill={hardwareColors.recess} />
      <Circle cx={GATEWAY_PORT.x} cy={GATEWAY_PORT.y} r={8} fill={hardwareColors.cable} />
    </HookupScene>
  );
}
