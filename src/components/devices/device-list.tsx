import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListItemFrame, useRefreshControl } from '@/components/ui';
import { spacing } from '@/design-system';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useNow } from '@/hooks/use-now';
import { useRefreshLocation } from '@/hooks/use-refresh-location';
import type { DeviceResponse } from '@/lib/api/generated/models';

import { DeviceRow, summarizeDevice } from './device-row';

interface DeviceListProps {
  devices: readonly DeviceResponse[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function DeviceList({ devices, header, emptyState }: DeviceListProps): ReactElement {
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(useRefreshLocation());
  const summaryContext = {
    now: useNow(),
    utcOffsetMinutes: useCurrentLocation()?.utcOffsetMinutes,
  };
  const openDevice = (deviceId: string): void => navigation.navigate('DeviceDetail', { deviceId });

  return (
    <FlashList
      data={devices}
      keyExtractor={(device) => device.id}
      renderItem={({ item, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === devices.length - 1}>
          <DeviceRow {...summarizeDevice(item, summaryContext)} onOpen={openDevice} />
        </ListItemFrame>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      // Anchoring would scroll away from the top when a filter adds rows above the visible ones.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
