import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import type { AlertDetail } from '@/lib/api/generated/models';
import { buildAlert } from '@dev/api/alerts';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';

const LIST_ROUTE = 'GET /locations/:locationId/alerts';

function createHomeWithAlerts(...alerts: Partial<AlertDetail>[]) {
  const home = createHome();
  home.api.state.alerts = alerts.map((fields) => buildAlert(home.locationId, fields));
  return home;
}

async function openNotifications({ api, locationId }: ReturnType<typeof createHome>) {
  const app = await renderApp({ api, locationId });
  fireEvent.press(await screen.findByRole('button', { name: /^Notifications/ }));
  return { ...app, list: within(await screen.findByTestId('notifications')) };
}

test('the Dashboard shows the unread count and the top alert', async () => {
  const { api, locationId } = createHomeWithAlerts({}, { title: 'Other', isRead: true });
  await renderApp({ api, locationId });

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Garage has a weak link/ })).toBeOnTheScreen();
});

test('lists the open alerts by day, with their severity', async () => {
  const createdAt = subDays(new Date(), 1).toISOString();
  const { list } = await openNotifications(
    createHomeWithAlerts({ title: 'Old security', severity: 'critical' }, { createdAt }),
  );

  expect(await list.findByRole('button', { name: /^Old security, Critical/ })).toBeOnTheScreen();
  expect(list.getByText('Today')).toBeOnTheScreen();
  expect(list.getByText('Yesterday')).toBeOnTheScreen();
});

test('shows resolved alerts under their own tab', async () => {
  const { list } = await openNotifications(createHomeWithAlerts({ status: 'resolved' }));
  await list.findByText('No open alerts');

  fireEvent.press(list.getByRole('tab', { name: 'Resolved' }));

  expect(await list.findByText('Garage has a weak link')).toBeOnTheScreen();
});

test('Mark all read clears the unread marks', async () => {
  const { list } = await openNotifications(createHomeWithAlerts({}));
  await list.findByRole('button', { name: /unread$/ });

  fireEvent.press(screen.getByRole('button', { name: 'Mark all read' }));

  await waitFor(() => expect(list.queryByRole('button', { name: /unread$/ })).toBeNull());
});

test('shows an alert that opens while the list is on screen', async () => {
  const home = createHomeWithAlerts();
  const { api, list } = await openNotifications(home);
  await list.findByText('No open alerts');

  api.state.alerts.push(buildAlert(home.locationId));
  act(() => api.emitChange(home.locationId, ['alerts']));

  expect(await list.findByText('Garage has a weak link')).toBeOnTheScreen();
});

test('loads older alerts until none are left', async () => {
  const { list } = await openNotifications(createHomeWithAlerts(...Array(31).fill({})));

  fireEvent.press(await list.findByRole('button', { name: 'Show older alerts' }));

  await waitFor(() => expect(list.queryByText('Show older alerts')).toBeNull());
});

test('offers Retry after a failed load', async () => {
  const home = createHomeWithAlerts({});
  home.api.refuse(LIST_ROUTE, 500, { code: 'internal_error' });
  const { api, list } = await openNotifications(home);
  const retryButton = await list.findByRole('button', { name: 'Retry' });

  api.restore(LIST_ROUTE);
  fireEvent.press(retryButton);

  expect(await list.findByText('Garage has a weak link')).toBeOnTheScreen();
});

test('says which checks the gateway cannot do', async () => {
  const home = createHomeWithAlerts();
  home.api.state.alertCoverage.unsupportedRules = ['upnp_port'];
  const { list } = await openNotifications(home);

  fireEvent.press(await list.findByText('Your gateway can’t do 1 check'));

  expect(await screen.findByText('Your gateway can’t check this')).toBeOnTheScreen();
});
