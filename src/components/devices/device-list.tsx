import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { ListItemFrame, useRefreshControl } from '@/components/ui';
import { spacing } from '@/design-system';
import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useRefreshLocation } from '@/hooks/locations/use-refresh-location';
import { useManagement } from '@/hooks/use-management';
import type { DeviceResponse } from '@/lib/api/generated/models';
import { prioritizeDevices } from '@/lib/device-filters';

import { DeviceRow } from './device-row';
import { summarizeDevice } from './device-summary';
import { useDeviceActions } from './use-device-actions';

interface DeviceListProps {
  devices: readonly DeviceResponse[];
  /** The list returns to its top when this changes. */
  selectionKey: string;
  header: ReactElement;
  emptyState: ReactElement;
}

export function DeviceList({
  devices,
  selectionKey,
  header,
  emptyState,
}: DeviceListProps): ReactElement {
  const listRef = useRef<FlashListRef<DeviceResponse>>(null);
  const refreshControl = useRefreshControl(useRefreshLocation());
  const { isEnabled } = useManagement();
  const { runAction, pendingDeviceId, sheets } = useDeviceActions();
  const thisPhoneId = useThisPhoneId();
  const summaryContext = { ...useLocationClock(), thisPhoneId, isLive: isEnabled };

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [selectionKey]);

  return (
    <>
      <FlashList
        // FlashList 2.0.2 stays blank if it loses its last item while its screen is hidden.
        key={devices.length === 0 ? 'empty' : 'filled'}
        ref={listRef}
        data={prioritizeDevices(devices, thisPhoneId)}
        keyExtractor={(device) => device.id}
        renderItem={({ item, index }) => (
          <ListItemFrame isFirst={index === 0} isLast={index === devices.length - 1}>
            <DeviceRow
              {...summarizeDevice(item, summaryContext)}
              isManageable={isEnabled}
              isPending={item.id === pendingDeviceId}
              onAction={runAction}
            />
          </ListItemFrame>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshControl={refreshControl}
        // Anchoring would scroll away from the top when a search adds rows above the visible ones.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
