import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ui';
import type { Admin, AdminList, LocationResponse } from '@/lib/api/generated/models';

import { AdminRow } from './admin-row';
import { AdminSheet, type AdminAction } from './admin-sheet';
import { LeaveLocationSheet } from './leave-location-sheet';
import { RemoveAdminSheet } from './remove-admin-sheet';
import { TransferOwnershipSheet } from './transfer-ownership-sheet';

interface AdminGroupProps {
  location: LocationResponse;
  list: AdminList;
}

export function AdminGroup({ location, list }: AdminGroupProps): ReactElement {
  const [selectedAdmin, setSelectedAdmin] = useState<Admin>();
  const [openSheet, setOpenSheet] = useState<AdminAction | 'details' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const slotCount = list.admins.length + list.invites.length;

  return (
    <>
      <ListGroup title={`Admins · ${slotCount} of ${list.maxAdminCount}`}>
        {list.admins.map((admin) => (
          <AdminRow
            key={admin.userId}
            admin={admin}
            onPress={() => {
              setSelectedAdmin(admin);
              setOpenSheet('details');
            }}
          />
        ))}
      </ListGroup>
      {selectedAdmin && (
        <>
          <AdminSheet
            admin={selectedAdmin}
            isViewerOwner={location.role === 'owner'}
            isVisible={openSheet === 'details'}
            onAction={setOpenSheet}
            onClose={closeSheet}
          />
          <TransferOwnershipSheet
            location={location}
            newOwner={selectedAdmin}
            isVisible={openSheet === 'transfer'}
            onClose={closeSheet}
          />
          <RemoveAdminSheet
            location={location}
            admin={selectedAdmin}
            isVisible={openSheet === 'remove'}
            onClose={closeSheet}
          />
          <LeaveLocationSheet
            location={location}
            userId={selectedAdmin.userId}
            isVisible={openSheet === 'leave'}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}
