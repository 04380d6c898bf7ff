import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DeviceResponse, LocationResponse } from '@/lib/api/generated/models';
import { buildPauseState } from '@dev/api/devices';
import { createHome } from '@dev/testing/create-home';
import { openDeviceDetail } from '@dev/testing/open-device';
import { renderApp } from '@dev/testing/render-app';

const PAUSE_ROUTE = 'POST /locations/:locationId/devices/:deviceId/pause';

async function openDevice(
  overrides?: Partial<DeviceResponse>,
  locationOverrides?: Partial<LocationResponse>,
) {
  const home = createHome(locationOverrides);
  const app = await openDeviceDetail(home, home.addDevice(overrides));
  return { ...app, locationId: home.locationId };
}

function getPauseButton() {
  return screen.getByRole('button', { name: 'Pause internet' });
}

test('leads with the signal in words, then the node, band and level', async () => {
  await openDevice();

  expect(screen.getByText('Good signal')).toBeOnTheScreen();
  expect(await screen.findByText('Living room · 5 GHz · −58 dBm')).toBeOnTheScreen();
});

test('shows a wired device as wired', async () => {
  await openDevice({ isWired: true, band: null, signalDbm: null, signalQuality: null });

  expect(screen.getByText('Connected by cable')).toBeOnTheScreen();
});

test('pauses a device', async () => {
  await openDevice();

  fireEvent.press(getPauseButton());

  expect(await screen.findByText('Paused until you resume it')).toBeOnTheScreen();
});

test('resumes a paused device', async () => {
  await openDevice({
    paused: true,
    pauseState: buildPauseState({ isPaused: true, reason: 'device' }),
  });

  fireEvent.press(screen.getByRole('button', { name: 'Resume internet' }));

  expect(await screen.findByText('Online')).toBeOnTheScreen();
});

test('does not show a pause before the gateway confirms it', async () => {
  const { api } = await openDevice();
  const release = api.delay(PAUSE_ROUTE);

  fireEvent.press(getPauseButton());

  expect(await screen.findByRole('button', { busy: true })).toBeDisabled();
  expect(screen.getByText('Online')).toBeOnTheScreen();
  release();
  await screen.findByText('Paused until you resume it');
});

test.each([
  [409, 'gateway_offline'],
  [502, 'gateway_refused'],
  [504, 'gateway_timeout'],
] as const)(
  'reports a pause that fails with %i and leaves the device online',
  async (status, code) => {
    const { api } = await openDevice();
    api.refuse(PAUSE_ROUTE, status, { code });

    fireEvent.press(getPauseButton());

    expect(await screen.findByText(/gateway/i)).toBeOnTheScreen();
    expect(screen.getByText('Online')).toBeOnTheScreen();
  },
);

test('check 12: shows cached data and disables the pause button while the phone is offline', async () => {
  const { api, locationId, addDevice } = createHome();
  addDevice({ name: 'Lounge TV', ip: '192.168.1.7' });
  const { navigate, networkStatus } = await renderApp({ api, locationId });
  navigate('Tabs', { screen: 'Devices' });
  const row = await screen.findByRole('button', { name: /^Lounge TV/ });

  act(() => networkStatus.setConnection('offline'));
  fireEvent.press(row);

  expect(await screen.findByText('192.168.1.7')).toBeOnTheScreen();
  expect(getPauseButton()).toBeDisabled();
});

test('disables the pause button while the location is offline', async () => {
  await openDevice({}, { status: 'offline', offlineSince: '2027-01-10T13:40:00Z' });

  expect(getPauseButton()).toBeDisabled();
});

test('says so when another admin removes the device', async () => {
  const { api, locationId } = await openDevice();

  api.state.devices = [];
  act(() => api.emitChange(locationId, ['devices']));

  expect(await screen.findByText('This device is gone')).toBeOnTheScreen();
});
