import { useNavigation } from '@react-navigation/native';

import type { AlertResponse } from '@/lib/api/generated/models';

export interface AlertLink {
  label: string;
  onPress(): void;
}

/** Returns the link to the screen involved, or to its list if the node or device is gone. */
export function useAlertLink({ screen, nodeId, deviceId }: AlertResponse): AlertLink {
  const { navigate } = useNavigation();
  const equipmentLink = { label: 'Open equipment', onPress: () => navigate('Equipment') };

  switch (screen) {
    case 'node':
      return nodeId
        ? { label: 'Open gateway', onPress: () => navigate('NodeDetail', { nodeId }) }
        : equipmentLink;
    case 'placement':
      return nodeId
        ? { label: 'Find the best spot', onPress: () => navigate('ExtenderPlacement', { nodeId }) }
        : equipmentLink;
    case 'device':
      return deviceId
        ? { label: 'Open device', onPress: () => navigate('DeviceDetail', { deviceId }) }
        : {
            label: 'Open devices',
            onPress: () => navigate('Tabs', { screen: 'Devices' }, { pop: true }),
          };
    case 'speed_test':
      return { label: 'Open speed test', onPress: () => navigate('SpeedTest') };
    case 'tuning':
      return { label: 'Open automatic tuning', onPress: () => navigate('Tuning') };
    case 'wifi':
      return {
        label: 'Open My Wi-Fi',
        onPress: () => navigate('Tabs', { screen: 'Wifi' }, { pop: true }),
      };
  }
}
