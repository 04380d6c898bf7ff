import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import type { ActivityEntryResponse } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/text/format-quantity';
import { formatTime } from '@/lib/text/format-time';
import type { Zone } from '@/lib/time-zone';

import { describeEntry } from './activity-actions';

interface ActivityRowProps {
  entry: ActivityEntryResponse;
  zone: Zone;
}

export function ActivityRow({ entry, zone }: ActivityRowProps): ReactElement {
  const actorName = entry.isCurrentUser ? 'You' : (entry.actorName ?? 'A former admin');

  return (
    <ListRow
      {...describeEntry(entry)}
      titleLineCount={0}
      subtitle={joinDetails(actorName, formatTime(entry.createdAt, zone))}
    />
  );
}
