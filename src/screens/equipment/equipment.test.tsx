import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LocationResponse, NodeResponse } from '@/lib/api/generated/models';
import { buildExtender } from '@dev/api/nodes';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const RESTART_ROUTE = 'POST /locations/:locationId/gateway/restart';
const OFFLINE = { online: false, offlineSince: '2027-01-04T09:00:00Z' };

async function openEquipment(
  extenderOverrides?: Partial<NodeResponse>,
  locationOverrides?: Partial<LocationResponse>,
) {
  const { api, locationId, gateway, addDevice } = createHome(locationOverrides);
  const extender = buildExtender(gateway, extenderOverrides);
  api.state.nodes.push(extender);
  addDevice({ name: 'Study laptop', nodeId: extender.id });
  addDevice({ name: 'Lounge TV' });
  const app = await renderApp({ api, locationId });
  app.navigate('Equipment');
  await screen.findByText('Extenders · 1');
  return { ...app, extender };
}

test('shows an extender’s link in words, its devices and its label', async () => {
  const { extender } = await openEquipment();

  await pressButton('Upstairs, Good link · 8 devices');

  expect(await screen.findByText('Study laptop')).toBeOnTheScreen();
  expect(screen.queryByText('Lounge TV')).not.toBeOnTheScreen();
  expect(screen.getByText('To Living room · −58 dBm')).toBeOnTheScreen();
  expect(screen.getByText(extender.mac)).toBeOnTheScreen();
});

test('shows a new name in the list', async () => {
  await openEquipment();

  await pressButton(/^Upstairs/);
  await pressButton('Name, Upstairs');
  fireEvent.changeText(await screen.findByDisplayValue('Upstairs'), 'Attic');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Name, Attic' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Attic, Good link/ })).toBeOnTheScreen();
});

test('does not offer to remove an online extender', async () => {
  await openEquipment();

  await pressButton(/^Upstairs/);

  expect(await screen.findByRole('button', { name: /^Remove extender/ })).toBeDisabled();
});

test('removes an offline extender', async () => {
  await openEquipment(OFFLINE);

  await pressButton('Upstairs, Offline');
  await pressButton('Remove extender');
  await pressButton('Remove');

  expect(await screen.findByText('No extenders yet')).toBeOnTheScreen();
});

test('restarts the gateway only after a confirmation', async () => {
  const { api } = await openEquipment();

  await pressButton(/^Living room/);
  await pressButton(/^Restart gateway/);
  expect(api.getRequests(RESTART_ROUTE)).toHaveLength(0);
  await pressButton('Restart now');

  expect(await screen.findByText(/^Restarting\./)).toBeOnTheScreen();
});

test('says that an unanswered restart may have happened', async () => {
  const { api } = await openEquipment();
  api.refuse(RESTART_ROUTE, 504, { code: 'gateway_timeout' });

  await pressButton(/^Living room/);
  await pressButton(/^Restart gateway/);
  await pressButton('Restart now');

  expect(await screen.findByText(/may be restarting anyway/)).toBeOnTheScreen();
});

test('leaves only the replacement enabled while the location is offline', async () => {
  await openEquipment(OFFLINE, { status: 'offline' });

  await pressButton(/^Living room/);

  expect(await screen.findByRole('button', { name: /^Restart gateway/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Replace gateway/ })).toBeEnabled();
});

test('lets only the owner replace the gateway', async () => {
  await openEquipment({}, { role: 'admin' });

  await pressButton(/^Living room/);

  expect(await screen.findByRole('button', { name: /^Replace gateway/ })).toBeDisabled();
});

test('marks the meter as not live once the phone is offline', async () => {
  const { navigate, networkStatus, extender } = await openEquipment();
  navigate('ExtenderPlacement', { nodeId: extender.id });
  await screen.findByText('Live');

  act(() => networkStatus.setConnection('offline'));

  expect(await screen.findByText('Not live')).toBeOnTheScreen();
});
