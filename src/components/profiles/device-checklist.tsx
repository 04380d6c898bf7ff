import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DEVICE_TYPES } from '@/components/devices/device-appearance';
import { getDeviceIcon } from '@/components/devices/device-icon';
import {
  EmptyState,
  Icon,
  IconTile,
  ListItemFrame,
  SearchField,
  SectionHeader,
  Text,
} from '@/components/ui';
import { sizes, spacing, useTheme } from '@/design-system';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { searchDevices } from '@/lib/device-filters';
import { haptics } from '@/lib/haptics';
import { joinDetails } from '@/lib/text/format-quantity';

interface DeviceChecklistProps {
  header: ReactElement;
  devices: readonly DeviceResponse[];
  /** The devices that are in the profile now. They are listed first. */
  memberIds: ReadonlySet<string>;
  selectedIds: ReadonlySet<string>;
  onChange: (deviceId: string, isSelected: boolean) => void;
}

export function DeviceChecklist({
  header,
  devices,
  memberIds,
  selectedIds,
  onChange,
}: DeviceChecklistProps): ReactElement {
  const thisPhoneId = useThisPhoneId();
  const [searchText, setSearchText] = useState('');
  // Smart home devices rarely belong to one person, so they come last.
  const getRank = ({ id, type }: DeviceResponse): number =>
    memberIds.has(id) ? 0 : type === 'iot' ? 2 : 1;
  const matches = [...searchDevices(devices, searchText)].sort(
    (first, second) => getRank(first) - getRank(second),
  );

  return (
    <FlashList
      data={matches}
      keyExtractor={(device) => device.id}
      renderItem={({ item, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === matches.length - 1}>
          <DeviceOption
            device={item}
            otherProfileName={memberIds.has(item.id) ? null : item.profileName}
            isThisPhone={item.id === thisPhoneId}
            isSelected={selectedIds.has(item.id)}
            onChange={(isSelected) => onChange(item.id, isSelected)}
          />
        </ListItemFrame>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader title={`Devices · ${selectedIds.size} selected`} />
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search devices"
          />
        </View>
      }
      ListEmptyComponent={
        devices.length === 0 ? (
          <EmptyState
            title="No devices yet"
            message="You can add them once they join your Wi-Fi."
          />
        ) : (
          <EmptyState title="No matches" message="Try another name, IP or MAC address." />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

interface DeviceOptionProps {
  device: DeviceResponse;
  otherProfileName: string | null;
  isThisPhone: boolean;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function DeviceOption({
  device,
  otherProfileName,
  isThisPhone,
  isSelected,
  onChange,
}: DeviceOptionProps): ReactElement {
  const { colors } = useTheme();
  const details = joinDetails(
    isThisPhone ? 'This phone' : DEVICE_TYPES[device.type].label,
    otherProfileName && `${isSelected ? 'Moves from' : 'In'} ${otherProfileName}`,
    !device.online && 'Offline',
  );
  const needsAttention = isSelected && (isThisPhone || otherProfileName !== null);

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${device.name}, ${details}`}
      onPress={() => {
        haptics.select();
        onChange(!isSelected);
      }}
      style={({ pressed }) => [styles.option, pressed && { backgroundColor: colors.surfaceRaised }]}
    >
      <IconTile icon={getDeviceIcon(device)} tone={isSelected ? 'primary' : 'textMuted'} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {device.name}
        </Text>
        <Text variant="caption" color={needsAttention ? 'warning' : 'textMuted'}>
          {details}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.row - sizes.tile) / 2,
  },
  text: { flex: 1 },
});
