import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet } from '@/components/ui';
import { useDropLocation } from '@/hooks/locations/use-drop-location';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useDiscardSetup } from '@/lib/api/generated/endpoints/setup';
import type { LocationResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

interface DiscardSetupButtonProps {
  location: Pick<LocationResponse, 'id' | 'name'>;
  onDiscarded?: () => void;
}

export function DiscardSetupButton({
  location,
  onDiscarded,
}: DiscardSetupButtonProps): ReactElement {
  const dropLocation = useDropLocation();
  const { isEnabled } = useManagement({ requiresGateway: false });
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useDiscardSetup({
    mutation: {
      onSuccess() {
        dropLocation(location.id);
        notify.success('Setup discarded');
        onDiscarded?.();
      },
    },
  });

  return (
    <>
      <Button
        label="Discard setup"
        accessibilityLabel={`Discard setup of ${location.name}`}
        variant="dangerText"
        size="small"
        isDisabled={!isEnabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        tone="danger"
        icon="trash-can-outline"
        title="Discard this setup?"
        message={`“${location.name}” and its progress will be deleted. You can set up its gateway again later.`}
        confirmLabel="Discard"
        cancelLabel="Keep setup"
        isLoading={discard.isPending}
        isDisabled={!isEnabled}
        error={discard.error && getErrorMessage(discard.error)}
        onConfirm={() => discard.mutate({ locationId: location.id })}
        onClose={() => setIsConfirming(false)}
        onHidden={discard.reset}
      />
    </>
  );
}
