import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/design-system';

import { hardwareColors } from './hardware-colors';
import { GATEWAY_PORT, HookupScene, WALL_PORT } from './hookup-scene';

const CABLE_PATH = `M${WALL_PORT.x} ${WALL_PORT.y}C62 292 238 296 ${GATEWAY_PORT.x} ${GATEWAY_PORT.y}`;
const HEX_NUT_PATH = 'M12 0L6 10.4H-6L-12 0L-6 -10.4H6z';

export function CoaxIllustration({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <HookupScene
      description="A coax cable runs from the round wall outlet to the round port on the gateway"
      outletCaption="Wall outlet"
      light="off"
      height={height}
    >
      <Path d={CABLE_PATH} fill="none" stroke={hardwareColors.cable} strokeWidth={6} />
      {[WALL_PORT, GATEWAY_PORT].map(({ x, y }) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Circle r={22} fill={colors.primary} opacity={0.22} />
          <Path
            d={HEX_NUT_PATH}
            fill={hardwareColors.brassEdge}
            stroke={hardwareColors.brassEdge}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Circle r={8} fill={hardwareColors.brass} />
        </G>
      ))}
    </HookupScene>
  );
}
