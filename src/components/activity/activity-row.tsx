import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import type { ActivityEntryResponse } from '@/lib/api/generated/models';
import { joinDetails } from '@/lib/format-quantity';
import { formatTime } from '@/lib/format-time';

import { ACTIONS } from './activity-actions';

// The server can be newer than the installed app.
const UNKNOWN_ACTION = ['history', 'textMuted', 'Made a change'] as const;

export function ActivityRow({ entry }: { entry: ActivityEntryResponse }): ReactElement {
  const [icon, tone, text] = ACTIONS[entry.action] ?? UNKNOWN_ACTION;
  // A subject that is a person has no name once the account is deleted.
  const values = { subject: entry.subject ?? 'someone', detail: entry.detail ?? '' };
  const actorName = entry.isCurrentUser ? 'You' : (entry.actorName ?? 'A former admin');

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={typeof text === 'string' ? text : text(values)}
      titleLineCount={0}
      subtitle={joinDetails(actorName, formatTime(entry.createdAt, entry.utcOffsetMinutes))}
    />
  );
}
