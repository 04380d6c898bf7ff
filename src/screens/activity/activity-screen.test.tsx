import { act, fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import type { ActivityEntryResponse } from '@/lib/api/generated/models';
import { buildActivityEntry } from '@dev/api/history';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';

const ROUTE = 'GET /locations/:locationId/activity';

async function openActivity(entries: Partial<ActivityEntryResponse>[], home = createHome()) {
  home.api.state.activity = entries.map(buildActivityEntry);
  const app = await renderApp(home);
  app.navigate('Tabs', { screen: 'More' });
  fireEvent.press(await screen.findByText('Activity'));
  return { ...app, ...home };
}

test.each<[Partial<ActivityEntryResponse>, string]>([
  [{ action: 'paused', detail: 'one_hour' }, 'Paused Kids for 1 hour'],
  [{ action: 'device_type_changed', subject: 'Den', detail: 'tv' }, 'Set the type of Den to TV'],
  [{ action: 'device_assigned', subject: 'iPad' }, 'Removed iPad from its profile'],
  [{ action: 'schedule_disabled', detail: 'Bedtime' }, 'Turned off “Bedtime” for Kids'],
  [{ action: 'new_device_policy_changed', detail: 'assign' }, 'Set new devices to join Kids'],
  [{ action: 'admin_removed', subject: null }, 'Removed someone from the admins'],
  [{ action: 'added_in_a_later_version' as never }, 'Made a change'],
])('describes %j as "%s"', async (entry, expectedText) => {
  await openActivity([entry]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ isCurrentUser: true }, /^You · /],
  [{ actorName: 'Partner' }, /^Partner · /],
  [{ actorName: null }, /^A former admin · /],
])('names the actor %j', async (entry, expectedText) => {
  await openActivity([entry]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('has one heading for each day', async () => {
  await openActivity([{}, {}, { createdAt: subDays(Date.now(), 1).toISOString() }]);

  expect(await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

test('loads older entries on request', async () => {
  await openActivity([{}, {}, {}, {}, {}, { action: 'setup_started' }]);

  fireEvent.press(await screen.findByRole('button', { name: 'Show older activity' }));

  expect(await screen.findByText('Started setup')).toBeOnTheScreen();
});

test('adds another admin’s change while the screen is open', async () => {
  const { api, locationId } = await openActivity([]);
  await screen.findByText('No recent changes');

  api.state.activity = [buildActivityEntry()];
  act(() => api.emitChange(locationId, ['profiles']));

  expect(await screen.findByText('Resumed Kids')).toBeOnTheScreen();
});

test('loads on Retry after a failure', async () => {
  const home = createHome();
  home.api.refuse(ROUTE, 500, { code: 'internal_error' });
  await openActivity([{}], home);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  home.api.restore(ROUTE);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Resumed Kids')).toBeOnTheScreen();
});
