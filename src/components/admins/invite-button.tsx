import { useState, type ReactElement } from 'react';

import { Button, Text, TextPromptSheet } from '@/components/ui';
import { useUpdateAdminList } from '@/hooks/locations/use-admins';
import { useManagement } from '@/hooks/use-management';
import type { ApiError } from '@/lib/api/api-error';
import { getErrorMessage, getRefusalMessage } from '@/lib/api/error-messages';
import { useSendInvite } from '@/lib/api/generated/endpoints/admins';
import type { AdminList } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { inviteeEmailSchema } from '@/lib/schemas/contact-schemas';
import { INVALID_EMAIL_MESSAGE } from '@/lib/schemas/sign-in-schemas';
import { upsertById } from '@/lib/upsert-by-id';

interface InviteButtonProps {
  locationId: string;
  list: AdminList;
}

export function InviteButton({ locationId, list }: InviteButtonProps): ReactElement {
  const updateAdminList = useUpdateAdminList(locationId);
  const { isEnabled, disabledReason } = useManagement();
  const [isPrompting, setIsPrompting] = useState(false);
  const isFull = list.admins.length + list.invites.length >= list.maxAdminCount;
  const invitation = useSendInvite({
    mutation: {
      onSuccess(invite) {
        // The live event can have delivered the invite before this response.
        updateAdminList(({ invites }) => ({ invites: upsertById(invites, invite) }));
        setIsPrompting(false);
        notify.success(`Invite sent to ${invite.email}`);
      },
    },
  });

  return (
    <>
      {isFull && (
        <Text variant="caption" color="textMuted" align="center">
          {getRefusalMessage('admin_limit_reached')}
        </Text>
      )}
      <Button
        label="Invite an admin"
        icon="account-plus-outline"
        isDisabled={!isEnabled || isFull}
        onPress={() => {
          invitation.reset();
          setIsPrompting(true);
        }}
      />
      <TextPromptSheet
        isVisible={isPrompting}
        title="Invite an admin"
        label="Their e-mail"
        hint="Invite only people you trust: admins can see the Wi-Fi password and pause any device."
        inputMode="email"
        isVerbatim
        initialValue=""
        schema={inviteeEmailSchema}
        submitLabel="Send invite"
        isLoading={invitation.isPending}
        isDisabled={!isEnabled}
        error={disabledReason ?? (invitation.error && getInviteErrorMessage(invitation.error))}
        onSubmit={(email) => invitation.mutate({ locationId, data: { email } })}
        onClose={() => setIsPrompting(false)}
      />
    </>
  );
}

function getInviteErrorMessage(error: ApiError): string {
  if (error.code === 'validation_failed') return INVALID_EMAIL_MESSAGE;
  const message = getErrorMessage(error);
  return error.code === 'rate_limited' ? `${message} There’s a daily limit on invites.` : message;
}
