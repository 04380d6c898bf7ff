import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useManagement } from '@/hooks/use-management';
import { notify } from '@/lib/notify';
import { MAX_PROFILES, PROFILE_LIMIT_MESSAGE } from '@/lib/profile-limits';

export function AddProfileButton(): ReactElement {
  const navigation = useNavigation();
  const { isEnabled } = useManagement();
  const profileCount = useProfiles().data?.length ?? 0;

  function openEditor(): void {
    if (profileCount >= MAX_PROFILES) notify.error(PROFILE_LIMIT_MESSAGE);
    else navigation.navigate('ProfileEditor', {});
  }

  return (
    <IconButton icon="plus" label="Add profile" isDisabled={!isEnabled} onPress={openEditor} />
  );
}
