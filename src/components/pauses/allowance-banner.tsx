import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import type { PauseState } from '@/lib/api/generated/models';
import { isPauseDeferred } from '@/lib/pause-actions';
import { isOutdated } from '@/lib/pause-boundary';
import { formatBoundary } from '@/lib/text/pause-text';

/** Counts down a running allowance, and says what follows it. */
export function AllowanceBanner({ pauseState }: { pauseState: PauseState }): ReactElement | null {
  const clock = useLocationClock();
  if (!pauseState.allowedUntil || isOutdated(pauseState, clock.now)) return null;

  const remainingMinutes = Math.round((Date.parse(pauseState.allowedUntil) - clock.now) / 60_000);
  const end = formatBoundary(pauseState.allowedUntil, clock);
  return (
    <Banner
      tone="primary"
      icon="timer-sand"
      title={
        remainingMinutes > 0 ? `${remainingMinutes} min of extra time left` : 'Extra time is ending'
      }
      message={
        isPauseDeferred(pauseState)
          ? `The pause returns at ${end}.`
          : `No pause applies before ${end}.`
      }
    />
  );
}
