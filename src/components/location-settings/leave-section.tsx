import { useState, type ReactElement } from 'react';

import { LeaveLocationSheet } from '@/components/admins/leave-location-sheet';
import { ListGroup, ListRow } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';
import { useManagement } from '@/hooks/use-management';
import type { LocationResponse } from '@/lib/api/generated/models';

export function LeaveSection({ location }: { location: LocationResponse }): ReactElement {
  const { isEnabled } = useManagement({ requiresGateway: false });
  const account = useAccount().data;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListGroup footer="Only the owner can delete this location.">
        <ListRow
          icon="exit-to-app"
          title="Leave this location"
          isDestructive
          isDisabled={!isEnabled || !account}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {account && (
        <LeaveLocationSheet
          location={location}
          userId={account.id}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
