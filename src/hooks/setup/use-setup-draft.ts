import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY } from '@/lib/api/persistence';
import type { LabelDraft } from '@/lib/schemas/label-schema';
import type { LayoutValues } from '@/lib/schemas/layout-schema';

/** Input that the server has not accepted yet. It is stored unencrypted, so it has no password. */
export interface SetupDraft {
  name?: string;
  label?: LabelDraft;
  layout?: LayoutValues;
  ssid?: string;
}

interface SetupDraftStore {
  draft: SetupDraft;
  updateDraft: (changes: SetupDraft) => void;
}

/**
 * The draft is an entry of the persisted query cache under the location's path. That stores it in
 * AsyncStorage per account, and deletes it on sign-out and together with its location.
 */
export function useSetupDraft(locationId: string | undefined): SetupDraftStore {
  const queryClient = useQueryClient();
  const queryKey = [locationId ? `/locations/${locationId}/setup-draft` : 'setup-draft'];
  const { data: draft = {} } = useQuery<SetupDraft>({
    queryKey,
    queryFn: skipToken,
    ...PERSISTED_QUERY,
  });

  function updateDraft(changes: SetupDraft): void {
    queryClient.setQueryData<SetupDraft>(queryKey, (previous) => ({ ...previous, ...changes }));
  }

  return { draft, updateDraft };
}
