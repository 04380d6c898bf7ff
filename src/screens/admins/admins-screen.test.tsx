import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LocationResponse } from '@/lib/api/generated/models';
import { buildAdmin, buildInvite } from '@dev/api/admins';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { findButton, pressButtons } from '@dev/testing/user-actions';

const INVITE_ROUTE = 'POST /locations/:locationId/invites';

async function openAdmins(overrides: Partial<LocationResponse> = {}, inviteCount = 1) {
  const home = createHome(overrides);
  const isOwner = overrides.role !== 'admin';
  home.api.state.admins = [
    buildAdmin({
      displayName: 'Homeowner',
      isCurrentUser: true,
      role: isOwner ? 'owner' : 'admin',
    }),
    buildAdmin({ phoneNumber: '(212) 555-0142', role: isOwner ? 'admin' : 'owner' }),
  ];
  home.api.state.invites = Array.from({ length: inviteCount }, (_, index) =>
    buildInvite({ email: `guest${index}@example.com` }),
  );
  const app = await renderApp(home);
  app.navigate('Admins');
  await screen.findByText('Pending invites');
  return app;
}

async function sendInvite(email: string) {
  await pressButtons('Invite an admin');
  fireEvent.changeText(await screen.findByLabelText('Their e-mail'), email);
  await pressButtons('Send invite');
}

test('counts pending invites toward the five', async () => {
  await openAdmins();

  expect(screen.getByText('Admins · 3 of 5')).toBeOnTheScreen();
});

test('lists a sent invite', async () => {
  await openAdmins();

  await sendInvite('Invitee@Example.com');

  expect(await findButton('Revoke invite to invitee@example.com')).toBeOnTheScreen();
});

test.each([
  ['already_admin', 409, /already an admin/],
  ['already_invited', 409, /already has a pending invite/],
  ['admin_limit_reached', 409, /up to 5 admins/],
  ['mail_failed', 502, /couldn’t send the e-mail/],
] as const)('explains %s and keeps the address', async (code, status, message) => {
  const { api } = await openAdmins();
  api.refuse(INVITE_ROUTE, status, { code });

  await sendInvite('invitee@example.com');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('invitee@example.com')).toBeOnTheScreen();
});

test('says why a full location takes no invite', async () => {
  await openAdmins({}, 3);

  expect(await findButton('Invite an admin')).toBeDisabled();
  expect(screen.getByText(/up to 5 admins/)).toBeOnTheScreen();
});

test('unlists a revoked invite', async () => {
  await openAdmins();

  await pressButtons(/^Revoke invite to/, 'Yes, revoke');

  expect(await screen.findByText('Admins · 2 of 5')).toBeOnTheScreen();
});

test('offers to change the Wi-Fi password after a removal', async () => {
  await openAdmins();

  await pressButtons('Partner, Admin', 'Remove admin', 'Remove');

  expect(await findButton('Change Wi-Fi password')).toBeEnabled();
});

test('makes another admin the owner', async () => {
  await openAdmins();

  await pressButtons('Partner, Admin', 'Make owner', 'Transfer ownership');

  expect(await findButton('Partner, Owner')).toBeOnTheScreen();
});

test('returns to Locations after leaving', async () => {
  await openAdmins({ role: 'admin' });

  await pressButtons('Homeowner (you), Admin', 'Leave this location', 'Leave');

  expect(await screen.findByText('No network yet')).toBeOnTheScreen();
});

test.each([
  ['owner', 'Homeowner (you), Owner', /you can’t leave/],
  ['admin', 'Partner, Owner', /owner can’t be removed/],
] as const)('tells an %s why the owner stays', async (role, rowName, message) => {
  await openAdmins({ role });

  await pressButtons(rowName);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('offers no transfer to an admin who is not the owner', async () => {
  await openAdmins({ role: 'admin' });

  await pressButtons('Homeowner (you), Admin');

  await findButton('Leave this location');
  expect(screen.queryByText('Make owner')).toBeNull();
});

test('an offline location allows only the ways out', async () => {
  await openAdmins({ status: 'offline', offlineSince: '2027-01-05T07:40:00Z' });

  expect(await findButton('Invite an admin')).toBeDisabled();
  expect(await findButton(/^Revoke invite to/)).toBeEnabled();
  await pressButtons('Partner, Admin');
  expect(await findButton('Remove admin')).toBeEnabled();
  expect(await findButton('Make owner')).toBeEnabled();
});

test('an offline phone shows contact info and allows no change', async () => {
  const { networkStatus } = await openAdmins();

  act(() => networkStatus.setConnection('offline'));

  await waitFor(async () => expect(await findButton('Invite an admin')).toBeDisabled());
  expect(await findButton(/^Revoke invite to/)).toBeDisabled();
  await pressButtons('Partner, Admin');
  expect(await findButton('Remove admin')).toBeDisabled();
  expect(screen.getByText('(212) 555-0142')).toBeOnTheScreen();
});
