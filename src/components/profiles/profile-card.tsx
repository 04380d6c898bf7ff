import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePauseFlow } from '@/components/pauses/use-pause-flow';
import { Avatar, Button, Card, Icon, IconButton, PressableScale, Text } from '@/components/ui';
import { spacing, useIsLargeText } from '@/design-system';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import type { DeviceResponse, ProfileResponse } from '@/lib/api/generated/models';
import { getQuickAction, toProfileSubject } from '@/lib/pause-actions';
import { formatCount } from '@/lib/text/format-quantity';
import { describeDeviceExceptions, describeProfileStatus } from '@/lib/text/pause-text';

import { DeviceTiles } from './device-tiles';
import { getStatusTone } from './profile-appearance';

interface ProfileCardProps {
  profile: ProfileResponse;
  /** The profile's devices. */
  devices: readonly DeviceResponse[];
}

export function ProfileCard({ profile, devices }: ProfileCardProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const flow = usePauseFlow();
  const { isEnabled } = useManagement();
  const clock = useLocationClock();
  const status = describeProfileStatus(profile, clock);
  const exceptions = describeDeviceExceptions(profile, devices);
  const subject = toProfileSubject(profile);
  const action = getQuickAction(subject);
  const deviceCount = profile.deviceIds.length;

  return (
    <Card>
      <PressableScale
        aria-label={[profile.name, status, exceptions, formatCount(deviceCount, 'device')]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
        style={styles.header}
      >
        {!isLargeText && <Avatar name={profile.name} size={48} />}
        <View style={styles.text}>
          <Text variant="heading">{profile.name}</Text>
          <Text variant="caption" color={getStatusTone(profile.pauseState, clock.now)}>
            {status}
          </Text>
          {exceptions && (
            <Text variant="caption" color="warning">
              {exceptions}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </PressableScale>
      {deviceCount === 0 ? (
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label="Add devices"
          accessibilityLabel={`Add devices, ${profile.name}`}
          isDisabled={!isEnabled}
          onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
        />
      ) : (
        <View style={styles.footer}>
          <DeviceTiles devices={devices} />
          <View style={styles.actions}>
            <View style={styles.quickAction}>
              <Button
                variant="secondary"
                size="small"
                icon={action.icon}
                label={action.label}
                accessibilityLabel={`${action.label}, ${profile.name}`}
                isLoading={flow.isPending}
                isDisabled={!isEnabled}
                onPress={() => flow.applyChange(subject, action.change)}
              />
            </View>
            <IconButton
              variant="plain"
              icon="dots-vertical"
              label={`More options, ${profile.name}`}
              isDisabled={!isEnabled || flow.isPending}
              onPress={() => flow.openOptions(subject)}
            />
          </View>
        </View>
      )}
      {flow.sheets}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -spacing.md,
  },
  quickAction: { flexShrink: 1 },
});
