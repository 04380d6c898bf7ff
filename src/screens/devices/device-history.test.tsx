import { fireEvent, screen } from '@testing-library/react-native';

import { createHome } from '@dev/testing/create-home';
import { openDeviceDetail } from '@dev/testing/open-device';

const HISTORY_ROUTE = 'GET /locations/:locationId/devices/:deviceId/history';

function createHomeWithHistory() {
  const home = createHome();
  home.api.state.deviceHistory = {
    signal: [
      { at: '2027-01-10T08:30:00Z', signalDbm: -52 },
      { at: '2027-01-10T08:45:00Z', signalDbm: null },
      { at: '2027-01-10T09:00:00Z', signalDbm: -71 },
    ],
    usage: [
      { day: '2027-01-09', downloadedBytes: 3e9, uploadedBytes: 1e8 },
      { day: '2027-01-10', downloadedBytes: 1.6e9, uploadedBytes: 2e8 },
    ],
  };
  return home;
}

test('summarizes the signal chart in text', async () => {
  const home = createHomeWithHistory();
  await openDeviceDetail(home, home.addDevice());

  expect(await screen.findByRole('img', { name: /−71 to −52 dBm/ })).toBeOnTheScreen();
});

test('adds download and upload for the data use of today', async () => {
  const home = createHomeWithHistory();
  await openDeviceDetail(home, home.addDevice());

  expect(await screen.findByLabelText('Today 1.8 GB')).toBeOnTheScreen();
});

test('loads the history on Retry after an error', async () => {
  const home = createHomeWithHistory();
  home.api.refuse(HISTORY_ROUTE, 500, { code: 'internal_error' });
  await openDeviceDetail(home, home.addDevice());
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  home.api.restore(HISTORY_ROUTE);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Data use')).toBeOnTheScreen();
});
