import { act } from '@testing-library/react-native';

import { matchRoute } from '@dev/api/routes';
import { FakeNetworkTransport } from '@dev/services/fake-network-transport';
import { createFullHome } from '@dev/testing/create-full-home';
import { renderApp } from '@dev/testing/render-app';
import { openScreen, operateAllControls, SCREEN_NAMES } from '@dev/testing/screen-crawler';
import { settleApp } from '@dev/testing/time';

// Without these, a dead gateway would trap its admins.
const EXIT_ROUTES = [
  'PUT /locations/:locationId/gateway',
  'PUT /locations/:locationId/owner',
  'DELETE /locations/:locationId',
  'DELETE /locations/:locationId/admins/:userId',
  'DELETE /locations/:locationId/invites/:inviteId',
];
// These change only what the user has read.
const READ_STATE_ROUTES = [
  'POST /locations/:locationId/alerts/read',
  'POST /locations/:locationId/alerts/:alertId/read',
];

// The spy also sees the requests that the missing network stops.
const fetchSpy = jest.spyOn(FakeNetworkTransport.prototype, 'fetch');

function listWrites() {
  return fetchSpy.mock.calls
    .map(([path, { method = 'GET' }]) => `${method} ${path}`)
    .filter((request) => !request.startsWith('GET '));
}

test.each(SCREEN_NAMES)('%s sends no write while offline or after reconnecting', async (name) => {
  const { routeParams, ...home } = createFullHome();
  const { networkStatus } = await renderApp(home);
  const variants = routeParams[name] ?? [undefined];
  for (const params of variants) await openScreen(name, params);
  act(() => networkStatus.setConnection('offline'));
  fetchSpy.mockClear();

  for (const params of variants) await operateAllControls(name, params);
  await openScreen('Locations');
  act(() => networkStatus.setConnection('wifi'));
  await settleApp();

  expect(fetchSpy).toHaveBeenCalledWith('/locations', expect.anything());
  expect(listWrites()).toEqual([]);
});

test.each(SCREEN_NAMES)('%s changes an offline location only by its ways out', async (name) => {
  const { routeParams, ...home } = createFullHome('offline');
  home.api.refuseWrites();
  await renderApp(home);

  for (const params of routeParams[name] ?? [undefined]) await operateAllControls(name, params);

  const allowedRoutes = [...EXIT_ROUTES, ...READ_STATE_ROUTES];
  const forbiddenWrites = listWrites()
    .filter((request) => request.includes(home.locationId))
    .filter((request) => !allowedRoutes.some((route) => matchRoute(route, request)));
  expect(forbiddenWrites).toEqual([]);
});

test('the ways out of an offline location are reachable', async () => {
  const { api, locationId, routeParams } = createFullHome('offline');
  api.refuseWrites();
  await renderApp({ api, locationId });

  for (const name of ['Admins', 'LocationSettings', 'ReplaceGateway']) {
    await operateAllControls(name, routeParams[name]?.[0]);
  }

  expect(EXIT_ROUTES.filter((route) => api.getRequests(route).length === 0)).toEqual([]);
});
