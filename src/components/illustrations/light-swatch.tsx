import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { radius, sizes } from '@/design-system';

import { hardwareColors, type LightState } from './hardware-colors';
import { StatusLight } from './status-light';

/** A close-up of the LED, the size of an icon tile. */
export function LightSwatch({ light }: { light: LightState }): ReactElement {
  return (
    <Svg width={sizes.tile} height={sizes.tile}>
      <Rect
        width={sizes.tile}
        height={sizes.tile}
        rx={radius.tile}
        fill={hardwareColors.casingShade}
      />
      <StatusLight x={sizes.tile / 2} y={sizes.tile / 2} light={light} />
    </Svg>
  );
}
