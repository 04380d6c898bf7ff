import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import type { AffectedLocation } from '@/lib/api/generated/models';
import { RELEASED_GATEWAY_NOTICE } from '@/lib/text/location-text';

export function DeletionSummary({ locations }: { locations: AffectedLocation[] }): ReactElement {
  const deletedLocations = locations.filter(({ outcome }) => outcome === 'deleted');
  const leftLocations = locations.filter(({ outcome }) => outcome === 'left');

  return (
    <>
      <ListGroup
        title="Deleted for good"
        footer={deletedLocations.length > 0 ? RELEASED_GATEWAY_NOTICE : undefined}
      >
        <ListRow
          icon="account-outline"
          tone="danger"
          title="Your account"
          subtitle="Your name, contact info and sign-ins on every phone"
        />
        {deletedLocations.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="home-remove-outline"
            tone="danger"
            title={name}
            subtitle="You’re its only admin. Its devices, profiles and history go too, and its pauses end."
          />
        ))}
      </ListGroup>
      {leftLocations.length > 0 && (
        <ListGroup title="Locations you’ll leave">
          {leftLocations.map(({ id, name }) => (
            <ListRow
              key={id}
              icon="exit-to-app"
              title={name}
              subtitle="It stays with its owner. Invites you sent stop working."
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
