import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DeviceResponse } from '@/lib/api/generated/models';
import { createHome } from '@dev/testing/create-home';
import { openDeviceDetail } from '@dev/testing/open-device';
import { selectOption } from '@dev/testing/select-option';

const UPDATE_ROUTE = 'PATCH /locations/:locationId/devices/:deviceId';
const REMOVE_ROUTE = 'DELETE /locations/:locationId/devices/:deviceId';

async function openDevice(overrides?: Partial<DeviceResponse>) {
  const home = createHome();
  const device = home.addDevice(overrides);
  return { ...(await openDeviceDetail(home, device)), device };
}

async function submitName(name: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Rename device' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

async function confirmRemoval() {
  fireEvent.press(screen.getByRole('button', { name: 'Remove device' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
}

test('renames a device', async () => {
  await openDevice();

  await submitName(' Kitchen tablet ');

  expect(await screen.findByRole('heading', { name: 'Kitchen tablet' })).toBeOnTheScreen();
});

test('refuses a name of 41 characters', async () => {
  const { api } = await openDevice();

  await submitName('x'.repeat(41));

  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('keeps the typed name when saving fails', async () => {
  const { api } = await openDevice();
  api.refuse(UPDATE_ROUTE, 500, { code: 'internal_error' });

  await submitName('Kitchen tablet');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen tablet');
});

test('changes the type', async () => {
  const { device } = await openDevice();

  await selectOption('Type', 'console');

  expect(await screen.findByText('Type saved')).toBeOnTheScreen();
  expect(device.type).toBe('console');
});

test('says when an offline device can be removed', async () => {
  await openDevice({ online: false });

  expect(screen.getByText(/once it has been offline for 30 days/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove device' })).not.toBeOnTheScreen();
});

test('removes a device after a confirmation and goes back', async () => {
  const { api } = await openDevice({ online: false, isRemovable: true });

  await confirmRemoval();

  await waitFor(() => expect(screen.queryByTestId('device-detail')).not.toBeOnTheScreen());
  expect(api.state.devices).toEqual([]);
});

test('explains a refused removal', async () => {
  const { api } = await openDevice({ online: false, isRemovable: true });
  api.refuse(REMOVE_ROUTE, 409, { code: 'device_recently_online' });

  await confirmRemoval();

  expect(await screen.findByText(/only after 30 days offline/)).toBeOnTheScreen();
});
