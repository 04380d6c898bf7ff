import { type ReactElement, useState } from 'react';

import { ConfirmSheet, ListGroup, ListRow, Sheet, TextPromptSheet } from '@/components/ui';
import { useLocationClock } from '@/hooks/locations/use-location-clock';
import { useManagement } from '@/hooks/use-management';
import { useGuestChange } from '@/hooks/wifi/use-guest-change';
import type { GuestNetworkResponse } from '@/lib/api/generated/models';
import { getGuestCredentials } from '@/lib/guest-network';
import { notify } from '@/lib/notify';
import { getSsidWarning, ssidSchema } from '@/lib/schemas/wifi-schema';
import { formatDayAndTime } from '@/lib/text/format-time';

import { GuestEndTimeForm } from './guest-end-time-form';

type Setting = 'name' | 'password' | 'endTime';

interface GuestSettingsProps {
  guest: GuestNetworkResponse;
  mainSsid: string;
}

export function GuestSettings({ guest, mainSsid }: GuestSettingsProps): ReactElement {
  const { now, zone } = useLocationClock();
  const isDisabled = !useManagement().isEnabled;
  const [openSetting, setOpenSetting] = useState<Setting | null>(null);
  const { sendChange, isSaving, errorMessage, resetChange } = useGuestChange({
    onApplied() {
      setOpenSetting(null);
      notify.success('Guest network updated');
    },
  });
  const isOn = getGuestCredentials(guest, now) !== null;
  const saveState = { isLoading: isSaving, isDisabled, error: errorMessage };

  function openSheet(setting: Setting): void {
    resetChange();
    setOpenSetting(setting);
  }

  function closeSheet(): void {
    if (!isSaving) setOpenSetting(null);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title="Name"
          subtitle={guest.ssid}
          isDisabled={isDisabled}
          onPress={() => openSheet('name')}
        />
        {isOn && (
          <ListRow
            icon="timer-outline"
            title="End time"
            subtitle={guest.endsAt ? formatDayAndTime(guest.endsAt, now, zone) : 'None'}
            isDisabled={isDisabled}
            onPress={() => openSheet('endTime')}
          />
        )}
        {guest.password !== null && (
          <ListRow
            icon="key-change"
            title="New password"
            subtitle="Stops past guests from rejoining"
            isDisabled={isDisabled}
            onPress={() => openSheet('password')}
          />
        )}
      </ListGroup>
      <TextPromptSheet
        {...saveState}
        isVisible={openSetting === 'name'}
        title="Rename guest network"
        label="Guest network name"
        hint={isOn ? 'Guests will disconnect and need to join again.' : undefined}
        initialValue={guest.ssid}
        schema={ssidSchema.refine((ssid) => ssid !== mainSsid, 'Your main network has this name.')}
        isVerbatim
        getWarning={getSsidWarning}
        onSubmit={(ssid) => sendChange({ ssid })}
        onClose={closeSheet}
      />
      <Sheet isVisible={openSetting === 'endTime'} title="End time" onClose={closeSheet}>
        <GuestEndTimeForm
          {...saveState}
          endsAt={guest.endsAt}
          onSubmit={(endsAt) => sendChange({ endsAt })}
        />
      </Sheet>
      <ConfirmSheet
        {...saveState}
        isVisible={openSetting === 'password'}
        icon="key-change"
        title="Create a new guest password?"
        message="The current password and QR code will stop working, and any guests will disconnect."
        confirmLabel="Create new password"
        onConfirm={() => sendChange({ regeneratePassword: true })}
        onClose={closeSheet}
      />
    </>
  );
}
