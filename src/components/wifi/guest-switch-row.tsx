import type { ReactElement } from 'react';

import { ListRow, Switch } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import { useGuestChange } from '@/hooks/wifi/use-guest-change';
import type { GuestNetworkResponse } from '@/lib/api/generated/models';
import { describeGuestStatus, getGuestCredentials } from '@/lib/guest-network';
import { notify } from '@/lib/notify';

interface GuestSwitchRowProps {
  guest: GuestNetworkResponse;
  onPress?: () => void;
}

export function GuestSwitchRow({ guest, onPress }: GuestSwitchRowProps): ReactElement {
  const clock = useLocationClock();
  const management = useManagement();
  const { sendChange, isSaving } = useGuestChange({
    onApplied: ({ isEnabled }) => notify.success(`Guest network is ${isEnabled ? 'on' : 'off'}`),
    onError: notify.error,
  });
  const isOn = getGuestCredentials(guest, clock.now) !== null;

  return (
    <ListRow
      icon="account-clock-outline"
      tone={isOn ? 'primary' : 'textMuted'}
      title="Guest network"
      subtitle={isSaving ? 'Updating your gateway…' : describeGuestStatus(guest, clock)}
      onPress={onPress}
      hasChevron={onPress !== undefined}
      control={
        <Switch
          label="Guest network"
          value={isOn}
          isLoading={isSaving}
          isDisabled={!management.isEnabled}
          onChange={(isEnabled) => sendChange({ isEnabled, endsAt: null })}
        />
      }
    />
  );
}
