import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ApiError } from '@/lib/api/api-error';
import { createSchedule, updateSchedule } from '@/lib/api/generated/endpoints/profiles';
import type { ProfileResponse, ScheduleUpdate } from '@/lib/api/generated/models';

import { useProfileCache } from './use-profiles';

/** Updates the schedule `scheduleId` of `profile`, or creates one if it is undefined. */
export function useSaveSchedule(
  { locationId, id: profileId }: ProfileResponse,
  scheduleId: string | undefined,
): UseMutationResult<ProfileResponse, ApiError, ScheduleUpdate> {
  const { storeProfile } = useProfileCache();
  // Every attempt sends the same id, so a retry after a lost reply creates no second schedule.
  const [newId] = useState(() => randomUUID());

  return useMutation({
    mutationFn: (values) =>
      scheduleId
        ? updateSchedule(locationId, profileId, scheduleId, values)
        : createSchedule(locationId, profileId, { id: newId, ...values }),
    onSuccess: storeProfile,
  });
}
