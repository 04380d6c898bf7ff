import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProfileCard } from '@/components/profiles/profile-card';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { QueryContent } from '@/components/status/query-content';
import { EmptyState, Screen, SkeletonCard } from '@/components/ui';
import { useDevices } from '@/hooks/devices/use-devices';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useManagement } from '@/hooks/use-management';

export function ProfilesScreen(): ReactElement {
  const query = useProfiles();
  const devices = useDevices().data ?? [];
  const refreshLocation = useRefreshLocation();

  return (
    <Screen testID="profiles" onRefresh={refreshLocation}>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryContent
        query={query}
        skeleton={[0, 1, 2].map((index) => (
          <SkeletonCard key={index} height={44} />
        ))}
      >
        {(profiles) =>
          profiles.length === 0 ? (
            <NoProfiles />
          ) : (
            profiles.map((profile) => (
              <ProfileCard
                key={profile.id}
                profile={profile}
                devices={devices.filter((device) => device.profileId === profile.id)}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}

function NoProfiles(): ReactElement {
  const navigation = useNavigation();
  const { isEnabled } = useManagement();
  return (
    <EmptyState
      icon="account-multiple-outline"
      title="No profiles yet"
      message="Group someone’s devices to pause them with one tap, or at bedtime on a schedule."
      action={{
        label: 'Create a profile',
        icon: 'plus',
        isDisabled: !isEnabled,
        onPress: () => navigation.navigate('ProfileEditor', {}),
      }}
    />
  );
}
