import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useStoreLocation } from '@/hooks/locations/use-store-location';
import type { ApiError } from '@/lib/api/api-error';
import { createLocation } from '@/lib/api/generated/endpoints/locations';
import type { LocationCreate, LocationResponse } from '@/lib/api/generated/models';

type NewLocation = Required<Pick<LocationCreate, 'name' | 'timeZone'>>;

/** Creates a location and adds it to the cached list. */
export function useStartSetup(): UseMutationResult<LocationResponse, ApiError, NewLocation> {
  const storeLocation = useStoreLocation();
  // Every attempt sends the same id, so a retry after a lost reply creates no second location.
  const [id] = useState(() => randomUUID());

  return useMutation({
    mutationFn: (location) => createLocation({ id, ...location }),
    onSuccess: storeLocation,
  });
}
