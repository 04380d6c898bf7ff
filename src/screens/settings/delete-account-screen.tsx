import { useState, type ReactElement } from 'react';

import { BlockingLocations } from '@/components/settings/blocking-locations';
import { DeletionSummary } from '@/components/settings/deletion-summary';
import { PhoneConnectionBanner } from '@/components/status/phone-connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Banner, Button, ConfirmSheet, Screen, SkeletonList } from '@/components/ui';
import { useSession } from '@/contexts/session-context';
import { useManagement } from '@/hooks/use-management';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useDeleteAccount, usePreviewAccountDeletion } from '@/lib/api/generated/endpoints/account';
import type { AffectedLocation } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { formatCount } from '@/lib/text/format-quantity';

export function DeleteAccountScreen(): ReactElement {
  const { endSession } = useSession();
  const { isEnabled } = useManagement({ requiresGateway: false });
  const [isConfirming, setIsConfirming] = useState(false);
  // Never cached: the user decides by this list.
  const query = usePreviewAccountDeletion<AffectedLocation[]>({ query: { gcTime: 0 } });
  const refresh = usePullToRefresh(query.refetch);
  const deletion = useDeleteAccount({
    mutation: {
      onSuccess() {
        endSession();
        notify.success('Your account has been deleted');
      },
      onError: () => void query.refetch(),
    },
  });

  const blockingLocations = query.data?.filter(({ outcome }) => outcome === 'blocking') ?? [];
  const deletedCount = query.data?.filter(({ outcome }) => outcome === 'deleted').length ?? 0;
  const isBlocked = blockingLocations.length > 0;

  return (
    <Screen
      onRefresh={refresh}
      footer={
        query.data && (
          <Button
            label="Delete my account"
            variant="danger"
            isDisabled={!isEnabled || isBlocked || query.isFetching}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <PhoneConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(locations) => (
          <>
            {isBlocked && (
              <Banner
                tone="warning"
                icon="account-multiple-outline"
                title="Other admins depend on you"
                message="Before you can delete your account, transfer or delete each location that you own and share."
              />
            )}
            <BlockingLocations
              locations={blockingLocations}
              onChange={() => void query.refetch()}
            />
            <DeletionSummary locations={locations} />
          </>
        )}
      </QueryContent>
      <ConfirmSheet
        isVisible={isConfirming}
        tone="danger"
        icon="trash-can-outline"
        title="Delete your account?"
        message={`Your account${deletedCount > 0 ? ` and ${formatCount(deletedCount, 'location')}` : ''} will be deleted right away. This can’t be undone.`}
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isLoading={deletion.isPending}
        isDisabled={!isEnabled || isBlocked}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
        onHidden={deletion.reset}
      />
    </Screen>
  );
}
