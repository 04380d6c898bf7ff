import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api/api-error';
import { getListAdminsQueryKey, useListAdmins } from '@/lib/api/generated/endpoints/admins';
import type { AdminList } from '@/lib/api/generated/models';
import { invalidateTopics } from '@/lib/api/invalidation';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

export function useAdmins(locationId: string): UseQueryResult<AdminList, ApiError> {
  return useListAdmins<AdminList>(locationId, { query: PERSISTED_QUERY });
}

/** Returns a function that shows a confirmed change at once, and then refetches the list. */
export function useUpdateAdminList(
  locationId: string,
): (getChanges: (list: AdminList) => Partial<AdminList>) => void {
  const queryClient = useQueryClient();

  return (getChanges) => {
    queryClient.setQueryData<AdminList>(
      getListAdminsQueryKey(locationId),
      (list) => list && { ...list, ...getChanges(list) },
    );
    void invalidateTopics(queryClient, locationId, ['admins', 'location']);
  };
}
