import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// Registered before Testing Library loads. Its own cleanup first yields to the event loop, in which
// running animations would render outside act().
afterEach(() => cleanupAsync());
setUpTests();
configure({ asyncUtilTimeout: 20_000 });
// Queries notify their components from a timer, which is outside a test's own act().
notifyManager.setNotifyFunction((notify) => act(notify));
// So do React Native's animations, from a frame callback.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => act(() => void callback(time)));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock returns no UUID and no digest.
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) => hash(algorithm, text),
    randomUUID,
  };
});

// FlashList's own jestSetup replaces the list with an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 62 }),
}));

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modal-mock'));

// react-native-modal calls the deprecated InteractionManager, whose getter logs a warning.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  get: () => jest.requireActual('react-native/Libraries/Interaction/InteractionManager').default,
});

beforeEach(() => AsyncStorage.clear());
