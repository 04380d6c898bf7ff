import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useUpdateAdminList } from '@/hooks/locations/use-admins';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRemoveAdmin } from '@/lib/api/generated/endpoints/admins';
import type { Admin, LocationResponse } from '@/lib/api/generated/models';
import { haptics } from '@/lib/haptics';
import { getAdminName } from '@/lib/text/admin-text';

interface RemoveAdminSheetProps {
  location: LocationResponse;
  admin: Admin;
  isVisible: boolean;
  onClose: () => void;
}

/** Confirms a removal, and then offers to change the Wi-Fi password, which the admin still knows. */
export function RemoveAdminSheet({
  location,
  admin,
  isVisible,
  onClose,
}: RemoveAdminSheetProps): ReactElement {
  const navigation = useNavigation();
  const updateAdminList = useUpdateAdminList(location.id);
  const canRemove = useManagement({ requiresGateway: false }).isEnabled;
  const canChangeWifi = useManagement().isEnabled;
  const [isOfferVisible, setIsOfferVisible] = useState(false);
  const name = getAdminName(admin);
  const removal = useRemoveAdmin({
    mutation: {
      onSuccess(_result, { userId }) {
        haptics.success();
        updateAdminList(({ admins }) => ({
          admins: admins.filter((other) => other.userId !== userId),
        }));
        onClose();
        setIsOfferVisible(true);
      },
    },
  });

  return (
    <>
      <ConfirmSheet
        isVisible={isVisible}
        tone="danger"
        icon="account-remove-outline"
        title={`Remove ${name}?`}
        message={`They’ll lose access to ${location.name} in Trellis right away, and any invites they sent will stop working.`}
        confirmLabel="Remove"
        cancelLabel="Keep as admin"
        isLoading={removal.isPending}
        isDisabled={!canRemove}
        error={removal.error && getErrorMessage(removal.error)}
        onConfirm={() => removal.mutate({ locationId: location.id, userId: admin.userId })}
        onClose={onClose}
        onHidden={removal.reset}
      />
      <ConfirmSheet
        isVisible={isOfferVisible}
        icon="key-change"
        title="Change the Wi-Fi password too?"
        message={`${name} is no longer an admin, but can still join your Wi-Fi until you change its password.${canChangeWifi ? '' : ' You can do that in My Wi-Fi once this location is back online.'}`}
        confirmLabel="Change Wi-Fi password"
        cancelLabel="Not now"
        isDisabled={!canChangeWifi}
        onConfirm={() => {
          setIsOfferVisible(false);
          navigation.navigate('ChangeWifi');
        }}
        onClose={() => setIsOfferVisible(false)}
      />
    </>
  );
}
