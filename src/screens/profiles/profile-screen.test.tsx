import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSchedule } from '@dev/api/profiles';
import { createProfileHome, openProfile } from '@dev/testing/open-profile';
import { pressButton } from '@dev/testing/user-actions';

const CREATE_ROUTE = 'POST /locations/:locationId/profiles/:profileId/schedules';

async function openNewSchedule() {
  const app = await openProfile(createProfileHome());
  await pressButton('Add schedule');
  await screen.findByText('New schedule');
  return app;
}

async function pickTime(label: string, wallTime: string) {
  await pressButton(new RegExp(`^${label},`));
  fireEvent.changeText(screen.getByLabelText(`${label} time`), wallTime);
}

test('pauses with the switch', async () => {
  await openProfile(createProfileHome());

  fireEvent.press(screen.getByRole('switch', { name: 'Pause now' }));

  expect(await screen.findByRole('switch', { name: 'Pause now', checked: true })).toBeOnTheScreen();
});

test('gives each day of the week view a text alternative', async () => {
  await openProfile(createProfileHome({ week: [{ day: 3, startMinute: 0, endMinute: 1440 }] }));

  expect(screen.getByLabelText(/Wednesday: paused all day/)).toBeOnTheScreen();
});

test('starts the school nights preset on Sunday', async () => {
  const { api } = await openNewSchedule();

  await pressButton('School nights');
  await pressButton('Save schedule');

  await screen.findByText('Schedules · 1 of 10');
  expect(api.getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { name: 'School nights', days: [0, 1, 2, 3, 4], start: '21:00', end: '07:00' } },
  ]);
});

test('keeps a typed name when a preset is applied', async () => {
  await openNewSchedule();
  fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Piano');

  await pressButton('Homework');

  expect(await screen.findByText(/^Pauses for 2 hours/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Piano');
});

test('saves a blank name as no name', async () => {
  const { api } = await openNewSchedule();
  fireEvent.changeText(screen.getByLabelText('Name (optional)'), '  ');

  await pressButton('Save schedule');

  await screen.findByText('Schedules · 1 of 10');
  expect(api.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { name: null } }]);
});

test('refuses an equal start and end', async () => {
  const { api } = await openNewSchedule();
  await pickTime('From', '07:00');

  await pressButton('Save schedule');

  expect(
    await screen.findByText('The end time must differ from the start time.'),
  ).toBeOnTheScreen();
  expect(api.getRequests(CREATE_ROUTE)).toHaveLength(0);
});

test('refuses a schedule without days', async () => {
  const { api } = await openNewSchedule();
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }

  await pressButton('Save schedule');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_ROUTE)).toHaveLength(0);
});

test('retries a failed save with the same id', async () => {
  const { api } = await openNewSchedule();
  api.refuse(CREATE_ROUTE, 504, { code: 'gateway_timeout' });
  await pressButton('Save schedule');
  await screen.findByText(/didn’t answer in time/);
  api.restore(CREATE_ROUTE);

  await pressButton('Save schedule');

  await screen.findByText('Schedules · 1 of 10');
  const [first, second] = api.getRequests(CREATE_ROUTE);
  expect(second?.body).toEqual(first?.body);
});

test('asks before it discards a changed day', async () => {
  await openNewSchedule();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('turns a schedule off', async () => {
  await openProfile(createProfileHome({ schedules: [buildSchedule()] }));

  fireEvent.press(screen.getByRole('switch', { name: 'Bedtime' }));

  expect(await screen.findByRole('switch', { name: 'Bedtime', checked: false })).toBeOnTheScreen();
});

test('keeps an edited schedule turned off', async () => {
  const home = createProfileHome({ schedules: [buildSchedule({ enabled: false })] });
  await openProfile(home);
  await pressButton(/^Bedtime,/);
  await pickTime('From', '20:30');

  await pressButton('Save schedule');

  await screen.findByText(/still turned off/);
  expect(home.profile.schedules).toMatchObject([{ start: '20:30', enabled: false }]);
});

test('deletes a schedule after a confirmation', async () => {
  await openProfile(createProfileHome({ schedules: [buildSchedule()] }));
  await pressButton(/^Bedtime,/);
  await pressButton('Delete schedule');

  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByText('Edit schedule')).not.toBeOnTheScreen());
  expect(screen.getByText('Schedules · 0 of 10')).toBeOnTheScreen();
});

test('deletes the profile after a confirmation', async () => {
  const { api } = await openProfile(createProfileHome());
  await pressButton('Delete profile');

  await pressButton('Delete');

  expect(await screen.findByText('Profile deleted')).toBeOnTheScreen();
  expect(api.state.profiles).toEqual([]);
});

test('says so when another admin deletes the profile', async () => {
  const home = createProfileHome();
  const { api } = await openProfile(home);

  api.state.profiles = [];
  act(() => api.emitChange(home.locationId, ['profiles']));

  expect(await screen.findByText('This profile was deleted')).toBeOnTheScreen();
});
