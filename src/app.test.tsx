import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { saveSession } from '@/lib/storage/session-storage';
import { FakeApi } from '@dev/api/fake-api';
import { buildLocation } from '@dev/api/locations';
import { renderApp } from '@dev/testing/render-app';
import { waitUntilStored } from '@dev/testing/stored-text';
import { fillField, findButton, pressButtons } from '@dev/testing/user-actions';

const home = buildLocation({ name: 'Maple Street' });

async function renderLocations() {
  const api = new FakeApi();
  api.state.locations = [home];
  const app = await renderApp({ api });
  await screen.findByText('Maple Street');
  return app;
}

async function renderCachedLocations() {
  const app = await renderLocations();
  await waitUntilStored('Maple Street');
  return app;
}

function setAppState(state: 'active' | 'background') {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.filter(([type]) => type === 'change').forEach(([, listener]) => listener(state)));
}

async function signOut() {
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, sign out' }));
  await screen.findByLabelText('E-mail');
}

const SESSION_TOKEN_HASH = 'c101e911469c969171040b50d70543313cf968fdef5bacc780776f8fb399ab36';

describe('session', () => {
  test('sign-out revokes the token', async () => {
    const { api } = await renderLocations();

    await signOut();

    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([
      { authorization: 'Bearer session-token' },
    ]);
  });

  test('an offline sign-out leaves only the token’s hash on the phone', async () => {
    const { keystore, networkStatus } = await renderCachedLocations();
    act(() => networkStatus.setConnection('offline'));

    await signOut();

    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).toEqual([`revocation.${SESSION_TOKEN_HASH}`]),
    );
    expect(keystore.items.size).toBe(0);
  });

  test('an offline sign-out revokes the session after reconnecting', async () => {
    const { api, networkStatus } = await renderLocations();
    act(() => networkStatus.setConnection('offline'));
    await signOut();
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));

    act(() => networkStatus.setConnection('wifi'));

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(api.getRequests('POST /auth/revoke')).toMatchObject([
      { authorization: null, body: { tokenHash: SESSION_TOKEN_HASH } },
    ]);
  });

  test('a 401 returns to Sign-in', async () => {
    const { api, navigate } = await renderLocations();
    api.refuse('GET /account', 401, { code: 'unauthorized' });

    navigate('Settings');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('a socket closed for an ended session returns to Sign-in', async () => {
    const { api } = await renderLocations();

    act(() => api.closeSockets(4401));

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('sign-out is not reported as an expired session when the socket closes', async () => {
    const { api } = await renderLocations();
    await pressButtons('Settings', 'Sign out');
    const confirmButton = await findButton('Yes, sign out');

    act(() => {
      fireEvent.press(confirmButton);
      api.closeSockets(4401);
    });

    await screen.findByLabelText('E-mail');
    expect(screen.queryByText(/You were signed out/)).toBeNull();
  });

  test('sign-in deletes what an interrupted sign-out left', async () => {
    const { keystore } = await renderApp({ isSignedIn: false });
    await keystore.setItem('previous-account', 'garden-gate-42');

    await fillField('E-mail', 'partner@example.com');
    await pressButtons('Send code');
    await fillField('6-digit code', '123456');

    await screen.findByText('No network yet');
    expect([...keystore.items.keys()]).toEqual(['session']);
  });

  test('a reinstall deletes the session that the keystore kept', async () => {
    const { keystore, restart } = await renderLocations();
    await AsyncStorage.clear();

    await restart();

    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
    expect(keystore.items.size).toBe(0);
  });

  test('the next account sees nothing of the last', async () => {
    const { api } = await renderCachedLocations();
    await signOut();
    const release = api.delay('GET /locations');

    fireEvent.changeText(screen.getByLabelText('E-mail'), 'partner@example.com');
    fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

    await screen.findAllByRole('progressbar', { name: 'Loading' });
    expect(screen.queryByText('Maple Street')).toBeNull();
    await act(async () => release());
  });
});

describe('cache', () => {
  test('is shown before any network reply', async () => {
    const { api, restart } = await renderCachedLocations();
    const release = api.delay('GET /locations');

    await restart();

    expect(screen.getByText('Maple Street')).toBeOnTheScreen();
    await act(async () => release());
  });

  test('is shown with its age on a cold start offline', async () => {
    const { networkStatus, restart } = await renderCachedLocations();
    act(() => networkStatus.setConnection('offline'));

    await restart();

    expect(await screen.findByText(/You’re offline. Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Maple Street')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add location' })).toBeDisabled();
  });

  test('of another account is discarded', async () => {
    const { keystore, networkStatus, restart } = await renderCachedLocations();
    act(() => networkStatus.setConnection('offline'));
    await saveSession(keystore, { token: 'other-token', email: 'partner@example.com' });

    await restart();

    expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  });
});

describe('connection', () => {
  test('a change made in the background appears in the foreground', async () => {
    const { api } = await renderLocations();
    setAppState('background');
    expect(api.socketCount).toBe(0);
    api.state.locations = [{ ...home, name: 'Oak Avenue' }];

    setAppState('active');

    expect(await screen.findByText('Oak Avenue')).toBeOnTheScreen();
  });

  test('a failed write is not sent again on reconnect', async () => {
    const api = new FakeApi();
    api.state.locations = [buildLocation({ status: 'setup' })];
    api.fail('DELETE /locations/:locationId/setup');
    const { networkStatus } = await renderApp({ api });
    fireEvent.press(await screen.findByRole('button', { name: /^Discard setup/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
    await screen.findByText(/Couldn’t reach Trellis/);
    api.restore('DELETE /locations/:locationId/setup');

    act(() => networkStatus.setConnection('offline'));
    api.state.locations.push({ ...home, name: 'Oak Avenue' });
    act(() => networkStatus.setConnection('wifi'));

    await screen.findByText('Oak Avenue', { includeHiddenElements: true });
    expect(api.getRequests('DELETE /locations/:locationId/setup')).toHaveLength(1);
  });

  test('an offline location says since when', async () => {
    const api = new FakeApi();
    api.state.locations = [{ ...home, status: 'offline', offlineSince: '2027-01-05T07:40:00Z' }];

    await renderApp({ api, locationId: home.id });

    expect(await screen.findByText(/^Unreachable since .+ not make changes/)).toBeOnTheScreen();
  });

  test('a change made while the socket was down appears when it returns', async () => {
    const { api } = await renderLocations();

    act(() => api.closeSockets());
    api.state.locations = [{ ...home, name: 'Oak Avenue' }];

    expect(await screen.findByText('Oak Avenue')).toBeOnTheScreen();
  });

  test('a change made while offline appears on reconnect', async () => {
    const { api, networkStatus } = await renderLocations();
    act(() => networkStatus.setConnection('offline'));
    api.state.locations = [{ ...home, name: 'Oak Avenue' }];

    act(() => networkStatus.setConnection('cellular'));

    expect(await screen.findByText('Oak Avenue')).toBeOnTheScreen();
  });

  test('Wi-Fi without internet offers the checklist', async () => {
    const { networkStatus } = await renderLocations();

    act(() => networkStatus.setConnection('wifiWithoutInternet'));
    await screen.findByText('This Wi-Fi has no internet');
    fireEvent.press(screen.getByRole('button', { name: /What to check/ }));

    expect(await screen.findByText(/coax cable is finger-tight/)).toBeOnTheScreen();
  });

  test('changes are disabled on Wi-Fi without internet', async () => {
    const { networkStatus } = await renderLocations();

    act(() => networkStatus.setConnection('wifiWithoutInternet'));

    await screen.findByText('This Wi-Fi has no internet');
    expect(await findButton('Add location')).toBeDisabled();
  });

  test('changes are disabled while the server is unreachable', async () => {
    const { api } = await renderLocations();
    api.fail('GET /health');

    act(() => api.closeSockets());

    await screen.findByText('This Wi-Fi may have no internet');
    expect(await findButton('Add location')).toBeDisabled();
  });

  test('a lost uplink is noticed when the system does not report it', async () => {
    const { api } = await renderLocations();
    api.fail('GET /health');

    act(() => api.closeSockets());

    expect(await screen.findByText('This Wi-Fi may have no internet')).toBeOnTheScreen();
  });
});
