import type { ReactElement } from 'react';

import { Banner, ConfirmSheet } from '@/components/ui';
import { useDropLocation } from '@/hooks/locations/use-drop-location';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useDeleteLocation } from '@/lib/api/generated/endpoints/locations';
import type { LocationResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { RELEASED_GATEWAY_NOTICE } from '@/lib/text/location-text';

interface DeleteLocationSheetProps {
  location: Pick<LocationResponse, 'id' | 'name'>;
  isVisible: boolean;
  onClose: () => void;
  /** Called when the user confirms, before the request is sent. */
  onConfirm?: (locationId: string) => void;
}

export function DeleteLocationSheet({
  location,
  isVisible,
  onClose,
  onConfirm,
}: DeleteLocationSheetProps): ReactElement {
  const dropLocation = useDropLocation();
  const { isEnabled } = useManagement({ requiresGateway: false });
  const deletion = useDeleteLocation({
    mutation: {
      onSuccess() {
        onClose();
        dropLocation(location.id);
        notify.success(`${location.name} deleted`);
      },
    },
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      tone="danger"
      icon="trash-can-outline"
      title={`Delete ${location.name}?`}
      message="Its devices, profiles and history are deleted for every admin. Pauses end and the guest network turns off. This can’t be undone."
      confirmLabel="Delete for everyone"
      cancelLabel="Keep location"
      isLoading={deletion.isPending}
      isDisabled={!isEnabled}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => {
        onConfirm?.(location.id);
        deletion.mutate({ locationId: location.id });
      }}
      onClose={onClose}
      onHidden={deletion.reset}
    >
      <Banner tone="info" icon="wifi" message={RELEASED_GATEWAY_NOTICE} />
    </ConfirmSheet>
  );
}
