import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app';
import { pollPushMessages } from '@/lib/push/background-poll';
import { cameraLabelScanner } from '@/services/camera-label-scanner';
import { devicePushService, initializeDevicePush } from '@/services/device-push-service';
import { deviceTimePicker } from '@/services/device-time-picker';
import { deviceKeystore } from '@/services/keystore';
import { deviceNetworkStatus } from '@/services/network-status';
import type { Services } from '@/services/services';
import { deviceShareSheet } from '@/services/share-sheet';
import { createHttpTransport } from '@/services/transport';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the Trellis server');
}

const services: Services = {
  keystore: deviceKeystore,
  labelScanner: cameraLabelScanner,
  networkStatus: deviceNetworkStatus,
  pushService: devicePushService,
  shareSheet: deviceShareSheet,
  timePicker: deviceTimePicker,
  transport: createHttpTransport(apiUrl),
};

initializeDevicePush(() => pollPushMessages(services));

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services })),
);
