import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { getErrorMessage } from '@/lib/api/error-messages';
import {
  registerPush,
  unregisterPush,
  useListPushMessages,
} from '@/lib/api/generated/endpoints/push';
import { notify } from '@/lib/notify';
import { deliverMessages, loadIsPushEnabled, saveIsPushEnabled } from '@/lib/push/delivery';

const QUERY_KEY = ['is-push-enabled'];

/** Undefined until the phone's storage has been read. */
function useIsPushEnabled(): boolean | undefined {
  const { pushService } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await loadIsPushEnabled()) && pushService.hasPermission(),
    networkMode: 'always',
  }).data;
}

interface PushSetting {
  isEnabled: boolean | undefined;
  isSaving: boolean;
  /** The last attempt to turn push on met a refused permission. */
  isRefused: boolean;
  setIsEnabled(isEnabled: boolean): void;
}

export function usePushSetting(): PushSetting {
  const queryClient = useQueryClient();
  const { pushService } = useServices();
  const isEnabled = useIsPushEnabled();

  async function enablePush(): Promise<boolean> {
    if (!(await pushService.register())) {
      return false;
    }
    await registerPush().catch(async (error: unknown) => {
      await pushService.unregister();
      throw error;
    });
    await saveIsPushEnabled(true);
    return true;
  }

  async function disablePush(): Promise<boolean> {
    await saveIsPushEnabled(false);
    await pushService.unregister();
    // The phone fetches its own messages, so push is off even if the server cannot be told.
    await unregisterPush().catch(() => undefined);
    return false;
  }

  const mutation = useMutation({
    mutationFn: (shouldEnable: boolean) => (shouldEnable ? enablePush() : disablePush()),
    // Closing the permission prompt starts a refetch, which may still hold the old value.
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: (error) => notify.error(getErrorMessage(error)),
  });

  return {
    isEnabled,
    isSaving: mutation.isPending,
    isRefused: mutation.variables === true && mutation.data === false && !isEnabled,
    setIsEnabled: mutation.mutate,
  };
}

/** Shows a notification for each new alert of any location, which live events reveal. */
export function usePushDelivery(): void {
  const { pushService } = useServices();
  const isEnabled = useIsPushEnabled() === true;
  const { data: messages, dataUpdatedAt } = useListPushMessages({ query: { enabled: isEnabled } });

  useEffect(() => {
    if (messages) {
      // A message that could not be shown is tried again after the next fetch.
      deliverMessages(pushService, messages).catch(() => undefined);
    }
  }, [pushService, messages, dataUpdatedAt]);
}
