import type { ReactElement } from 'react';

import { FactRow, ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import { useNow } from '@/hooks/use-now';
import { getRefusalMessage } from '@/lib/api/error-messages';
import type { Admin } from '@/lib/api/generated/models';
import { getAdminName } from '@/lib/text/admin-text';
import { formatDay } from '@/lib/text/format-time';

export type AdminAction = 'transfer' | 'remove' | 'leave';

interface AdminSheetProps {
  admin: Admin;
  isViewerOwner: boolean;
  isVisible: boolean;
  onAction: (action: AdminAction) => void;
  onClose: () => void;
}

/** An admin's contact details, and what the viewer may do about them. */
export function AdminSheet({
  admin,
  isViewerOwner,
  isVisible,
  onAction,
  onClose,
}: AdminSheetProps): ReactElement {
  const now = useNow();
  const { isEnabled, disabledReason } = useManagement({ requiresGateway: false });
  const isOwner = admin.role === 'owner';

  return (
    <Sheet isVisible={isVisible} title={getAdminName(admin)} onClose={onClose}>
      <ListGroup>
        <FactRow label="E-mail" value={admin.email} />
        {admin.phoneNumber && <FactRow label="Phone" value={admin.phoneNumber} />}
        <FactRow label="Joined" value={formatDay(admin.addedAt, now)} />
      </ListGroup>
      {isOwner ? (
        <Text variant="caption" color="textMuted">
          {getRefusalMessage(admin.isCurrentUser ? 'owner_cannot_leave' : 'owner_not_removable')}
        </Text>
      ) : (
        <ListGroup footer={disabledReason ?? undefined}>
          {isViewerOwner && (
            <ListRow
              icon="crown-outline"
              title="Make owner"
              hasChevron={false}
              isDisabled={!isEnabled}
              onPress={() => onAction('transfer')}
            />
          )}
          <ListRow
            icon={admin.isCurrentUser ? 'exit-to-app' : 'account-remove-outline'}
            title={admin.isCurrentUser ? 'Leave this location' : 'Remove admin'}
            isDestructive
            isDisabled={!isEnabled}
            onPress={() => onAction(admin.isCurrentUser ? 'leave' : 'remove')}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
