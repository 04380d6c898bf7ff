import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LocationResponse } from '@/lib/api/generated/models';
import { buildProfile } from '@dev/api/profiles';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';

const POLICY_ROUTE = 'PUT /locations/:locationId/new-device-policy';

async function openSettings(overrides?: Partial<LocationResponse>) {
  const { api, locationId } = createHome(overrides);
  api.state.profiles = [buildProfile({ locationId, name: 'Kids' })];
  const app = await renderApp({ api, locationId });
  fireEvent.press(screen.getByLabelText('More'));
  await pressButton(/^Location settings/);
  await screen.findByRole('radio', { name: /^Add it to/ });
  return app;
}

test('renames the location', async () => {
  await openSettings();

  await pressButton('Name, Maple Street');
  fireEvent.changeText(await screen.findByDisplayValue('Maple Street'), 'Cottage');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Name, Cottage' })).toBeOnTheScreen();
});

test('changes the time zone to a search result', async () => {
  await openSettings();

  await pressButton(/^Time zone/);
  await fillField('Search city or country', 'india');
  await pressButton(/^Kolkata/);

  expect(await screen.findByRole('button', { name: /^Time zone, Kolkata/ })).toBeOnTheScreen();
});

test('shows why a time zone was not saved', async () => {
  const { api } = await openSettings();
  api.refuse('PUT /locations/:locationId/time-zone', 502, { code: 'gateway_refused' });

  await pressButton(/^Time zone/);
  await pressButton(/^Kolkata/);

  expect(await screen.findByText(/Your gateway didn’t accept that/)).toBeOnTheScreen();
});

test('saves the layout', async () => {
  await openSettings();

  await pressButton(/^Home layout/);
  await fillField('Total size', '3,100');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /3,100 sq ft$/ })).toBeOnTheScreen();
});

test('asks before discarding an edited layout', async () => {
  await openSettings();

  await pressButton(/^Home layout/);
  await fillField('Total size', '3,100');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('assigns new devices to the chosen profile', async () => {
  await openSettings();

  fireEvent.press(await screen.findByRole('radio', { name: /^Add it to/, disabled: false }));
  fireEvent.press(await screen.findByRole('radio', { name: /Kids$/ }));

  expect(
    await screen.findByRole('radio', { name: /^Add it to Kids/, checked: true }),
  ).toBeOnTheScreen();
});

test('keeps the policy after a failed save', async () => {
  const { api } = await openSettings();
  api.refuse(POLICY_ROUTE, 409, { code: 'gateway_offline' });

  fireEvent.press(screen.getByRole('radio', { name: /^Pause it until approved/ }));

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Allow it/ })).toBeChecked();
});

test('deletes an offline location after a confirmation', async () => {
  await openSettings({ status: 'offline' });

  await pressButton(/^Delete location/);
  await pressButton('Delete for everyone');

  expect(await screen.findByText('No network yet')).toBeOnTheScreen();
});

test('lets only the owner delete the location', async () => {
  await openSettings({ role: 'admin' });

  expect(screen.queryByRole('button', { name: /^Delete location/ })).toBeNull();
});

test('lets an admin leave the location', async () => {
  const { api } = await openSettings({ role: 'admin' });

  await pressButton('Leave this location');
  await pressButton('Leave');

  expect(await screen.findByText('You left Maple Street')).toBeOnTheScreen();
  expect(api.getRequests('DELETE /locations/:locationId/admins/:userId')[0]?.path).toContain(
    api.state.account.id,
  );
});

test('disables every control while the phone is offline', async () => {
  const { networkStatus } = await openSettings();

  act(() => networkStatus.setConnection('offline'));

  await screen.findByRole('radio', { name: /^Allow it/, disabled: true });
  for (const name of [/^Name/, /^Home layout/, /^Time zone/, /^Delete location/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
