import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useLocationId } from '@/contexts/current-location-context';
import type { ApiError } from '@/lib/api/api-error';
import { createProfile, updateProfile } from '@/lib/api/generated/endpoints/profiles';
import type { ProfileResponse } from '@/lib/api/generated/models';

import { useProfileCache } from './use-profiles';

interface ProfileValues {
  name: string;
  deviceIds: string[];
}

/** Updates the profile `profileId`, or creates one if it is undefined. */
export function useSaveProfile(
  profileId: string | undefined,
): UseMutationResult<ProfileResponse, ApiError, ProfileValues> {
  const locationId = useLocationId();
  const { storeProfile } = useProfileCache();
  // Every attempt sends the same id, so a retry after a lost reply creates no second profile.
  const [newId] = useState(() => randomUUID());

  return useMutation({
    mutationFn: (values) =>
      profileId
        ? updateProfile(locationId, profileId, values)
        : createProfile(locationId, { id: newId, ...values }),
    onSuccess: storeProfile,
  });
}
