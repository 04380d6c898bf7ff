import type { ReactElement, ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useUpdateAdminList } from '@/hooks/locations/use-admins';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useTransferOwnership } from '@/lib/api/generated/endpoints/admins';
import type { Admin, LocationResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { getAdminName } from '@/lib/text/admin-text';

interface TransferOwnershipSheetProps {
  location: Pick<LocationResponse, 'id' | 'name'>;
  /** Undefined until one has been chosen in `children`. */
  newOwner: Admin | undefined;
  isVisible: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function TransferOwnershipSheet({
  location,
  newOwner,
  isVisible,
  onClose,
  children,
}: TransferOwnershipSheetProps): ReactElement {
  const updateAdminList = useUpdateAdminList(location.id);
  const { isEnabled } = useManagement({ requiresGateway: false });
  const name = newOwner ? getAdminName(newOwner) : 'The new owner';
  const transfer = useTransferOwnership({
    mutation: {
      onSuccess(_result, { data }) {
        updateAdminList(({ admins }) => ({
          admins: admins.map((admin) => ({
            ...admin,
            role: admin.userId === data.userId ? 'owner' : 'admin',
          })),
        }));
        onClose();
        notify.success(`${name} now owns ${location.name}`);
      },
    },
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="crown-outline"
      title={`Transfer ${location.name}?`}
      message={`${name} will be able to delete it, replace its gateway and remove you. You’ll stay an admin, and only they can make you the owner again.`}
      confirmLabel="Transfer ownership"
      isLoading={transfer.isPending}
      isDisabled={!isEnabled || !newOwner}
      error={transfer.error && getErrorMessage(transfer.error)}
      onConfirm={() =>
        newOwner && transfer.mutate({ locationId: location.id, data: { userId: newOwner.userId } })
      }
      onClose={onClose}
      onHidden={transfer.reset}
    >
      {children}
    </ConfirmSheet>
  );
}
