import type { ReactElement } from 'react';

import { Button, ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useUpdateAdminList } from '@/hooks/locations/use-admins';
import { useManagement } from '@/hooks/use-management';
import { useNow } from '@/hooks/use-now';
import { useSelection } from '@/hooks/use-selection';
import type { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRevokeInvite } from '@/lib/api/generated/endpoints/admins';
import type { PendingInvite } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { describeExpiry } from '@/lib/text/admin-text';

interface PendingInvitesProps {
  locationId: string;
  invites: PendingInvite[];
}

export function PendingInvites({ locationId, invites }: PendingInvitesProps): ReactElement {
  const now = useNow();
  const updateAdminList = useUpdateAdminList(locationId);
  const { isEnabled } = useManagement({ requiresGateway: false });
  const { item: selectedInvite, isOpen, open, close } = useSelection<PendingInvite>();
  const revocation = useRevokeInvite({
    mutation: {
      onSuccess(_result, { inviteId }) {
        updateAdminList((list) => ({ invites: list.invites.filter(({ id }) => id !== inviteId) }));
        close();
        notify.success('Invite revoked');
      },
    },
  });

  return (
    <>
      {invites.length > 0 && (
        <ListGroup title="Pending invites">
          {invites.map((invite) => (
            <ListRow
              key={invite.id}
              icon="email-outline"
              title={invite.email}
              subtitle={describeExpiry(invite.expiresAt, now)}
              control={
                <Button
                  label="Revoke"
                  accessibilityLabel={`Revoke invite to ${invite.email}`}
                  variant="dangerText"
                  size="small"
                  isDisabled={!isEnabled}
                  onPress={() => open(invite)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {selectedInvite && (
        <ConfirmSheet
          isVisible={isOpen}
          tone="danger"
          icon="email-remove-outline"
          title="Revoke this invite?"
          message={`The link and code sent to ${selectedInvite.email} will stop working. You can invite them again later.`}
          confirmLabel="Yes, revoke"
          cancelLabel="Keep invite"
          isLoading={revocation.isPending}
          isDisabled={!isEnabled}
          error={revocation.error && getRevocationErrorMessage(revocation.error)}
          onConfirm={() => revocation.mutate({ locationId, inviteId: selectedInvite.id })}
          onClose={close}
          onHidden={revocation.reset}
        />
      )}
    </>
  );
}

function getRevocationErrorMessage(error: ApiError): string {
  return error.code === 'invite_accepted'
    ? 'They’ve already accepted. You can remove them from the list of admins.'
    : getErrorMessage(error);
}
