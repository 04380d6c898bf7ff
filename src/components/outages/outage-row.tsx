import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';

import { type IconName, ListRow } from '@/components/ui';
import type { Tone } from '@/design-system';
import type { OutageCause, OutageResponse } from '@/lib/api/generated/models';
import { formatDayAndTime, formatDuration, type LocationClock } from '@/lib/text/format-time';

const APPEARANCES: Record<OutageCause | 'ongoing', { title: string; icon: IconName; tone: Tone }> =
  {
    provider: { title: 'Provider outage', icon: 'web-off', tone: 'danger' },
    power: { title: 'Power outage', icon: 'power-plug-off-outline', tone: 'warning' },
    restart: { title: 'Restart from the app', icon: 'restart', tone: 'info' },
    unknown: { title: 'Cause unknown', icon: 'help', tone: 'textMuted' },
    ongoing: { title: 'Still offline', icon: 'alert-outline', tone: 'danger' },
  };

interface OutageRowProps {
  outage: OutageResponse;
  /** The time up to which an ongoing outage is known to have lasted. */
  observedAt: number;
  clock: LocationClock;
}

export function OutageRow({ outage, observedAt, clock }: OutageRowProps): ReactElement {
  const { startedAt, endedAt } = outage;
  const seconds = Math.max(differenceInSeconds(endedAt ?? observedAt, startedAt), 0);
  return (
    <ListRow
      {...APPEARANCES[endedAt ? outage.cause : 'ongoing']}
      subtitle={formatDayAndTime(startedAt, clock.now, clock.zone)}
      value={formatDuration(seconds)}
    />
  );
}
