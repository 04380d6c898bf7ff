import { type ReactElement, useState } from 'react';

import { FactRow } from '@/components/ui';
import { useManagement } from '@/hooks/use-management';
import type { DeviceResponse } from '@/lib/api/generated/models';

import { ProfilePickerSheet } from './profile-picker-sheet';

export function DeviceProfileRow({ device }: { device: DeviceResponse }): ReactElement {
  const { isEnabled } = useManagement();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <FactRow
        label="Profile"
        value={device.profileName ?? 'None'}
        isDisabled={!isEnabled}
        onPress={() => setIsPickerVisible(true)}
      />
      <ProfilePickerSheet
        device={device}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
