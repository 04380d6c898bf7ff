import { act, screen, waitFor } from '@testing-library/react-native';

import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { renderWifi } from '@dev/testing/render-wifi';
import { findButton, pressButton } from '@dev/testing/user-actions';

const DASHBOARD_ROUTE = 'GET /locations/:locationId/dashboard';
const NOTICE = /Couldn’t refresh/;

test('a refused refetch is reported above the cached data until a retry succeeds', async () => {
  const { api, locationId } = createHome();
  await renderApp({ api, locationId });
  await findButton('Share Wi-Fi');

  api.refuse(DASHBOARD_ROUTE, 500, { code: 'internal_error' });
  act(() => api.emitChange(locationId, ['devices']));
  await screen.findByText(NOTICE);
  expect(screen.getByRole('button', { name: 'Share Wi-Fi' })).toBeOnTheScreen();

  api.restore(DASHBOARD_ROUTE);
  await pressButton('Refresh');
  await waitFor(() => expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen());
});

test('Wi-Fi details from the keystore are reported when the first fetch is refused', async () => {
  const { api, keystore, navigate, restart } = await renderWifi();
  await waitFor(() => expect([...keystore.items.values()].join()).toContain(api.state.wifi.ssid));

  api.refuse('GET /locations/:locationId/wifi', 500, { code: 'internal_error' });
  await restart();
  navigate('GuestNetwork');

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});
