import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LocationResponse, SpeedTestResponse } from '@/lib/api/generated/models';
import { buildSpeedTest } from '@dev/api/speed-tests';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';

const START_ROUTE = 'POST /locations/:locationId/speed-tests';

async function openSpeedTest(
  tests: Partial<SpeedTestResponse>[] = [],
  location: Partial<LocationResponse> = {},
) {
  const { api, locationId } = createHome(location);
  api.state.speedTests = tests.map((overrides) => buildSpeedTest({ locationId, ...overrides }));
  const app = await renderApp({ api, locationId });
  await pressButton('Test speed');
  await screen.findByRole('button', { name: /Plan speed/ });
  return { ...app, api };
}

const selectInHome = () => fireEvent.press(screen.getByRole('tab', { name: 'In-home Wi-Fi' }));

test('polls a started test from its live rate to its result', async () => {
  const { api } = await openSpeedTest();
  await pressButton('Start test');
  await screen.findByText('Starting…');
  const [runningTest] = api.state.speedTests;

  Object.assign(runningTest!, { phase: 'download', latencyMs: 11, liveMbps: 784 });
  expect(await screen.findByLabelText('Speed gauge, 784 Mbps')).toBeOnTheScreen();

  Object.assign(runningTest!, { status: 'done', downMbps: 790, upMbps: 41, liveMbps: null });
  expect(await screen.findByText(/Plenty for a full house/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Upload 41 Mbps')).toBeOnTheScreen();
});

test('explains a failure and allows another test', async () => {
  await openSpeedTest([{ status: 'failed', failure: 'timeout' }]);

  expect(screen.getByText(/didn’t report a result in time/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start test' })).toBeEnabled();
});

test.each([
  ['a nightly test', { isNightly: true }],
  ['an old test', { at: '2020-01-01T00:00:00Z' }],
])('shows no notice for the failure of %s', async (_name, overrides) => {
  await openSpeedTest([{ status: 'failed', failure: 'timeout', ...overrides }]);

  expect(screen.queryByText('The test didn’t finish')).toBeNull();
});

test('a second request shows that a test is already running, and follows it', async () => {
  const { api } = await openSpeedTest();
  api.state.speedTests = [buildSpeedTest({ status: 'running', phase: 'upload' })];
  api.refuse(START_ROUTE, 409, { code: 'speed_test_running' });

  await pressButton('Start test');

  expect(await screen.findByText('Test already running')).toBeOnTheScreen();
  expect(await screen.findByText('Testing upload…')).toBeOnTheScreen();
});

test('a test whose response was lost is not reported as not started', async () => {
  const { api } = await openSpeedTest();
  const test = buildSpeedTest({ status: 'running', phase: 'upload' });
  api.override(START_ROUTE, ({ state, params }) => {
    state.speedTests = [Object.assign(test, { locationId: params.locationId })];
    throw new TypeError('Network request failed');
  });
  await pressButton('Start test');
  await screen.findByText('Testing upload…');

  test.status = 'done';

  await screen.findByText(/Plenty for a full house/);
  expect(screen.queryByText('The test didn’t start')).toBeNull();
});

test('a test that was left running long ago does not hide the result offline', async () => {
  const { networkStatus } = await openSpeedTest([
    { status: 'running', at: '2020-01-01T00:00:00Z' },
    { downMbps: 912 },
  ]);

  act(() => networkStatus.setConnection('offline'));

  expect(await screen.findByLabelText('Speed gauge, 912 Mbps')).toBeOnTheScreen();
});

test('a running test of the other kind disables the button', async () => {
  await openSpeedTest([{ kind: 'wifi', status: 'running' }]);

  expect(await screen.findByText('Test already running')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
});

test('the in-home test sends the address of a phone on Wi-Fi', async () => {
  const { api } = await openSpeedTest();
  selectInHome();

  await pressButton('Start test');

  await screen.findByText('Starting…');
  expect(api.getRequests(START_ROUTE)[0]?.body).toEqual({
    kind: 'wifi',
    lanAddress: '192.168.1.10',
  });
});

test('a phone on mobile data sends no address and gets the prompt', async () => {
  const { api, networkStatus } = await openSpeedTest();
  api.refuse(START_ROUTE, 409, { code: 'phone_not_on_wifi' });
  act(() => networkStatus.setConnection('cellular'));
  selectInHome();

  await pressButton('Start test');

  expect(await screen.findByText('Join the Wi-Fi at Maple Street')).toBeOnTheScreen();
  expect(api.getRequests(START_ROUTE)[0]?.body).toEqual({ kind: 'wifi', lanAddress: null });
});

test('labels a link rate as an estimate', async () => {
  await openSpeedTest([{ kind: 'wifi', isEstimate: true }]);
  selectInHome();

  expect(await screen.findByText('Estimate')).toBeOnTheScreen();
});

test('names the Wi-Fi as the limit when it is slower than the internet', async () => {
  await openSpeedTest([{ downMbps: 900 }, { kind: 'wifi', downMbps: 80 }]);

  expect(await screen.findByText('Your Wi-Fi is the limit')).toBeOnTheScreen();
});

test('an offline phone keeps the result and cannot start a test', async () => {
  const { networkStatus } = await openSpeedTest([{ downMbps: 912 }]);

  act(() => networkStatus.setConnection('offline'));

  expect(await screen.findByRole('button', { name: 'Start test', disabled: true })).toBeVisible();
  expect(screen.getByLabelText('Speed gauge, 912 Mbps')).toBeOnTheScreen();
});

test('an offline location cannot start a test', async () => {
  await openSpeedTest([], { status: 'offline' });

  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
});

test('a saved plan speed appears on the chart', async () => {
  await openSpeedTest([{}, { at: '2027-01-04T08:00:00Z' }]);

  fireEvent.press(screen.getByRole('button', { name: /Plan speed/ }));
  await fillField('Download speed in Mbps', '1,000');
  await pressButton('Save');

  expect(await screen.findByText('Your plan: 1,000 Mbps')).toBeOnTheScreen();
});

test('a single result leads to the export', async () => {
  await openSpeedTest([{}]);

  await pressButton(/See all results/);

  expect(await screen.findByRole('button', { name: 'Export as CSV' })).toBeOnTheScreen();
});

test('the history loads older results', async () => {
  await openSpeedTest(Array.from({ length: 6 }, (_, index) => ({ downMbps: 100 + index })));

  fireEvent.press(screen.getByRole('button', { name: /See all results/ }));
  await pressButton('Show older results');

  expect(await screen.findByLabelText(/download 105 Mbps/)).toBeOnTheScreen();
});

test('Location settings turns the nightly test off', async () => {
  const { api, locationId } = createHome();
  const { navigate } = await renderApp({ api, locationId });
  navigate('LocationSettings');

  fireEvent.press(await screen.findByRole('switch', { name: 'Nightly test' }));

  await screen.findByRole('switch', { name: 'Nightly test', checked: false });
  expect(api.state.speedSettings.isNightlyTestEnabled).toBe(false);
});

test('the Locations card shows the latest speed', async () => {
  const at = new Date().toISOString();
  const { api } = createHome({ latestSpeed: { at, downMbps: 912, upMbps: 41, latencyMs: 11 } });
  await renderApp({ api });

  expect(await screen.findByText('912 Mbps · Tested just now')).toBeOnTheScreen();
});
