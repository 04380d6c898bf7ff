import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPauseState } from '@dev/api/devices';
import { createProfileHome, openProfile } from '@dev/testing/open-profile';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

async function openNewProfile(home = createProfileHome()) {
  const app = await renderApp(home);
  app.navigate('ProfileEditor', {});
  await screen.findByLabelText('Name');
  return app;
}

async function openEditor(home: ReturnType<typeof createProfileHome>) {
  await openProfile(home);
  await pressButton('Edit profile');
  await screen.findByLabelText('Name');
}

function toggleDevice(name: RegExp) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

test('creates a profile with its devices and opens it', async () => {
  const home = createProfileHome();
  const laptop = home.addDevice({ name: 'Laptop' });
  await openNewProfile(home);
  fireEvent.changeText(screen.getByLabelText('Name'), ' Teens ');
  toggleDevice(/^Laptop/);

  await pressButton('Create profile');

  await screen.findByText('This week');
  expect(home.api.state.profiles[1]).toMatchObject({ name: 'Teens', deviceIds: [laptop.id] });
});

test('requires a name', async () => {
  await openNewProfile();

  await pressButton('Create profile');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('says when a device moves from another profile', async () => {
  await openNewProfile();

  toggleDevice(/^Child’s iPad/);

  expect(screen.getByText('Tablet · Moves from Kids')).toBeOnTheScreen();
});

test('keeps a selected device that the search hides', async () => {
  const home = createProfileHome();
  home.addDevice({ name: 'Laptop' });
  await openNewProfile(home);
  toggleDevice(/^Laptop/);

  fireEvent.changeText(screen.getByLabelText('Search devices'), 'ipad');

  expect(screen.queryByRole('checkbox', { name: /^Laptop/ })).toBeNull();
  expect(screen.getByText('Devices · 1 selected')).toBeOnTheScreen();
});

test('keeps a device that another admin adds during a rename', async () => {
  const home = createProfileHome();
  await openEditor(home);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Family');
  const laptop = home.addDevice({ name: 'Laptop' });
  home.profile.deviceIds = [home.deviceId, laptop.id];
  act(() => home.api.emitChange(home.locationId, ['profiles']));
  await screen.findByText('Devices · 2 selected');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(home.profile.deviceIds).toEqual([home.deviceId, laptop.id]);
});

test('keeps the name that another admin sets during a change of devices', async () => {
  const home = createProfileHome();
  home.addDevice({ name: 'Laptop' });
  await openEditor(home);
  toggleDevice(/^Laptop/);
  home.profile.name = 'Teens';
  act(() => home.api.emitChange(home.locationId, ['profiles']));
  await screen.findByDisplayValue('Teens');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(home.profile.name).toBe('Teens');
});

test('keeps a typed name when another admin renames the profile', async () => {
  const home = createProfileHome();
  await openEditor(home);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Family');

  Object.assign(home.profile, { name: 'Teens', deviceIds: [] });
  act(() => home.api.emitChange(home.locationId, ['profiles']));

  await screen.findByText('Devices · 0 selected');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Family');
});

test('asks before it adds this phone to a paused profile', async () => {
  const home = createProfileHome({
    pauseState: buildPauseState({ isPaused: true, reason: 'profile' }),
  });
  home.api.state.thisPhoneId = home.addDevice({ name: 'Pixel' }).id;
  await openEditor(home);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Pixel, This phone' }));

  await pressButton('Save');

  expect(await screen.findByText('Pause this phone?')).toBeOnTheScreen();
});

test('asks before it discards a typed name', async () => {
  await openNewProfile();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Teens');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
