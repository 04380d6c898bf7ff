import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { MissingProfile } from '@/components/profiles/missing-profile';
import { ProfileForm } from '@/components/profiles/profile-form';
import { QueryContent } from '@/components/status/query-content';
import { Screen, SkeletonList } from '@/components/ui';
import { useDevices } from '@/hooks/devices/use-devices';
import { useProfiles } from '@/hooks/profiles/use-profiles';

type ProfileEditorParams = {
  /** Without it, the screen creates a profile. */
  profileId?: string;
  /** A device that starts out selected. */
  deviceId?: string;
};

export function ProfileEditorScreen({
  route,
}: StaticScreenProps<ProfileEditorParams>): ReactElement {
  const { profileId, deviceId } = route.params;
  const navigation = useNavigation();
  const profilesQuery = useProfiles();
  const devicesQuery = useDevices();
  const profile = profilesQuery.data?.find(({ id }) => id === profileId);

  useLayoutEffect(() => {
    navigation.setOptions({ title: profileId ? 'Edit profile' : 'New profile' });
  }, [navigation, profileId]);

  if (devicesQuery.data && (profile || !profileId)) {
    return <ProfileForm profile={profile} devices={devicesQuery.data} initialDeviceId={deviceId} />;
  }
  return (
    <Screen>
      <QueryContent<unknown>
        query={devicesQuery.data ? profilesQuery : devicesQuery}
        skeleton={<SkeletonList />}
      >
        {() => <MissingProfile />}
      </QueryContent>
    </Screen>
  );
}
