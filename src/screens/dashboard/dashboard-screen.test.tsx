import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPauseState } from '@dev/api/devices';
import { buildExtender } from '@dev/api/nodes';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { waitUntilStored } from '@dev/testing/stored-text';

const DASHBOARD_ROUTE = 'GET /locations/:locationId/dashboard';

test('shows the internet status and the device counts', async () => {
  const { api, locationId, addDevice } = createHome();
  addDevice();
  addDevice({ pauseState: buildPauseState({ isPaused: true, reason: 'device' }) });
  addDevice({ online: false });
  await renderApp({ api, locationId });

  expect(await screen.findByText('Internet is online')).toBeOnTheScreen();
  expect(screen.getByText('2 devices online · 1 paused')).toBeOnTheScreen();
});

test('describes each node of the topology in words', async () => {
  const { api, locationId, gateway } = createHome();
  api.state.nodes.push(
    buildExtender(gateway, { name: 'Garage', deviceCount: 3, linkQuality: 'weak' }),
    buildExtender(gateway, { name: 'Attic', online: false }),
  );
  await renderApp({ api, locationId });

  expect(
    await screen.findByRole('img', {
      name: 'Living room: 12 devices. Garage: 3 devices, weak link. Attic: offline',
    }),
  ).toBeOnTheScreen();
});

test('summarizes the extenders when their labels do not fit', async () => {
  const { api, locationId, gateway } = createHome();
  api.state.nodes.push(
    ...Array.from({ length: 15 }, (_, index) => buildExtender(gateway, { online: index > 0 })),
  );
  await renderApp({ api, locationId });

  expect(await screen.findByText('15 extenders · 1 offline')).toBeOnTheScreen();
});

test('shows a skeleton during the first load', async () => {
  const { api, locationId } = createHome();
  const release = api.delay(DASHBOARD_ROUTE);
  await renderApp({ api, locationId });

  expect(await screen.findAllByRole('progressbar', { name: 'Loading' })).not.toHaveLength(0);
  release();
  await screen.findByText('Internet is online');
});

test('loads on Retry after an error', async () => {
  const { api, locationId } = createHome();
  api.refuse(DASHBOARD_ROUTE, 500, { code: 'internal_error' });
  await renderApp({ api, locationId });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.restore(DASHBOARD_ROUTE);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Internet is online')).toBeOnTheScreen();
});

test('refetches on pull to refresh', async () => {
  const { api, locationId, addDevice } = createHome();
  await renderApp({ api, locationId });
  await screen.findByText('0 devices online');

  addDevice();
  fireEvent(within(screen.getByTestId('dashboard')).UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('1 device online')).toBeOnTheScreen();
});

test('marks cached data as not live while the phone is offline', async () => {
  const { api, locationId } = createHome();
  const { networkStatus } = await renderApp({ api, locationId });
  await screen.findByText('Internet is online');

  act(() => networkStatus.setConnection('offline'));

  expect(await screen.findByText('Internet was online')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

test('says that the internet is offline when the location is', async () => {
  const { api, locationId } = createHome({
    status: 'offline',
    offlineSince: '2027-01-10T13:40:00Z',
  });
  await renderApp({ api, locationId });

  expect(await screen.findByText('Internet is offline')).toBeOnTheScreen();
});

test('shows the cached dashboard before any network reply', async () => {
  const { api, locationId, addDevice } = createHome();
  addDevice();
  const { restart } = await renderApp({ api, locationId });
  await screen.findByText('1 device online');
  await waitUntilStored('onlineDeviceCount');
  const releases = [api.delay('GET /locations'), api.delay(DASHBOARD_ROUTE)];

  await restart();

  expect(screen.getByText('1 device online')).toBeOnTheScreen();
  await act(async () => releases.forEach((release) => release()));
});
