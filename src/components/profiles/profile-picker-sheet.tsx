import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ThisPhoneWarning } from '@/components/pauses/this-phone-warning';
import { QueryContent } from '@/components/status/query-content';
import {
  Avatar,
  Banner,
  Button,
  IconTile,
  RadioOption,
  Sheet,
  SkeletonList,
} from '@/components/ui';
import { sizes, spacing, useTheme } from '@/design-system';
import { useStoreDevice } from '@/hooks/devices/use-devices';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useSetDeviceProfile } from '@/lib/api/generated/endpoints/devices';
import type { DeviceResponse, ProfileResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { MAX_PROFILES } from '@/lib/profile-limits';
import { describeProfileStatus } from '@/lib/text/pause-text';

interface ProfilePickerSheetProps {
  device: DeviceResponse;
  isVisible: boolean;
  onClose: () => void;
}

export function ProfilePickerSheet({
  device,
  isVisible,
  onClose,
}: ProfilePickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Sheet
      isVisible={isVisible}
      title={`Profile for ${device.name}`}
      onClose={onClose}
      onHidden={() => {
        if (isCreating) navigation.navigate('ProfileEditor', { deviceId: device.id });
        setIsCreating(false);
      }}
    >
      <ProfileOptions
        device={device}
        onAssigned={onClose}
        onCreate={() => {
          setIsCreating(true);
          onClose();
        }}
      />
    </Sheet>
  );
}

interface ProfileOptionsProps {
  device: DeviceResponse;
  onAssigned: () => void;
  onCreate: () => void;
}

function ProfileOptions({ device, onAssigned, onCreate }: ProfileOptionsProps): ReactElement {
  const { colors } = useTheme();
  const query = useProfiles();
  const clock = useLocationClock();
  const isThisPhone = useThisPhoneId() === device.id;
  const storeDevice = useStoreDevice();
  const [guardedProfile, setGuardedProfile] = useState<ProfileResponse | null>(null);
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const assignment = useSetDeviceProfile({
    mutation: {
      onSuccess(result) {
        storeDevice(result);
        const outcome = result.profileName
          ? `is now in ${result.profileName}`
          : 'was removed from its profile';
        notify.success(`${result.name} ${outcome}`);
      },
      // A toast, because the list can be scrolled away from any inline message.
      onError: (error) => notify.error(getErrorMessage(error)),
    },
  });
  const isDisabled = !useManagement().isEnabled || assignment.isPending;

  function assignProfile(profileId: string | null): void {
    if (profileId === device.profileId) return onAssigned();
    assignment.mutate(
      { locationId: device.locationId, deviceId: device.id, data: { profileId } },
      { onSuccess: onAssigned },
    );
  }

  function selectProfile(profile: ProfileResponse | null): void {
    if (isThisPhone && profile?.pauseState.isPaused && profile.id !== device.profileId) {
      setGuardedProfile(profile);
      setIsWarningVisible(true);
    } else {
      assignProfile(profile?.id ?? null);
    }
  }

  function renderLeading(profile: ProfileResponse | null): ReactElement {
    if (assignment.isPending && assignment.variables.data.profileId === (profile?.id ?? null)) {
      return (
        <ActivityIndicator aria-label="Saving" color={colors.primary} style={styles.spinner} />
      );
    }
    return profile ? (
      <Avatar name={profile.name} />
    ) : (
      <IconTile icon="account-off-outline" tone="textMuted" />
    );
  }

  return (
    <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
      {(profiles) => (
        <>
          {isThisPhone && (
            <Banner
              tone="warning"
              icon="cellphone"
              message="This is the phone you’re holding. A profile’s pauses will apply to it."
            />
          )}
          <View role="radiogroup" aria-label="Profile" style={styles.options}>
            {[null, ...profiles].map((profile) => (
              <RadioOption
                key={profile?.id ?? 'none'}
                title={profile?.name ?? 'No profile'}
                subtitle={profile ? describeProfileStatus(profile, clock) : undefined}
                leading={renderLeading(profile)}
                isSelected={device.profileId === (profile?.id ?? null)}
                isDisabled={isDisabled}
                onPress={() => selectProfile(profile)}
              />
            ))}
          </View>
          {profiles.length < MAX_PROFILES && (
            <Button
              variant="text"
              icon="plus"
              label="New profile"
              isDisabled={isDisabled}
              onPress={onCreate}
            />
          )}
          {guardedProfile && (
            <ThisPhoneWarning
              isVisible={isWarningVisible}
              profileName={guardedProfile.name}
              onConfirm={() => assignProfile(guardedProfile.id)}
              onClose={() => setIsWarningVisible(false)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  spinner: { width: sizes.tile, height: sizes.tile },
});
