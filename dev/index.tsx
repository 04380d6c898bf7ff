import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app';
import { saveSession } from '@/lib/storage/session-storage';
import type { Services } from '@/services/services';
import { createHttpTransport } from '@/services/transport';

import { emulateFontScale } from './preview-font-scale';
import { PreviewInsets } from './preview-insets';
import { stubScreenReader } from './preview-screen-reader';
import { FakeLabelScanner } from './services/fake-label-scanner';
import { FakeNetworkStatus } from './services/fake-network-status';
import { FakeNetworkTransport } from './services/fake-network-transport';
import { FakePersistentKeystore } from './services/fake-persistent-keystore';
import { FakePushService } from './services/fake-push-service';
import { FakeShareSheet } from './services/fake-share-sheet';
import { FakeTimePicker } from './services/fake-time-picker';

const API_PORT = 8000;

const config = globalThis.trellisDevConfig ?? {};
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
const apiUrl = config.apiUrl ?? `http://${metroHost}:${API_PORT}`;

const networkStatus = new FakeNetworkStatus(config.connection, config.ipAddress);
const labelScanner = new FakeLabelScanner(async () => {
  const response = await fetch(`${apiUrl}/dev/equipment/unclaimed`);
  return response.json();
});
labelScanner.isPermissionGranted = !config.isCameraDenied;
const pushService = new FakePushService();
globalThis.trellisFakes = { labelScanner, networkStatus, pushService };

const services: Services = {
  keystore: new FakePersistentKeystore(),
  labelScanner,
  networkStatus,
  pushService,
  shareSheet: new FakeShareSheet(),
  timePicker: new FakeTimePicker(),
  transport: new FakeNetworkTransport(createHttpTransport(apiUrl), networkStatus),
};

stubScreenReader();
if (config.fontScale) emulateFontScale(config.fontScale);

if (config.token) {
  // The address only tells one account's cache from another's, which the token does too.
  void saveSession(services.keystore, { token: config.token, email: config.token });
}

registerRootComponent(() => (
  <SafeAreaProvider>
    <PreviewInsets>
      <App services={services} />
    </PreviewInsets>
  </SafeAreaProvider>
));
