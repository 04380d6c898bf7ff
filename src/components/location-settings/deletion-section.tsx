import { type ReactElement, useState } from 'react';

import { DeleteLocationSheet } from '@/components/locations/delete-location-sheet';
import { ListGroup, ListRow } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import type { LocationResponse } from '@/lib/api/generated/models';

export function DeletionSection({ location }: { location: LocationResponse }): ReactElement {
  const { isEnabled } = useManagement({ requiresGateway: false });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="trash-can-outline"
          title="Delete location"
          subtitle="Frees its equipment for another account"
          isDestructive
          isDisabled={!isEnabled}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <DeleteLocationSheet
        location={location}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
