import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadIsDiagnosticsEnabled } from '@/lib/diagnostics/preference';
import { navigationRef } from '@/navigation/navigation-ref';
import { buildAdmin } from '@dev/api/admins';
import { FakeApi } from '@dev/api/fake-api';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { findButton, pressButtons } from '@dev/testing/user-actions';

const UPLOAD_ROUTE = 'POST /diagnostics';

async function openSettings(api = new FakeApi()) {
  const app = await renderApp({ api });
  app.navigate('Settings');
  await findButton(/^Name,/);
  return app;
}

async function saveName(name: string) {
  await pressButtons(/^Name,/);
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButtons('Save');
}

async function optOut() {
  fireEvent.press(await screen.findByRole('switch', { name: 'Share diagnostics' }));
  await screen.findByRole('switch', { name: 'Share diagnostics', checked: false });
}

describe('contact info', () => {
  test('shows a saved name', async () => {
    await openSettings();

    await saveName(' Homeowner ');

    expect(await findButton('Name, Homeowner')).toBeOnTheScreen();
  });

  test('removes an emptied name', async () => {
    const api = new FakeApi();
    api.state.account.displayName = 'Homeowner';
    await openSettings(api);

    await saveName('');

    expect(await findButton('Name, Not set')).toBeOnTheScreen();
  });

  test('is read-only offline', async () => {
    const { networkStatus } = await openSettings();

    act(() => networkStatus.setConnection('offline'));

    expect(await findButton(/^Name,/)).toBeDisabled();
  });
});

describe('diagnostics', () => {
  test('reports a repeated fault once, without the token', async () => {
    const { api } = await openSettings();
    api.refuse('PATCH /account', 500, { code: 'internal_error' });

    await saveName('Homeowner');
    await screen.findByText(/went wrong on our side/);
    await pressButtons('Save');
    await waitFor(() => expect(api.getRequests('PATCH /account')).toHaveLength(2));
    await screen.findByText(/went wrong on our side/);

    expect(api.getRequests(UPLOAD_ROUTE)).toMatchObject([{ authorization: null }]);
  });

  test('reports nothing after the opt-out', async () => {
    const { api } = await openSettings();
    api.refuse('PATCH /account', 500, { code: 'internal_error' });
    await optOut();

    await saveName('Homeowner');
    await screen.findByText(/went wrong on our side/);

    expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  test('keeps the opt-out after sign-out', async () => {
    const { keystore } = await openSettings();
    await optOut();

    await pressButtons('Sign out', 'Yes, sign out');
    await waitFor(() => expect(keystore.items.size).toBe(0));

    expect(await loadIsDiagnosticsEnabled()).toBe(false);
  });
});

describe('account deletion', () => {
  async function openDeletion(outcome: 'deleted' | 'blocking') {
    const home = createHome();
    const { state } = home.api;
    state.admins = [buildAdmin({ role: 'owner', isCurrentUser: true }), buildAdmin()];
    state.affectedLocations = [
      { id: home.locationId, name: 'Maple Street', outcome, otherAdminCount: 1 },
    ];
    const app = await renderApp(home);
    app.navigate('DeleteAccount');
    await screen.findByText('Deleted for good');
    return app;
  }

  test('says how many locations go with the account', async () => {
    await openDeletion('deleted');

    await pressButtons('Delete my account');

    expect(await screen.findByText(/account and 1 location will be deleted/)).toBeOnTheScreen();
  });

  test('returns to Sign-in and empties the keystore', async () => {
    const { keystore } = await openDeletion('deleted');

    await pressButtons('Delete my account', 'Delete for good');

    expect(await findButton('Send code')).toBeOnTheScreen();
    expect(keystore.items.size).toBe(0);
  });

  test('is blocked by a shared location', async () => {
    await openDeletion('blocking');

    expect(await findButton('Delete my account')).toBeDisabled();
  });

  test('keeps the location open when its deletion is cancelled', async () => {
    await openDeletion('blocking');

    await pressButtons('Delete Maple Street', 'Keep location');

    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toContain('Tabs');
  });

  test.each([
    ['Transfer Maple Street', 'Transfer ownership'],
    ['Delete Maple Street', 'Delete for everyone'],
  ])('is unblocked on the same screen by %s', async (...buttonNames) => {
    const { api } = await openDeletion('blocking');
    api.state.affectedLocations = [];

    await pressButtons(...buttonNames);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled(),
    );
  });
});
