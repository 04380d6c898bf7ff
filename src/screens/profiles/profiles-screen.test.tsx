import { act, screen } from '@testing-library/react-native';

import { buildPauseState } from '@dev/api/devices';
import { buildAllowedState, buildProfile } from '@dev/api/profiles';
import { createHome } from '@dev/testing/create-home';
import { createProfileHome } from '@dev/testing/open-profile';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const PAUSE_ROUTE = 'POST /locations/:locationId/profiles/:profileId/pause';
const BEDTIME_PAUSE = buildPauseState({
  isPaused: true,
  reason: 'schedule',
  scheduleName: 'Bedtime',
});

async function openProfiles({ api, locationId }: ReturnType<typeof createHome>) {
  const app = await renderApp({ api, locationId });
  app.navigate('Tabs', { screen: 'Profiles' });
  return app;
}

test('offers to create the first profile', async () => {
  await openProfiles(createHome());

  expect(await screen.findByRole('button', { name: 'Create a profile' })).toBeEnabled();
});

test('pauses a profile with one tap', async () => {
  await openProfiles(createProfileHome());

  await pressButton('Pause now, Kids');

  expect(await screen.findByText('Paused until you resume it')).toBeOnTheScreen();
});

test('reports a refused pause and shows the profile as not paused', async () => {
  const { api } = await openProfiles(createProfileHome());
  api.refuse(PAUSE_ROUTE, 502, { code: 'gateway_refused' });

  await pressButton('Pause now, Kids');

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByText('No schedules')).toBeOnTheScreen();
});

test('gives extra time during a scheduled pause with one tap', async () => {
  await openProfiles(createProfileHome({ pauseState: BEDTIME_PAUSE }));

  await pressButton('Allow 30 min, Kids');

  expect(await screen.findByText(/^Allowed until/)).toBeOnTheScreen();
});

test('ends extra time without starting a manual pause', async () => {
  await openProfiles(createProfileHome({ pauseState: buildAllowedState(20) }));

  await pressButton('End extra time, Kids');

  expect(await screen.findByText('Paused by a schedule')).toBeOnTheScreen();
});

test.each([
  ['For 30 minutes', 'thirty_minutes'],
  ['For 1 hour', 'one_hour'],
  [/Until morning/, 'until_morning'],
  ['Until I resume it', 'until_resumed'],
])('sends the duration of the option %s', async (label, duration) => {
  const { api } = await openProfiles(createProfileHome());
  await pressButton('More options, Kids');

  await pressButton(label);

  await screen.findByRole('button', { name: 'Resume, Kids' });
  expect(api.getRequests(PAUSE_ROUTE)).toMatchObject([{ body: { duration } }]);
});

test('asks before it pauses a profile that holds this phone', async () => {
  const home = createProfileHome();
  home.api.state.thisPhoneId = home.deviceId;
  const { api, navigate } = await renderApp(home);
  navigate('Profile', { profileId: home.profile.id });
  await screen.findByText(/^This phone is in Kids/);
  navigate('Tabs', { screen: 'Profiles' });

  await pressButton('Pause now, Kids');

  expect(await screen.findByText('Pause this phone?')).toBeOnTheScreen();
  expect(api.getRequests(PAUSE_ROUTE)).toHaveLength(0);
});

test('says when a device of a paused profile has extra time', async () => {
  const home = createProfileHome({ pauseState: BEDTIME_PAUSE });
  home.addDevice({ profileId: home.profile.id, pauseState: buildAllowedState(15) });
  await openProfiles(home);

  expect(await screen.findByText('1 device with extra time')).toBeOnTheScreen();
});

test('shows a pause that starts without a live event', async () => {
  const nextPauseAt = new Date(Date.now() + 1000).toISOString();
  const home = createProfileHome({ pauseState: buildPauseState({ nextPauseAt }) });
  await openProfiles(home);
  await screen.findByText(/^Next pause/);

  home.profile.pauseState = BEDTIME_PAUSE;

  expect(await screen.findByText('Paused by Bedtime')).toBeOnTheScreen();
});

test('disables pausing while the phone is offline', async () => {
  const { networkStatus } = await openProfiles(createProfileHome());
  await screen.findByText('Kids');

  act(() => networkStatus.setConnection('offline'));

  expect(screen.getByRole('button', { name: 'Pause now, Kids' })).toBeDisabled();
});

test('refuses a twenty-first profile', async () => {
  const home = createHome();
  home.api.state.profiles = Array.from({ length: 20 }, (_, index) =>
    buildProfile({ name: `Room ${index}` }),
  );
  await openProfiles(home);
  await screen.findByText('Room 0');

  await pressButton('Add profile');

  expect(await screen.findByText(/up to 20 profiles/)).toBeOnTheScreen();
});
