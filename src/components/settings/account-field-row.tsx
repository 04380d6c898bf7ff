import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { FactRow, TextPromptSheet } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { getGetAccountQueryKey, useUpdateAccount } from '@/lib/api/generated/endpoints/account';
import type { Account } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { displayNameSchema, phoneNumberSchema } from '@/lib/schemas/contact-schemas';

const FIELDS = {
  displayName: { title: 'Your name', label: 'Name', schema: displayNameSchema, inputMode: 'text' },
  phoneNumber: {
    title: 'Your phone number',
    label: 'Phone',
    schema: phoneNumberSchema,
    inputMode: 'tel',
  },
} as const;

interface AccountFieldRowProps {
  account: Account;
  fieldName: keyof typeof FIELDS;
}

export function AccountFieldRow({ account, fieldName }: AccountFieldRowProps): ReactElement {
  const queryClient = useQueryClient();
  const { isEnabled, disabledReason } = useManagement({ requiresGateway: false });
  const [isEditing, setIsEditing] = useState(false);
  const field = FIELDS[fieldName];
  const update = useUpdateAccount({
    mutation: {
      onSuccess(updatedAccount) {
        queryClient.setQueryData(getGetAccountQueryKey(), updatedAccount);
        setIsEditing(false);
        notify.success(`${field.label} saved`);
      },
    },
  });

  return (
    <>
      <FactRow
        label={field.label}
        value={account[fieldName] ?? 'Not set'}
        isDisabled={!isEnabled}
        onPress={() => {
          update.reset();
          setIsEditing(true);
        }}
      />
      <TextPromptSheet
        {...field}
        isVisible={isEditing}
        hint="Optional. Leave it empty to remove it."
        initialValue={account[fieldName] ?? ''}
        isLoading={update.isPending}
        isDisabled={!isEnabled}
        error={disabledReason ?? (update.error && getErrorMessage(update.error))}
        onSubmit={(value) => update.mutate({ data: { [fieldName]: value || null } })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
