import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useOpenLocation } from '@/hooks/locations/use-open-location';
import type { SetupResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { notify } from '@/lib/notify';

/** Opens the location's Dashboard once the server reports that its setup is complete. */
export function useSetupCompletion(locationId: string, setup: SetupResponse | undefined): void {
  const queryClient = useQueryClient();
  const openLocation = useOpenLocation();
  const isComplete = setup?.isComplete ?? false;

  const finishSetup = useEffectEvent(() => {
    void invalidateTopics(queryClient, locationId, ['location']);
    notify.success(
      setup?.wifiChange ? `“${setup.wifiChange.ssid}” is ready to join` : 'Your Wi-Fi is ready',
    );
    openLocation(locationId);
  });

  useEffect(() => {
    if (isComplete) finishSetup();
  }, [isComplete]);
}
