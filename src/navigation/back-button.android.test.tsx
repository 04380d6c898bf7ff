import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderWifi } from '@dev/testing/render-wifi';
import { fillField, pressButton } from '@dev/testing/user-actions';

import { navigationRef } from './navigation-ref';

async function pressBackButton(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('the back button returns from a tab to Home', async () => {
  await renderWifi();

  await pressBackButton();

  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});

test('the back button asks before it discards typed text', async () => {
  await renderWifi();
  await pressButton(/Change password/);
  await fillField('Wi-Fi password', 'new-secret-77');

  await pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
