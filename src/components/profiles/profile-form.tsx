import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ThisPhoneWarning } from '@/components/pauses/this-phone-warning';
import { ConnectionBanner } from '@/components/status/connection-banner';
import { DiscardGuard } from '@/components/status/discard-guard';
import { Button, FormTextField, InlineError, Screen } from '@/components/ui';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useSaveProfile } from '@/hooks/profiles/use-save-profile';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { DeviceResponse, ProfileResponse } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';
import { nameSchema } from '@/lib/schemas/name-schema';

import { DeviceChecklist } from './device-checklist';

const profileSchema = z.object({ name: nameSchema });

interface ProfileFormProps {
  /** Undefined for a new profile. */
  profile: ProfileResponse | undefined;
  devices: readonly DeviceResponse[];
  initialDeviceId?: string;
}

export function ProfileForm({ profile, devices, initialDeviceId }: ProfileFormProps): ReactElement {
  const navigation = useNavigation();
  const { isEnabled } = useManagement();
  const thisPhoneId = useThisPhoneId();
  const saving = useSaveProfile(profile?.id);
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    // An untouched name follows another admin's rename, so that saving does not revert it.
    values: { name: profile?.name ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  // Only the user's own choices are kept, so that saving preserves another admin's changes.
  const [choices, setChoices] = useState<Record<string, boolean>>(
    initialDeviceId ? { [initialDeviceId]: true } : {},
  );

  const memberIds = new Set(profile?.deviceIds);
  const listedIds = new Set([...memberIds, ...devices.map(({ id }) => id)]);
  const selectedIds = [...listedIds].filter((id) => choices[id] ?? memberIds.has(id));
  const addedIds = selectedIds.filter((id) => !memberIds.has(id));
  const isRenamed = formState.dirtyFields.name === true;
  const isDirty = isRenamed || addedIds.length > 0 || selectedIds.length !== memberIds.size;
  const pausesThisPhone = profile?.pauseState.isPaused && addedIds.some((id) => id === thisPhoneId);

  // Leaving waits for a render, in which the guard below is already off.
  const savedId = saving.data?.id;
  const isNew = profile === undefined;
  useEffect(() => {
    if (!savedId) return;
    if (isNew) navigation.dispatch(StackActions.replace('Profile', { profileId: savedId }));
    else navigation.goBack();
  }, [savedId, isNew, navigation]);

  const saveProfile = handleSubmit(({ name }) =>
    saving.mutate(
      { name, deviceIds: selectedIds },
      { onSuccess: () => notify.success('Profile saved') },
    ),
  );
  const requestSave = pausesThisPhone ? handleSubmit(() => setIsWarningVisible(true)) : saveProfile;

  return (
    <Screen
      testID="profile-editor"
      isScrollable={false}
      footer={
        <>
          <InlineError message={saving.error && getErrorMessage(saving.error)} />
          <Button
            label={isNew ? 'Create profile' : 'Save'}
            isLoading={saving.isPending || saving.isSuccess}
            isDisabled={!isEnabled}
            onPress={() => void requestSave()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="A person or a group, such as Kids"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DeviceChecklist
        header={<ConnectionBanner />}
        devices={devices}
        memberIds={memberIds}
        selectedIds={new Set(selectedIds)}
        onChange={(deviceId, isSelected) => setChoices({ ...choices, [deviceId]: isSelected })}
      />
      <ThisPhoneWarning
        isVisible={isWarningVisible}
        profileName={profile?.name}
        onConfirm={() => void saveProfile()}
        onClose={() => setIsWarningVisible(false)}
      />
      <DiscardGuard isDirty={isDirty && !saving.isSuccess} />
    </Screen>
  );
}
