import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api/api-error';
import { useGetAccount } from '@/lib/api/generated/endpoints/account';
import type { Account } from '@/lib/api/generated/models';
import { PERSISTED_QUERY } from '@/lib/api/persistence';

export function useAccount(): UseQueryResult<Account, ApiError> {
  return useGetAccount<Account>({ query: PERSISTED_QUERY });
}
