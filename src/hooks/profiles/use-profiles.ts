import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useLocationId } from '@/contexts/current-location-context';
import type { ApiError } from '@/lib/api/api-error';
import { getListProfilesQueryKey, useListProfiles } from '@/lib/api/generated/endpoints/profiles';
import type { ProfileResponse } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { PERSISTED_QUERY } from '@/lib/api/persistence';
import { getPauseRefetchInterval } from '@/lib/pause-boundary';
import { upsertById } from '@/lib/upsert-by-id';

export function useProfiles(): UseQueryResult<ProfileResponse[], ApiError> {
  return useListProfiles<ProfileResponse[]>(useLocationId(), {
    query: { ...PERSISTED_QUERY, refetchInterval: getPauseRefetchInterval },
  });
}

interface ProfileCache {
  storeProfile: (profile: ProfileResponse) => void;
  removeProfile: (profileId: string) => void;
}

/** Applies a confirmed change to the cached profiles, and refetches the devices that it affects. */
export function useProfileCache(): ProfileCache {
  const queryClient = useQueryClient();
  const locationId = useLocationId();

  function updateProfiles(update: (profiles: ProfileResponse[]) => ProfileResponse[]): void {
    queryClient.setQueryData<ProfileResponse[]>(
      getListProfilesQueryKey(locationId),
      (profiles) => profiles && update(profiles),
    );
    void invalidateTopics(queryClient, locationId, ['profiles', 'devices']);
  }

  return {
    storeProfile: (profile) => updateProfiles((profiles) => upsertById(profiles, profile)),
    removeProfile: (profileId) =>
      updateProfiles((profiles) => profiles.filter(({ id }) => id !== profileId)),
  };
}
