import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PENDING_LINK_KEY } from '@/lib/storage/storage-keys';
import { buildLocation } from '@dev/api/locations';
import { createHome } from '@dev/testing/create-home';
import { openLink, setLaunchLink } from '@dev/testing/open-link';
import { renderApp } from '@dev/testing/render-app';
import { pressButtons } from '@dev/testing/user-actions';

const LINK = 'trellis://invite/7KQ2-M9XA-41TB';
const PREVIEW_ROUTE = 'GET /invites/:code';
const PREVIEW_TITLE = 'Help manage Lake cabin';

function createInvitedHome() {
  const home = createHome();
  home.api.state.invitingLocation = buildLocation({ name: 'Lake cabin', role: 'admin' });
  return home;
}

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'invitee@example.com');
  await pressButtons('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '004271');
}

test('opens the invite whose link started the app', async () => {
  setLaunchLink(LINK);

  await renderApp(createInvitedHome());

  expect(await screen.findByText(PREVIEW_TITLE)).toBeOnTheScreen();
});

test('opens the joined location after a link to the running app', async () => {
  await renderApp(createInvitedHome());

  openLink(LINK);
  await pressButtons('Accept invite');

  expect(await screen.findByRole('button', { name: /^Lake cabin, switch/ })).toBeOnTheScreen();
});

test('keeps the link through a restart and sign-in', async () => {
  const { api } = createInvitedHome();
  const { keystore, restart } = await renderApp({ api, isSignedIn: false });
  openLink(LINK);
  await waitFor(() => expect(keystore.items.has(PENDING_LINK_KEY)).toBe(true));

  await restart();
  await signIn();

  expect(await screen.findByText(PREVIEW_TITLE)).toBeOnTheScreen();
});

test('forgets the link once it has been shown', async () => {
  setLaunchLink(LINK);
  const { keystore } = await renderApp(createInvitedHome());

  await screen.findByText(PREVIEW_TITLE);

  expect(keystore.items.has(PENDING_LINK_KEY)).toBe(false);
});

test('keeps the link through a switch to the invited account and a restart', async () => {
  const { api, restart } = await renderApp(createInvitedHome());
  api.refuse(PREVIEW_ROUTE, 403, { code: 'invite_wrong_account' });
  openLink(LINK);

  await pressButtons('Sign out and switch');
  await screen.findByLabelText('E-mail');
  api.restore(PREVIEW_ROUTE);
  await restart();
  await signIn();

  expect(await screen.findByText(PREVIEW_TITLE)).toBeOnTheScreen();
});

test.each([
  ['invite_expired', 410, 'Invite expired'],
  ['invite_revoked', 410, 'Invite revoked'],
  ['invite_accepted', 409, 'Invite already accepted'],
] as const)('shows %s after the preview', async (code, status, title) => {
  const { api } = await renderApp(createInvitedHome());
  api.refuse('POST /invites/:code/accept', status, { code });

  openLink(LINK);
  await pressButtons('Accept invite');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('returns to the typed code when it is unknown', async () => {
  await renderApp();
  await pressButtons('I have an invite');
  fireEvent.changeText(await screen.findByLabelText('Invite code'), '7kq2 m9xa 41tb');

  await pressButtons('Continue');
  await pressButtons('Check the code');

  expect(await screen.findByDisplayValue('7kq2 m9xa 41tb')).toBeOnTheScreen();
});

test('loads a link that arrived offline after reconnecting, and does not accept it', async () => {
  const { api, networkStatus } = await renderApp(createInvitedHome());
  act(() => networkStatus.setConnection('offline'));
  openLink(LINK);
  await screen.findAllByText('Not available offline');

  act(() => networkStatus.setConnection('wifi'));

  expect(await screen.findByText(PREVIEW_TITLE)).toBeOnTheScreen();
  expect(api.getRequests('POST /invites/:code/accept')).toEqual([]);
});
