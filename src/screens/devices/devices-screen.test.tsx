import { act, fireEvent, screen } from '@testing-library/react-native';

import { ListRow } from '@/components/ui/list-row';
import { buildPauseState } from '@dev/api/devices';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { settleApp } from '@dev/testing/time';

jest.mock('@/components/ui/list-row', () => {
  const actual = jest.requireActual('@/components/ui/list-row');
  return { ...actual, ListRow: jest.fn(actual.ListRow) };
});

const PAUSED = buildPauseState({ isPaused: true, reason: 'device' });

function createHomeWithDevices() {
  const home = createHome();
  return {
    ...home,
    tablet: home.addDevice({ name: 'Child’s iPad', profileName: 'Kids' }),
    console: home.addDevice({ name: 'Switch', type: 'console', paused: true, pauseState: PAUSED }),
    printer: home.addDevice({ name: 'Printer', type: 'other', online: false }),
  };
}

async function openDevices({ api, locationId }: ReturnType<typeof createHome>) {
  const app = await renderApp({ api, locationId });
  app.navigate('Tabs', { screen: 'Devices' });
  await screen.findByRole('radio', { name: `All ${api.state.devices.length}` });
  return app;
}

function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search name, IP or MAC'), text);
}

test('names the type, profile and status of a device in its row', async () => {
  await openDevices(createHomeWithDevices());

  expect(
    screen.getByRole('button', { name: 'Child’s iPad, Online, Tablet · Kids, Good signal' }),
  ).toBeOnTheScreen();
});

test.each([
  ['Online 2', ['Child’s iPad', 'Switch']],
  ['Offline 1', ['Printer']],
  ['Paused 1', ['Switch']],
])('the filter %s shows only its devices', async (filterName, expectedNames) => {
  await openDevices(createHomeWithDevices());

  fireEvent.press(screen.getByRole('radio', { name: filterName }));

  const rows = await screen.findAllByText(/^(Child’s iPad|Switch|Printer)$/);
  expect(rows.map((row) => row.props.children)).toEqual(expectedNames);
});

test('counts only the search matches in the filters', async () => {
  await openDevices(createHomeWithDevices());

  searchFor('print');

  expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
  expect(screen.queryByText('Switch')).not.toBeOnTheScreen();
});

test('offers to show all devices when nothing matches', async () => {
  await openDevices(createHomeWithDevices());
  searchFor('toaster');

  fireEvent.press(screen.getByRole('button', { name: 'Show all devices' }));

  expect(await screen.findByText('Switch')).toBeOnTheScreen();
});

test('says what to do when the location has no devices', async () => {
  const app = await renderApp(createHome());

  app.navigate('Tabs', { screen: 'Devices' });

  expect(await screen.findByText(/Join your Wi-Fi from a phone/)).toBeOnTheScreen();
});

test('shows a pause by another admin without a refresh', async () => {
  const home = createHomeWithDevices();
  await openDevices(home);

  home.tablet.pauseState = PAUSED;
  act(() => home.api.emitChange(home.locationId, ['devices']));

  expect(await screen.findByRole('button', { name: /^Child’s iPad, Paused/ })).toBeOnTheScreen();
});

test('re-renders one row when one device changes', async () => {
  const home = createHomeWithDevices();
  await openDevices(home);
  await settleApp();
  jest.mocked(ListRow).mockClear();

  home.tablet.signalQuality = 'weak';
  home.console.lastSeen = '2027-01-10T09:01:00Z';
  act(() => home.api.emitChange(home.locationId, ['devices']));
  await screen.findByRole('button', { name: /Weak signal/ });

  expect(jest.mocked(ListRow).mock.calls.map(([props]) => props.title)).toEqual(['Child’s iPad']);
});

test('mounts only the rows near the viewport of 600 devices', async () => {
  const home = createHome();
  for (let index = 0; index < 600; index += 1) home.addDevice({ name: `Sensor ${index}` });
  await openDevices(home);

  expect(screen.getAllByText(/^Sensor/).length).toBeLessThan(60);
});

test('opens a device from its row', async () => {
  await openDevices(createHomeWithDevices());

  fireEvent.press(screen.getByRole('button', { name: /^Printer/ }));

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
});

test('names this phone', async () => {
  const home = createHomeWithDevices();
  home.api.state.thisPhoneId = home.addDevice({ name: 'iPhone', type: 'phone' }).id;
  await openDevices(home);

  expect(
    await screen.findByRole('button', { name: /^iPhone, Online, This phone/ }),
  ).toBeOnTheScreen();
});

test('offers the swipe action that pauses to screen readers', async () => {
  await openDevices(createHomeWithDevices());

  fireEvent(screen.getByRole('button', { name: /^Child’s iPad/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Pause' },
  });

  expect(await screen.findByRole('button', { name: /^Child’s iPad, Paused/ })).toBeOnTheScreen();
});

test('offers no swipe actions while the phone is offline', async () => {
  const { networkStatus } = await openDevices(createHomeWithDevices());

  act(() => networkStatus.setConnection('offline'));

  const row = await screen.findByRole('button', { name: /^Child’s iPad, Was online/ });
  expect(row).toHaveProp('accessibilityActions', []);
});
