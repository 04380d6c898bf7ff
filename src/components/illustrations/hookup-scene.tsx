import type { ReactElement, ReactNode } from 'react';
import { G, Rect, Text } from 'react-native-svg';

import { fonts, useTheme } from '@/design-system';

import { GatewayShape } from './gateway-shape';
import { hardwareColors, type LightState } from './hardware-colors';
import { Illustration } from './illustration';

/** Where a cable meets the wall plate and the gateway. */
export const WALL_PORT = { x: 58, y: 122 };
export const GATEWAY_PORT = { x: 240, y: 140 };

interface HookupSceneProps {
  description: string;
  outletCaption: string;
  light: LightState;
  height: number;
  /** The cable and its connectors. */
  children: ReactNode;
}

/** A wall plate beside the gateway. */
export function HookupScene({
  description,
  outletCaption,
  light,
  height,
  children,
}: HookupSceneProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Illustration description={description} viewBox="0 0 318 276" height={height}>
      <G fill={colors.text} fontFamily={fonts.semibold} fontSize={13} textAnchor="middle">
        <Text x={WALL_PORT.x} y={64}>
          {outletCaption}
        </Text>
        <Text x={GATEWAY_PORT.x} y={22}>
          Gateway
        </Text>
      </G>
      <Rect
        x={WALL_PORT.x - 32}
        y={WALL_PORT.y - 46}
        width={64}
        height={92}
        rx={11}
        fill={hardwareColors.casing}
        stroke={hardwareColors.casingEdge}
      />
      <GatewayShape x={GATEWAY_PORT.x} y={124} scale={1.14} light={light} />
      {children}
    </Illustration>
  );
}
