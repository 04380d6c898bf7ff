import type { ReactElement } from 'react';

import { AdminGroup } from '@/components/admins/admin-group';
import { InviteButton } from '@/components/admins/invite-button';
import { PendingInvites } from '@/components/admins/pending-invites';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { Screen, SkeletonList, Text } from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { useAdmins } from '@/hooks/locations/use-admins';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

export function AdminsScreen(): ReactElement {
  const locationId = useLocationId();
  const location = useCurrentLocation();
  const query = useAdmins(locationId);
  const refresh = usePullToRefresh(query.refetch);

  return (
    <Screen
      onRefresh={refresh}
      footer={query.data && <InviteButton locationId={locationId} list={query.data} />}
    >
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <Text color="textMuted">
        Admins can manage everything at {location?.name ?? 'this location'}, using their own
        accounts.
        {location?.status === 'offline' &&
          ' While it’s offline, you can still remove admins and invites, leave, or transfer it.'}
      </Text>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(list) => (
          <>
            {location && <AdminGroup location={location} list={list} />}
            <PendingInvites locationId={locationId} invites={list.invites} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
