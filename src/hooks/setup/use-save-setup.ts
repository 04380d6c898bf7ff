import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api/api-error';
import {
  claimGateway,
  getGetSetupQueryKey,
  saveSetupLayout,
  saveSetupName,
  saveSetupStep,
  startSetupWifi,
} from '@/lib/api/generated/endpoints/setup';
import type {
  ClaimRequest,
  Layout,
  SetupResponse,
  SetupStepUpdate,
  WifiChangeCreate,
} from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { haptics } from '@/lib/haptics';

export type SetupChange =
  | { name: string }
  | { claim: ClaimRequest }
  | { layout: Layout }
  | { wifi: WifiChangeCreate }
  | SetupStepUpdate;

async function sendChange(
  locationId: string,
  change: SetupChange,
): Promise<Partial<SetupResponse>> {
  if ('name' in change) return saveSetupName(locationId, change);
  if ('claim' in change) return claimGateway(locationId, change.claim);
  if ('layout' in change) return saveSetupLayout(locationId, change.layout);
  if ('wifi' in change) return { wifiChange: await startSetupWifi(locationId, change.wifi) };
  return saveSetupStep(locationId, change);
}

/** Saves the result of one step and stores the response as the current progress. */
export function useSaveSetup(
  locationId: string,
): UseMutationResult<Partial<SetupResponse>, ApiError, SetupChange> {
  const queryClient = useQueryClient();
  const queryKey = getGetSetupQueryKey(locationId);

  return useMutation({
    // Mutations of one scope run in order, so an earlier response cannot overwrite a later one.
    scope: { id: queryKey[0] },
    mutationFn: (change) => sendChange(locationId, change),
    async onSuccess(changes) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<SetupResponse>(
        queryKey,
        (setup) => setup && { ...setup, ...changes },
      );
      void invalidateTopics(queryClient, locationId, ['location']);
    },
    onError() {
      haptics.error();
      // The claim may have expired, or the change may have been applied although its reply was lost.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
