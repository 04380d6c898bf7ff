import type { ReactElement } from 'react';

import { Avatar, Icon, ListRow, StatusPill } from '@/components/ui';
import { getAdminName } from '@/lib/admin-text';
import type { Admin } from '@/lib/api/generated/models';

interface AdminRowProps {
  admin: Admin;
  onPress: () => void;
}

export function AdminRow({ admin, onPress }: AdminRowProps): ReactElement {
  const name = getAdminName(admin);
  const isOwner = admin.role === 'owner';
  const title = admin.isCurrentUser
    ? admin.displayName
      ? `${admin.displayName} (you)`
      : 'You'
    : name;

  return (
    <ListRow
      title={title}
      subtitle={title === admin.email ? undefined : admin.email}
      accessibilityLabel={`${title}, ${isOwner ? 'Owner' : 'Admin'}`}
      leading={<Avatar name={name} tone={admin.isCurrentUser ? 'primary' : undefined} />}
      trailing={
        isOwner ? (
          <StatusPill label="Owner" tone="primary" />
        ) : (
          <Icon name="dots-horizontal" color="textMuted" />
        )
      }
      onPress={onPress}
    />
  );
}
