import { fireEvent, screen } from '@testing-library/react-native';

import { buildPauseState } from '@dev/api/devices';
import { createHome } from '@dev/testing/create-home';
import { openDeviceDetail } from '@dev/testing/open-device';
import { renderApp } from '@dev/testing/render-app';

const MERGE_ROUTE = 'POST /locations/:locationId/devices/merge-suggestions/accept';

function createHomeWithSuggestion() {
  const home = createHome();
  const previousDevice = home.addDevice({
    name: 'Teen’s phone',
    online: false,
    profileName: 'Kids',
    paused: true,
    pauseState: buildPauseState({ isPaused: true, reason: 'device' }),
  });
  const device = home.addDevice({
    name: 'Pixel 9',
    mac: 'E6:00:00:00:00:02',
    isPrivateAddress: true,
  });
  home.api.state.mergeSuggestions = [{ deviceId: device.id, previousDeviceId: previousDevice.id }];
  return { ...home, device };
}

async function openMerges() {
  const { api, locationId } = createHomeWithSuggestion();
  const app = await renderApp({ api, locationId });
  app.navigate('Tabs', { screen: 'Devices' });
  fireEvent.press(await screen.findByRole('button', { name: 'Review and merge' }));
  await screen.findByText('Is this Teen’s phone?');
  return app;
}

async function confirmMerge() {
  fireEvent.press(await screen.findByRole('button', { name: 'Merge' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Merge devices' }));
}

test('names what a merge keeps before it sends one', async () => {
  const { api } = await openMerges();

  fireEvent.press(screen.getByRole('button', { name: 'Merge' }));

  expect(
    await screen.findByText(/keeps its name, its Kids profile, its pause and its history/),
  ).toBeOnTheScreen();
  expect(api.getRequests(MERGE_ROUTE)).toEqual([]);
});

test('warns when a merge would pause this phone', async () => {
  const home = createHomeWithSuggestion();
  home.api.state.thisPhoneId = home.device.id;
  await openDeviceDetail(home, home.device);

  fireEvent.press(await screen.findByRole('button', { name: 'Merge' }));

  expect(await screen.findByText(/merging pauses the phone you’re holding/)).toBeOnTheScreen();
});

test('removes a suggestion once it is merged', async () => {
  await openMerges();

  await confirmMerge();

  expect(await screen.findByText('Nothing to merge')).toBeOnTheScreen();
});

test('keeps both devices on "Keep separate"', async () => {
  const { api } = await openMerges();

  fireEvent.press(screen.getByRole('button', { name: 'Keep separate' }));

  await screen.findByText('Nothing to merge');
  expect(api.state.devices).toHaveLength(2);
});

test('explains a merge that the gateway refuses', async () => {
  const { api } = await openMerges();
  api.refuse(MERGE_ROUTE, 502, { code: 'gateway_refused' });

  await confirmMerge();

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
});

test('shows the previous name on Device detail after a merge there', async () => {
  const home = createHomeWithSuggestion();
  await openDeviceDetail(home, home.device);

  await confirmMerge();

  expect(await screen.findByRole('heading', { name: 'Teen’s phone' })).toBeOnTheScreen();
});

test('explains a private address', async () => {
  const home = createHomeWithSuggestion();
  await openDeviceDetail(home, home.device);

  fireEvent.press(screen.getByRole('button', { name: /^Private address/ }));

  expect(await screen.findByText('About private addresses')).toBeOnTheScreen();
});
