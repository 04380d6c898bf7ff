import type { ReactElement } from 'react';

import type { Tone } from '@/design-system';

import { ExtenderShape } from './extender-shape';
import type { LightState } from './hardware-colors';
import { Illustration } from './illustration';
import { SignalRings } from './signal-rings';

interface ExtenderIllustrationProps {
  light: LightState;
  tone: Tone;
  height: number;
}

export function ExtenderIllustration({
  light,
  tone,
  height,
}: ExtenderIllustrationProps): ReactElement {
  return (
    <Illustration description="An extender" viewBox="-118 -118 236 236" height={height}>
      <SignalRings x={0} y={0} radii={[92, 116]} tone={tone} />
      <ExtenderShape x={0} y={0} light={light} />
    </Illustration>
  );
}
