import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useDropLocation } from '@/hooks/locations/use-drop-location';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRemoveAdmin } from '@/lib/api/generated/endpoints/admins';
import type { LocationResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

interface LeaveLocationSheetProps {
  location: LocationResponse;
  /** The signed-in user's id. */
  userId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function LeaveLocationSheet({
  location,
  userId,
  isVisible,
  onClose,
}: LeaveLocationSheetProps): ReactElement {
  const dropLocation = useDropLocation();
  const { isEnabled } = useManagement({ requiresGateway: false });
  const departure = useRemoveAdmin({
    mutation: {
      onSuccess() {
        onClose();
        dropLocation(location.id);
        notify.success(`You left ${location.name}`);
      },
    },
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      tone="danger"
      icon="exit-to-app"
      title={`Leave ${location.name}?`}
      message="It will be removed from your list, and any invites you sent will stop working. To come back, you’ll need a new invite."
      confirmLabel="Leave"
      cancelLabel="Stay"
      isLoading={departure.isPending}
      isDisabled={!isEnabled}
      error={departure.error && getErrorMessage(departure.error)}
      onConfirm={() => departure.mutate({ locationId: location.id, userId })}
      onClose={onClose}
      onHidden={departure.reset}
    />
  );
}
