import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';

import { useLocationId } from '@/contexts/current-location-context';
import { useKeystoreItem } from '@/hooks/use-keystore-item';
import { ApiError } from '@/lib/api/api-error';
import { startWifiChange } from '@/lib/api/generated/endpoints/wifi';
import type { StoredWifiChange } from '@/lib/wifi-change';

const KEYSTORE_ITEM_NAME = 'wifi-change';

type ChangeRequest = Pick<StoredWifiChange, 'next' | 'previous'>;

interface StoredChange {
  /** Undefined while the keystore is being read. */
  change: StoredWifiChange | null | undefined;
  clearChange: () => void;
}

export function useStoredWifiChange(): StoredChange {
  const { value, saveValue, publishValue } = useKeystoreItem<StoredWifiChange>(KEYSTORE_ITEM_NAME);
  return {
    change: value,
    clearChange() {
      publishValue(null);
      void saveValue(null);
    },
  };
}

/** Reopens a change that was on screen when the app was closed. */
export function useResumeWifiChange(): void {
  const navigation = useNavigation();
  const { change } = useStoredWifiChange();
  const isLoaded = change !== undefined;

  const resumeChange = useEffectEvent(() => {
    if (change && navigation.isFocused()) navigation.navigate('ChangeWifi');
  });
  useEffect(() => resumeChange(), [isLoaded]);
}

/** After any other error, such as a timeout, the server may still be applying the change. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

/** Sends a change once. It fails only if the change has certainly not started. */
export function useSendWifiChange(): UseMutationResult<void, Error, ChangeRequest> {
  const locationId = useLocationId();
  const { saveValue, publishValue } = useKeystoreItem<StoredWifiChange>(KEYSTORE_ITEM_NAME);

  async function sendChange(request: ChangeRequest): Promise<void> {
    const change = { ...request, id: randomUUID(), sentAt: Date.now() };
    // Saved first: the change can disconnect the phone before the response arrives.
    await saveValue(change);
    try {
      await startWifiChange(locationId, { id: change.id, ...change.next });
    } catch (error) {
      if (isRefusal(error)) {
        await saveValue(null);
        throw error;
      }
    }
    publishValue(change);
  }

  return useMutation({ mutationFn: sendChange });
}
