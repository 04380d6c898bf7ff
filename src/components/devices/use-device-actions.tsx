import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { usePauseFlow } from '@/components/pauses/use-pause-flow';
import { ProfilePickerSheet } from '@/components/profiles/profile-picker-sheet';
import { useDevices } from '@/hooks/devices/use-devices';
import { getQuickAction, toDeviceSubject } from '@/lib/pause-actions';

export type DeviceAction = 'open' | 'chooseProfile' | 'togglePause';

interface DeviceActions {
  /** Keeps its identity, so that it does not re-render the rows. */
  runAction: (deviceId: string, action: DeviceAction) => void;
  /** The device whose change the gateway has yet to confirm. */
  pendingDeviceId: string | null;
  /** The caller renders these once. */
  sheets: ReactElement;
}

export function useDeviceActions(): DeviceActions {
  const navigation = useNavigation();
  const devices = useDevices().data;
  const pauseFlow = usePauseFlow();
  const [toggledDeviceId, setToggledDeviceId] = useState<string | null>(null);
  const [picker, setPicker] = useState({ deviceId: '', isVisible: false });
  const pickerDevice = devices?.find(({ id }) => id === picker.deviceId);

  const runAction = useLatestCallback((deviceId: string, action: DeviceAction) => {
    const device = devices?.find(({ id }) => id === deviceId);
    if (action === 'open') {
      navigation.navigate('DeviceDetail', { deviceId });
    } else if (action === 'chooseProfile') {
      setPicker({ deviceId, isVisible: true });
    } else if (device) {
      const subject = toDeviceSubject(device);
      setToggledDeviceId(deviceId);
      pauseFlow.applyChange(subject, getQuickAction(subject).change);
    }
  });

  const sheets = (
    <>
      {pauseFlow.sheets}
      {pickerDevice && (
        <ProfilePickerSheet
          device={pickerDevice}
          isVisible={picker.isVisible}
          onClose={() => setPicker({ ...picker, isVisible: false })}
        />
      )}
    </>
  );
  return { runAction, pendingDeviceId: pauseFlow.isPending ? toggledDeviceId : null, sheets };
}
