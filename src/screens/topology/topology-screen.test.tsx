import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildPauseState } from '@dev/api/devices';
import { buildExtender } from '@dev/api/nodes';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';

async function openTopology({ api, locationId }: ReturnType<typeof createHome>) {
  const app = await renderApp({ api, locationId });
  fireEvent.press(await screen.findByText('Network map'));
  const map = within(await screen.findByTestId('topology'));
  await map.findByText('Living room');
  return { ...app, map };
}

test('names the parent and link quality of an extender at any depth', async () => {
  const home = createHome();
  const upstairs = buildExtender(home.gateway);
  home.api.state.nodes.push(
    upstairs,
    buildExtender(upstairs, { name: 'Attic', linkQuality: 'weak' }),
  );

  const { map } = await openTopology(home);

  expect(map.getByRole('button', { name: /^Attic,.*Weak link to Upstairs/s })).toBeOnTheScreen();
});

test('shows the type, band and signal of a paused device', async () => {
  const home = createHome();
  home.addDevice({ pauseState: buildPauseState({ isPaused: true, reason: 'device' }) });

  const { map } = await openTopology(home);

  expect(
    map.getByRole('button', { name: 'Child’s iPad, Tablet, 5 GHz, Good signal, Paused' }),
  ).toBeOnTheScreen();
});

test('names this phone', async () => {
  const home = createHome();
  home.api.state.thisPhoneId = home.addDevice({ name: 'iPhone' }).id;

  const { map } = await openTopology(home);

  expect(await map.findByText('This phone')).toBeOnTheScreen();
});

test('shows the thirteenth device of a node on "Show all"', async () => {
  const home = createHome();
  for (let number = 1; number <= 13; number += 1) home.addDevice({ name: `Plug ${number}` });
  const { map } = await openTopology(home);
  expect(map.queryByText('Plug 13')).not.toBeOnTheScreen();

  fireEvent.press(map.getByRole('button', { name: 'Show all 13 devices' }));

  expect(await map.findByText('Plug 13')).toBeOnTheScreen();
});

test('adds a device that joins while the map is open', async () => {
  const home = createHome();
  const { map } = await openTopology(home);

  home.addDevice({ name: 'Camera' });
  act(() => home.api.emitChange(home.locationId, ['devices']));

  expect(await map.findByText('Camera')).toBeOnTheScreen();
});

test('opens a device from its tile', async () => {
  const home = createHome();
  const device = home.addDevice();
  const { map } = await openTopology(home);

  fireEvent.press(map.getByText(device.name));

  expect(await screen.findByText(device.mac)).toBeOnTheScreen();
});

test('stays readable while the phone is offline', async () => {
  const home = createHome();
  home.addDevice({ name: 'Camera' });
  const { map, networkStatus } = await openTopology(home);

  act(() => networkStatus.setConnection('offline'));

  expect(await map.findByText('Not live')).toBeOnTheScreen();
  expect(map.getByText('Camera')).toBeOnTheScreen();
});
