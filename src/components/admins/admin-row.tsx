import type { ReactElement } from 'react';

import { Avatar, Icon, ListRow, StatusPill } from '@/components/ui';
import type { Admin } from '@/lib/api/generated/models';
import { getAdminName } from '@/lib/text/admin-text';
import { ROLE_LABELS } from '@/lib/text/location-text';

interface AdminRowProps {
  admin: Admin;
  onPress: () => void;
}

export function AdminRow({ admin, onPress }: AdminRowProps): ReactElement {
  const name = getAdminName(admin);
  const isOwner = admin.role === 'owner';
  const ownTitle = admin.displayName ? `${admin.displayName} (you)` : 'You';
  const title = admin.isCurrentUser ? ownTitle : name;

  return (
    <ListRow
      title={title}
      subtitle={title === admin.email ? undefined : admin.email}
      subtitleLineCount={1}
      accessibilityLabel={`${title}, ${ROLE_LABELS[admin.role]}`}
      leading={<Avatar name={name} tone={admin.isCurrentUser ? 'primary' : undefined} />}
      trailing={
        isOwner ? (
          <StatusPill label={ROLE_LABELS.owner} tone="primary" />
        ) : (
          <Icon name="dots-horizontal" color="textMuted" />
        )
      }
      onPress={onPress}
    />
  );
}
