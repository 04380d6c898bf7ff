import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app';
import { saveSession } from '@/lib/storage/session-storage';
import { LAST_LOCATION_KEY } from '@/lib/storage/storage-keys';
import { navigationRef } from '@/navigation/navigation-ref';
import type { Services } from '@/services/services';

import { SESSION_TOKEN } from '../api/auth';
import { FakeApi } from '../api/fake-api';
import { FakeKeystore } from '../services/fake-keystore';
import { FakeLabelScanner } from '../services/fake-label-scanner';
import { FakeNetworkStatus } from '../services/fake-network-status';
import { FakeNetworkTransport } from '../services/fake-network-transport';
import { FakePushService } from '../services/fake-push-service';
import { FakeShareSheet } from '../services/fake-share-sheet';
import { FakeTimePicker } from '../services/fake-time-picker';

function createFakes() {
  return {
    keystore: new FakeKeystore(),
    labelScanner: new FakeLabelScanner(),
    networkStatus: new FakeNetworkStatus(),
    pushService: new FakePushService(),
    shareSheet: new FakeShareSheet(),
  };
}

type Fakes = ReturnType<typeof createFakes>;
type RouteParams = ReactNavigation.RootParamList;

interface RenderAppOptions extends Partial<Fakes> {
  api?: FakeApi;
  isSignedIn?: boolean;
  /** Opens on this location's Home instead of Locations. */
  locationId?: string;
}

export interface RenderedApp extends Fakes {
  api: FakeApi;
  navigate<Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]): void;
  /** Closes the app and opens it again with what it has stored. */
  restart(): Promise<void>;
}

/** Renders the whole app on stand-ins, and resolves when its first screen is mounted. */
export async function renderApp({
  api = new FakeApi(),
  isSignedIn = true,
  locationId,
  ...givenFakes
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const fakes = { ...createFakes(), ...givenFakes };
  const services: Services = {
    ...fakes,
    timePicker: new FakeTimePicker(),
    transport: new FakeNetworkTransport(api, fakes.networkStatus),
  };
  if (isSignedIn) {
    await saveSession(fakes.keystore, { token: SESSION_TOKEN, email: api.state.account.email });
  }
  if (locationId) {
    await AsyncStorage.setItem(LAST_LOCATION_KEY, locationId);
  }

  let unmountApp = await mountApp(services);
  return {
    ...fakes,
    api,
    navigate(name, params) {
      act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
    },
    async restart() {
      unmountApp();
      unmountApp = await mountApp(services);
    },
  };
}

async function mountApp(services: Services): Promise<() => void> {
  const { unmount } = render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return unmount;
}
