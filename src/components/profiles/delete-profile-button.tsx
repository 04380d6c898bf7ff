import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, ConfirmSheet } from '@/components/ui';
import { useProfileCache } from '@/hooks/profiles/use-profiles';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useDeleteProfile } from '@/lib/api/generated/endpoints/profiles';
import type { ProfileResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

export function DeleteProfileButton({ profile }: { profile: ProfileResponse }): ReactElement {
  const navigation = useNavigation();
  const { isEnabled } = useManagement();
  const { removeProfile } = useProfileCache();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteProfile({
    mutation: {
      onSuccess() {
        if (navigation.isFocused()) navigation.goBack();
        removeProfile(profile.id);
        notify.success('Profile deleted');
      },
    },
  });

  return (
    <>
      <Button
        variant="dangerText"
        label="Delete profile"
        isDisabled={!isEnabled}
        onPress={() => {
          deletion.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        tone="danger"
        icon="trash-can-outline"
        title={`Delete ${profile.name}?`}
        message="Its schedules are deleted and its pauses end. Its devices stay on your network, without a profile."
        confirmLabel="Delete"
        isLoading={deletion.isPending}
        isDisabled={!isEnabled}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate({ locationId: profile.locationId, profileId: profile.id })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
