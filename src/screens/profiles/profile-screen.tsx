import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { DeleteProfileButton } from '@/components/profiles/delete-profile-button';
import { MissingProfile } from '@/components/profiles/missing-profile';
import { ProfileDevices } from '@/components/profiles/profile-devices';
import { ProfilePauseControls } from '@/components/profiles/profile-pause-controls';
import { ScheduleList } from '@/components/schedules/schedule-list';
import { WeekCard } from '@/components/schedules/week-card';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { IconButton, Screen, SkeletonCard, SkeletonList } from '@/components/ui';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useManagement } from '@/hooks/use-management';

export function ProfileScreen({ route }: StaticScreenProps<{ profileId: string }>): ReactElement {
  const { profileId } = route.params;
  const navigation = useNavigation();
  // The list is the source, so that every listed profile also opens offline.
  const query = useProfiles();
  const refreshLocation = useRefreshLocation();
  const profile = query.data?.find(({ id }) => id === profileId);
  const title = profile?.name ?? 'Profile';
  const isEditable = useManagement().isEnabled && profile !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          icon="pencil-outline"
          label="Edit profile"
          isDisabled={!isEditable}
          onPress={() => navigation.navigate('ProfileEditor', { profileId })}
        />
      ),
    });
  }, [navigation, title, isEditable, profileId]);

  return (
    <Screen testID="profile" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {() =>
          profile ? (
            <>
              <ProfilePauseControls profile={profile} />
              <WeekCard profile={profile} />
              <ScheduleList profile={profile} />
              <ProfileDevices profile={profile} />
              <DeleteProfileButton profile={profile} />
            </>
          ) : (
            <MissingProfile />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <>
      <SkeletonList rowCount={2} />
      <SkeletonCard height={150} />
      <SkeletonList rowCount={3} />
    </>
  );
}
