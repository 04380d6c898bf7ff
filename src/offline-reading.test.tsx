import { act, screen } from '@testing-library/react-native';

import { SAVE_INTERVAL_MS } from '@/lib/api/persistence';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/send-request';
import { createFullHome } from '@dev/testing/create-full-home';
import { renderApp } from '@dev/testing/render-app';
import { openScreen, SCREEN_NAMES } from '@dev/testing/screen-crawler';
import { readStoredText } from '@dev/testing/stored-text';
import { advanceTime, settleApp } from '@dev/testing/time';
import { pressButtons } from '@dev/testing/user-actions';

// These show a form or a live reading, and no cached data that would have an age.
const UNCACHED_SCREENS = [
  'AcceptInvite',
  'AddExtender',
  'ChangeWifi',
  'DeleteAccount',
  'EnterInvite',
  'HomeLayout',
  'ProfileEditor',
  'ReplaceGateway',
  'Setup',
  'TimeZone',
];

const PREFETCHED_TEXTS = {
  Devices: 'Child’s iPad',
  DeviceDetail: '3C:22:FB:10:7E:41',
  Topology: 'Upstairs',
  Equipment: 'Garage',
  Profiles: 'Kids',
  Profile: 'Bedtime',
  Wifi: 'Maple Wi-Fi',
  Notifications: 'Garage has a weak link',
  AlertDetail: 'Unplug Garage.',
  Admins: 'invitee@example.com',
  SpeedHistory: /912/,
  Outages: /1 hr 30 min/,
};

async function renderCachedHome() {
  const { routeParams, ...home } = createFullHome();
  const app = await renderApp(home);
  await settleApp();
  await advanceTime(SAVE_INTERVAL_MS);
  return { ...app, ...home, open: (name) => openScreen(name, routeParams[name]?.[0]) };
}

async function restartOn(connection, { networkStatus, restart }) {
  await advanceTime(SAVE_INTERVAL_MS);
  act(() => networkStatus.setConnection(connection));
  await restart();
  await settleApp();
}

// Each test visits all of its screens after one restart, because a restart is slow.
describe('after a cold start offline', () => {
  test('every screen says so, with the age of its data', async () => {
    const app = await renderCachedHome();
    for (const name of SCREEN_NAMES) await app.open(name);
    await restartOn('offline', app);
    const failedScreens = [];

    for (const name of SCREEN_NAMES) {
      await app.open(name);
      const notice = UNCACHED_SCREENS.includes(name) ? /You’re offline/ : /offline. Last updated/;
      const isLoading = screen.queryAllByRole('progressbar', { name: 'Loading' }).length > 0;
      if (isLoading || !screen.queryByText(notice)) failedScreens.push(name);
    }

    expect(failedScreens).toEqual([]);
  });

  test('the main screens are readable although they were never opened', async () => {
    const app = await renderCachedHome();
    await restartOn('offline', app);
    const failedScreens = [];

    for (const [name, text] of Object.entries(PREFETCHED_TEXTS)) {
      await app.open(name);
      if (screen.queryAllByText(text).length === 0) failedScreens.push(name);
    }

    expect(failedScreens).toEqual([]);
  });
});

test('a cold start on Wi-Fi without internet offers the checklist', async () => {
  await restartOn('wifiWithoutInternet', await renderCachedHome());

  await pressButtons(/What to check/);

  expect(await screen.findByText(/coax cable is finger-tight/)).toBeOnTheScreen();
});

test('a request that times out offers Retry', async () => {
  const { api, locationId } = createFullHome();
  api.delay('GET /locations/:locationId/dashboard');
  await renderApp({ api, locationId });
  await advanceTime(REQUEST_TIMEOUT_MS);
  api.restore('GET /locations/:locationId/dashboard');

  await pressButtons('Retry');

  expect(await screen.findByText('Internet is online')).toBeOnTheScreen();
});

test('a 401 for a change returns to Sign-in', async () => {
  const { api, open } = await renderCachedHome();
  api.refuse('POST /locations/:locationId/devices/:deviceId/pause', 401, { code: 'unauthorized' });
  await open('DeviceDetail');

  await pressButtons('Pause internet');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test('a location lost while the app was closed is deleted from the phone', async () => {
  const app = await renderCachedHome();
  expect(await readStoredText()).toContain(app.locationId);
  app.api.state.locations = [];

  await restartOn('wifi', app);

  expect(await readStoredText()).not.toContain(app.locationId);
  expect([...app.keystore.items.keys()]).toEqual(['session']);
});
