import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import type { ApiError } from '@/lib/api/api-error';
import { createLocation } from '@/lib/api/generated/endpoints/locations';
import type { LocationResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';

/** Creates a location with the given name, in the phone's time zone. */
export function useStartSetup(): UseMutationResult<LocationResponse, ApiError, string> {
  const queryClient = useQueryClient();
  // Every attempt sends the same id, so a retry after a lost reply creates no second location.
  const [id] = useState(() => randomUUID());

  return useMutation({
    mutationFn: (name) =>
      createLocation({ id, name, timeZone: getCalendars()[0].timeZone ?? undefined }),
    onSuccess: (location) => void invalidateTopics(queryClient, location.id, ['location']),
  });
}
