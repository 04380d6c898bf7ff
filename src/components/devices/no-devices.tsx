import type { ReactElement } from 'react';

import { EmptyState, useAnnouncement } from '@/components/ui';
import { ShareWifiButton } from '@/components/wifi/share-wifi-button';
import type { DeviceFilter } from '@/lib/device-filters';

const EMPTY_FILTERS = {
  online: {
    icon: 'wifi-off',
    title: 'Nothing is online',
    message: 'No device is connected right now.',
  },
  offline: {
    icon: 'check-circle-outline',
    title: 'Nothing is offline',
    message: 'Every device is connected right now.',
  },
  paused: {
    icon: 'pause-circle-outline',
    title: 'Nothing is paused',
    message: 'Open a device to pause its internet.',
  },
} as const;

interface NoDevicesProps {
  searchText: string;
  filter: DeviceFilter;
  onShowAll: () => void;
}

export function NoDevices({ searchText, filter, onShowAll }: NoDevicesProps): ReactElement {
  const action = { label: 'Show all devices', variant: 'secondary', onPress: onShowAll } as const;
  useAnnouncement(searchText === '' ? null : 'No matches');
  if (searchText !== '') {
    const scope = filter === 'all' ? 'device' : `${filter} device`;
    return (
      <EmptyState
        icon="magnify"
        tone="textMuted"
        title="No matches"
        message={`No ${scope} matches “${searchText}”. Try part of its name, IP or MAC address.`}
        action={action}
      />
    );
  }
  if (filter !== 'all') return <EmptyState {...EMPTY_FILTERS[filter]} action={action} />;
  return (
    <>
      <EmptyState
        icon="devices"
        title="No devices yet"
        message="Join your Wi-Fi from a phone, TV or laptop and it will show up here."
      />
      <ShareWifiButton />
    </>
  );
}
