import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subSeconds } from 'date-fns/subSeconds';

import { buildOutage, EXPORTED_CSV } from '@dev/api/history';
import { buildSpeedTest } from '@dev/api/speed-tests';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';

const EXPECTED_CONTENT = `\uFEFF${EXPORTED_CSV}`;

async function openOutages(outages = [buildOutage()], home = createHome()) {
  home.api.state.outages = outages;
  const app = await renderApp(home);
  app.navigate('Tabs', { screen: 'More' });
  fireEvent.press(await screen.findByText('Outages'));
  return { ...app, ...home };
}

function findExportButton() {
  return screen.findByRole('button', { name: 'Export as CSV' });
}

test('shows the cause, the local start and the length', async () => {
  await openOutages();

  expect(await screen.findByText('Provider outage')).toBeOnTheScreen();
  expect(screen.getByText(/^Mar 4, 2025, 0?9:00( AM)?$/)).toBeOnTheScreen();
  expect(screen.getByText('1 hr 30 min')).toBeOnTheScreen();
});

test('shows how long an ongoing outage has lasted', async () => {
  const startedAt = subSeconds(Date.now(), 20.5 * 60).toISOString();
  await openOutages([buildOutage({ startedAt, endedAt: null, cause: 'unknown' })]);

  expect(await screen.findByText('Still offline')).toBeOnTheScreen();
  expect(screen.getByText('20 min')).toBeOnTheScreen();
});

test('summarizes the last 30 days', async () => {
  const home = createHome();
  const days = [{ day: '2025-03-04', offlineSeconds: 7500 }];
  home.api.state.outageSummary = { outageCount: 3, offlineSeconds: 7500, longestSeconds: 60, days };
  await openOutages(undefined, home);

  expect(await screen.findByLabelText('Time offline 2 hr 5 min')).toBeOnTheScreen();
});

test('offers no export without outages', async () => {
  await openOutages([]);
  await screen.findByText('No outages');

  expect(screen.queryByText('Export as CSV')).not.toBeOnTheScreen();
});

test('shares the outages as a file with a byte-order mark', async () => {
  const { shareSheet } = await openOutages();

  fireEvent.press(await findExportButton());

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toEqual([
      { fileName: 'trellis-outages.csv', content: EXPECTED_CONTENT },
    ]),
  );
});

test('shares the speed results from their history', async () => {
  const home = createHome();
  home.api.state.speedTests = [buildSpeedTest()];
  const { navigate, shareSheet } = await renderApp(home);
  navigate('SpeedHistory', { kind: 'internet' });

  fireEvent.press(await findExportButton());

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toEqual([
      { fileName: 'trellis-internet-speed.csv', content: EXPECTED_CONTENT },
    ]),
  );
});

test('reports a file that cannot be shared', async () => {
  const { shareSheet } = await openOutages();
  jest.spyOn(shareSheet, 'shareCsvFile').mockRejectedValue(new Error('No space left on device'));

  fireEvent.press(await findExportButton());

  expect(await screen.findByText('Couldn’t share the file. Try again.')).toBeOnTheScreen();
});

test('keeps the list and disables the export while the phone is offline', async () => {
  const { networkStatus } = await openOutages();
  await findExportButton();

  act(() => networkStatus.setConnection('offline'));

  expect(await findExportButton()).toBeDisabled();
  expect(screen.getByText('Provider outage')).toBeOnTheScreen();
});
