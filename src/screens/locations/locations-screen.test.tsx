import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '@dev/api/fake-api';
import { buildLocation } from '@dev/api/locations';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const home = buildLocation({ name: 'Maple Street' });
const cabin = buildLocation({
  name: 'Lake cabin',
  role: 'admin',
  status: 'offline',
  offlineSince: '2027-01-05T07:40:00Z',
  deviceCount: 6,
});
const studio = buildLocation({ name: 'Studio', status: 'setup', setupStep: 5, deviceCount: 0 });

function createApi() {
  const api = new FakeApi();
  api.state.locations = [home, cabin, studio];
  return api;
}

function findHomeTitle(name: string) {
  return screen.findByRole('button', { name: `${name}, switch location` });
}

test('check 1: shows the empty state and the setup button to a new user', async () => {
  await renderApp();

  expect(await screen.findByText('No network yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set up my network' })).toBeEnabled();
});

test.each([
  /^Maple Street, Online, 23 devices · Owner/,
  /^Lake cabin, Offline, 6 devices · Admin, Unreachable since/,
  /^Studio, Setup, No devices yet · Owner, Continue at step 5 of 8/,
])('lists %s', async (name) => {
  await renderApp({ api: createApi() });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('loads the list on Retry after an error', async () => {
  const api = createApi();
  api.refuse('GET /locations', 500, { code: 'internal_error' });
  await renderApp({ api });
  await screen.findByText(/went wrong on our side/);
  api.restore('GET /locations');

  await pressButton('Retry');

  expect(await screen.findByText('Maple Street')).toBeOnTheScreen();
});

test('opens on the last location after a restart', async () => {
  const { restart } = await renderApp({ api: createApi() });
  await pressButton(/^Lake cabin/);
  await findHomeTitle('Lake cabin');

  await restart();

  expect(await findHomeTitle('Lake cabin')).toBeOnTheScreen();
});

test('switches location from the Home title', async () => {
  await renderApp({ api: createApi(), locationId: home.id });

  fireEvent.press(await findHomeTitle('Maple Street'));
  await pressButton('Lake cabin, Offline');

  expect(await findHomeTitle('Lake cabin')).toBeOnTheScreen();
});

test('discards a setup after confirmation', async () => {
  const { api } = await renderApp({ api: createApi() });

  await pressButton('Discard setup of Studio');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByText('Studio')).not.toBeOnTheScreen());
  expect(api.state.locations).toEqual([home, cabin]);
});

test('returns to the list and forgets a location that the user loses', async () => {
  const { api, keystore } = await renderApp({ api: createApi(), locationId: home.id });
  await findHomeTitle('Maple Street');
  await keystore.setItem(`location.${home.id}.wifi`, 'secret');

  api.state.locations = [cabin];
  act(() => api.emitChange(home.id, ['location']));

  expect(await screen.findByRole('button', { name: 'Add location' })).toBeOnTheScreen();
  expect(await keystore.getItem(`location.${home.id}.wifi`)).toBeNull();
});

test('a cached status is not shown as current', async () => {
  const { networkStatus } = await renderApp({ api: createApi() });
  await screen.findByText('Online');

  await act(async () => networkStatus.setConnection('wifiWithoutInternet'));

  expect(screen.getByText('Was online')).toBeOnTheScreen();
  expect(screen.queryByText(/right now/)).toBeNull();
});
