import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DeviceResponse } from '@/lib/api/generated/models';
import { navigationRef } from '@/navigation/navigation-ref';
import { buildPauseState } from '@dev/api/devices';
import { buildProfile } from '@dev/api/profiles';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const PAUSE_ROUTE = 'POST /locations/:locationId/devices/:deviceId/pause';
const AWAITING_APPROVAL = { pauseState: buildPauseState({ isPaused: true, reason: 'approval' }) };

async function openDevice(overrides?: Partial<DeviceResponse>, { isThisPhone = false } = {}) {
  const { api, locationId, addDevice } = createHome();
  const device = addDevice(overrides);
  api.state.profiles = [buildProfile({ locationId })];
  api.state.thisPhoneId = isThisPhone ? device.id : null;
  const app = await renderApp({ api, locationId });
  app.navigate('DeviceDetail', { deviceId: device.id });
  await screen.findByText(isThisPhone ? /This phone/ : device.mac);
  return { api, device };
}

test.each([15, 30, 60])('allows %i minutes and shows the time left', async (minutes) => {
  await openDevice({ pauseState: buildPauseState({ isPaused: true, reason: 'schedule' }) });
  await pressButton('More options');

  await pressButton(`Allow ${minutes} minutes`);

  expect(await screen.findByText(`${minutes} min of extra time left`)).toBeOnTheScreen();
});

test('explains the pause that remains after resuming', async () => {
  const { api, device } = await openDevice({
    paused: true,
    profileName: 'Kids',
    pauseState: buildPauseState({ isPaused: true, reason: 'device' }),
  });
  api.override('POST /locations/:locationId/devices/:deviceId/resume', () => ({
    ...device,
    paused: false,
    pauseState: buildPauseState({ isPaused: true, reason: 'profile' }),
  }));

  await pressButton('Resume internet');

  expect(await screen.findByText(/is still paused with Kids until/)).toBeOnTheScreen();
});

test('approves a waiting device', async () => {
  await openDevice(AWAITING_APPROVAL);

  await pressButton('Approve');

  expect(await screen.findByText('Child’s iPad can use the internet')).toBeOnTheScreen();
});

test('“Not mine” pauses the device and offers to change the Wi-Fi password', async () => {
  const { device } = await openDevice({ isNew: true });

  await pressButton('Not mine');

  expect(await screen.findByText('Change your Wi-Fi password?')).toBeOnTheScreen();
  expect(device.paused).toBe(true);
});

test('accepting the offer opens the Wi-Fi change screen', async () => {
  await openDevice({ isNew: true });
  await pressButton('Not mine');

  await pressButton('Change password');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('ChangeWifi'));
});

test('“Not mine” makes no offer when the pause fails', async () => {
  const { api } = await openDevice({ isNew: true });
  api.refuse(PAUSE_ROUTE, 502, { code: 'gateway_refused' });

  await pressButton('Not mine');

  await screen.findByText(/nothing was changed/);
  expect(screen.queryByText('Change your Wi-Fi password?')).toBeNull();
});

test('pauses this phone only after a confirmation', async () => {
  const { api } = await openDevice({}, { isThisPhone: true });
  await pressButton('Pause internet');
  await screen.findByText('Pause this phone?');
  expect(api.getRequests(PAUSE_ROUTE)).toHaveLength(0);

  await pressButton('Pause anyway');

  expect(await screen.findByText('Paused until you resume it')).toBeOnTheScreen();
});

test('assigns a profile', async () => {
  await openDevice();
  await pressButton('Profile, None');

  fireEvent.press(await screen.findByRole('radio', { name: /Kids/ }));

  expect(await screen.findByText('Child’s iPad is now in Kids')).toBeOnTheScreen();
});

test('stops asking for approval of a device that “Not mine” has paused', async () => {
  await openDevice({ ...AWAITING_APPROVAL, paused: true });

  expect(screen.queryByText(/need approval here/)).toBeNull();
});
