import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/status/query-content';
import {
  Avatar,
  IconTile,
  InlineError,
  RadioOption,
  SectionHeader,
  Sheet,
  SkeletonList,
} from '@/components/ui';
import { useLocationId } from '@/contexts/current-location-context';
import { spacing, useTheme } from '@/design-system';
import { useNewDevicePolicy } from '@/hooks/devices/use-new-device-policy';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useManagement } from '@/hooks/use-management';
import { getErrorMessage } from '@/lib/api/error-messages';
import {
  getGetNewDevicePolicyQueryKey,
  useSetNewDevicePolicy,
} from '@/lib/api/generated/endpoints/profiles';
import type { NewDeviceSettings } from '@/lib/api/generated/models';
import { notify } from '@/lib/notify';

export function NewDeviceSection(): ReactElement {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const locationId = useLocationId();
  const query = useNewDevicePolicy();
  const { isEnabled } = useManagement();
  const update = useSetNewDevicePolicy({
    mutation: {
      onSuccess(settings) {
        queryClient.setQueryData(getGetNewDevicePolicyQueryKey(locationId), settings);
        notify.success('Saved. It applies to devices that join from now on.');
      },
    },
  });

  return (
    <View style={styles.stack}>
      <SectionHeader
        title="When a new device joins"
        trailing={
          update.isPending && <ActivityIndicator aria-label="Saving" color={colors.primary} />
        }
      />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(settings) => (
          <PolicyOptions
            settings={settings}
            isDisabled={!isEnabled || update.isPending}
            onChange={(data) => update.mutate({ locationId, data })}
          />
        )}
      </QueryContent>
      <InlineError message={update.error && getErrorMessage(update.error)} />
    </View>
  );
}

interface PolicyOptionsProps {
  settings: NewDeviceSettings;
  isDisabled: boolean;
  onChange: (settings: NewDeviceSettings) => void;
}

function PolicyOptions({ settings, isDisabled, onChange }: PolicyOptionsProps): ReactElement {
  const profiles = useProfiles().data;
  const [isChoosingProfile, setIsChoosingProfile] = useState(false);
  const profileName = profiles?.find(({ id }) => id === settings.profileId)?.name;

  return (
    <View role="radiogroup" aria-label="When a new device joins" style={styles.stack}>
      <RadioOption
        title="Allow it"
        subtitle="It gets online right away"
        leading={<IconTile icon="check" tone="primary" />}
        isSelected={settings.policy === 'allow'}
        isDisabled={isDisabled}
        onPress={() => onChange({ policy: 'allow' })}
      />
      <RadioOption
        title={`Add it to ${profileName ?? 'a profile'}`}
        subtitle={
          profiles?.length === 0
            ? 'Create a profile first, in the Profiles tab'
            : 'It follows that profile’s pauses'
        }
        leading={<IconTile icon="account-multiple-outline" tone="info" />}
        isSelected={settings.policy === 'assign'}
        isDisabled={isDisabled || !profiles?.length}
        onPress={() => setIsChoosingProfile(true)}
      />
      <RadioOption
        title="Pause it until approved"
        subtitle="Guests too. A device can’t skip a pause by changing its address."
        leading={<IconTile icon="shield-lock-outline" tone="warning" />}
        isSelected={settings.policy === 'approve'}
        isDisabled={isDisabled}
        onPress={() => onChange({ policy: 'approve' })}
      />
      <Sheet
        isVisible={isChoosingProfile}
        title="Add new devices to"
        onClose={() => setIsChoosingProfile(false)}
      >
        {profiles?.map(({ id, name }) => (
          <RadioOption
            key={id}
            title={name}
            leading={<Avatar name={name} />}
            isSelected={id === settings.profileId}
            isDisabled={isDisabled}
            onPress={() => {
              setIsChoosingProfile(false);
              onChange({ policy: 'assign', profileId: id });
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
