import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // Each test starts at the time that jest.config.js sets.
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  // A library whose pending timer is discarded never schedules its next one.
  await jest.runOnlyPendingTimersAsync();
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock lacks Android's touch feedback.
jest.mock('expo-haptics');

// An icon whose font has not loaded renders again when it has, outside act().
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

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
