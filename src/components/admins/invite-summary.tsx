import type { ReactElement } from 'react';

import { Avatar, EmptyState, ListGroup, ListRow } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { describeExpiry } from '@/lib/text/admin-text';
import type { InvitePreview } from '@/lib/api/generated/models';

export function InviteSummary({ preview }: { preview: InvitePreview }): ReactElement {
  const now = useNow();
  const { locationName, inviterName, inviterEmail, expiresAt } = preview;

  return (
    <>
      <EmptyState
        icon="home-heart"
        title={`Help manage ${locationName}`}
        message="As an admin, you can share the Wi-Fi, see what’s connected and pause devices."
      />
      <ListGroup
        title="Invited by"
        footer={`${describeExpiry(expiresAt, now)}. The other admins will see your name and contact info.`}
      >
        <ListRow
          title={inviterName ?? inviterEmail}
          subtitle={inviterName ? inviterEmail : undefined}
          leading={<Avatar name={inviterName ?? inviterEmail} />}
        />
      </ListGroup>
    </>
  );
}
