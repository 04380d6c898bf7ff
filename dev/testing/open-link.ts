import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Makes the next start of the app one that `url` caused. */
export function setLaunchLink(url: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}

/** Delivers `url` to the running app. */
export function openLink(url: string): void {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener({ url })));
}
