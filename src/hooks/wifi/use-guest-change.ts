import { useEffect, useEffectEvent } from 'react';

import { useConnectionStatus } from '@/contexts/connection-context';
import { useLocationId } from '@/contexts/current-location-context';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useStartGuestChange } from '@/lib/api/generated/endpoints/wifi';
import type { GuestChangeCreate } from '@/lib/api/generated/models';
import { CHANGE_FAILURE_MESSAGES, isFailure } from '@/lib/wifi-change';

import { useChangeOutcome } from './use-change-outcome';

interface GuestChangeHandlers {
  onApplied: (request: GuestChangeCreate) => void;
  onError?: (message: string) => void;
}

interface GuestChange {
  sendChange: (request: GuestChangeCreate) => void;
  /** True until the gateway has answered. */
  isSaving: boolean;
  errorMessage: string | null;
  resetChange: () => void;
}

export function useGuestChange({ onApplied, onError }: GuestChangeHandlers): GuestChange {
  const locationId = useLocationId();
  const isOnline = useConnectionStatus() === 'online';
  const mutation = useStartGuestChange();
  const outcome = useChangeOutcome(
    mutation.data && { id: mutation.data.id, sentAt: mutation.submittedAt },
  );

  const requestMessage = mutation.error && getErrorMessage(mutation.error);
  const errorMessage = isFailure(outcome) ? CHANGE_FAILURE_MESSAGES[outcome] : requestMessage;

  const reportResult = useEffectEvent(() => {
    if (errorMessage) onError?.(errorMessage);
    else if (outcome === 'applied' && mutation.variables) onApplied(mutation.variables.data);
  });
  useEffect(() => reportResult(), [outcome, errorMessage]);

  return {
    sendChange: (request) => mutation.mutate({ locationId, data: request }),
    // A sheet cannot be closed while it is saving, and an offline phone cannot read the outcome.
    isSaving: mutation.isPending || (outcome === 'pending' && isOnline),
    errorMessage,
    resetChange: mutation.reset,
  };
}
