import type { ReactElement } from 'react';

import type { Tone } from '@/design-system';

import { GatewayShape } from './gateway-shape';
import type { LightState } from './hardware-colors';
import { Illustration } from './illustration';
import { SignalRings } from './signal-rings';

const DESCRIPTIONS: Record<LightState, string> = {
  white: 'A gateway with a solid white light',
  amber: 'A gateway with a blinking amber light',
  red: 'A gateway with a red light',
  off: 'A gateway with its light off',
};

// Below this height the outer ring is dropped, so that the gateway stays large enough to read.
const COMPACT_HEIGHT = 260;

const RING_TONES: Record<LightState, Tone> = {
  white: 'primary',
  amber: 'warning',
  red: 'danger',
  off: 'primary',
};

interface GatewayIllustrationProps {
  light: LightState;
  /** The tone of the rings. The default follows `light`. */
  tone?: Tone;
  height: number;
}

export function GatewayIllustration({
  light,
  tone = RING_TONES[light],
  height,
}: GatewayIllustrationProps): ReactElement {
  const isCompact = height < COMPACT_HEIGHT;

  return (
    <Illustration
      description={DESCRIPTIONS[light]}
      viewBox={isCompact ? '-118 -118 236 236' : '-170 -170 340 340'}
      height={height}
    >
      <SignalRings x={0} y={0} radii={isCompact ? [92, 116] : [104, 136, 168]} tone={tone} />
      <GatewayShape x={0} y={0} light={light} />
    </Illustration>
  );
}
