import type { ReactElement } from 'react';

import { Icon, SignalBars } from '@/components/ui';
import type { SignalQuality } from '@/lib/api/generated/models';
import { SIGNAL_QUALITIES } from '@/lib/signal-quality';

interface LinkIndicatorProps {
  isWired: boolean;
  quality: SignalQuality | null;
}

/** Decorative: a cable, signal bars, or a Wi-Fi glyph when the gateway reports no signal. */
export function LinkIndicator({ isWired, quality }: LinkIndicatorProps): ReactElement {
  if (isWired) return <Icon name="ethernet" color="primary" />;
  return quality ? (
    <SignalBars level={SIGNAL_QUALITIES[quality].level} />
  ) : (
    <Icon name="wifi" color="primary" />
  );
}
