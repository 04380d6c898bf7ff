import { act, screen } from '@testing-library/react-native';

import { renderSetup } from '@dev/testing/render-setup';
import { fillField, pressButton } from '@dev/testing/user-actions';

const WIFI_ROUTE = 'POST /locations/:locationId/setup/wifi';

async function submitCredentials(ssid: string, password: string) {
  await fillField('Wi-Fi name', ssid);
  await fillField('Wi-Fi password', password);
  await pressButton('Save and finish');
}

async function renderPendingChange() {
  const app = await renderSetup(8, { isConnected: true });
  await submitCredentials('Treehouse', 'maple2048');
  await screen.findByText('Starting your Wi-Fi');
  return app;
}

describe('Wi-Fi step', () => {
  it('check 5: refuses a short password with the length message', async () => {
    const { api } = await renderSetup(8, { isConnected: true });

    await submitCredentials('Treehouse', 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(api.getRequests(WIFI_ROUTE)).toEqual([]);
  });

  it('warns of a space at the end of the name', async () => {
    await renderSetup(8, { isConnected: true });

    await fillField('Wi-Fi name', 'Treehouse ');

    expect(await screen.findByText(/ends with a space/)).toBeOnTheScreen();
  });

  it('sends the name untrimmed', async () => {
    const { api } = await renderSetup(8, { isConnected: true });

    await submitCredentials('Treehouse ', 'maple2048');

    await screen.findByText('Starting your Wi-Fi');
    expect(api.getRequests(WIFI_ROUTE).map(({ body }) => body)).toEqual([
      { ssid: 'Treehouse ', password: 'maple2048' },
    ]);
  });

  it('needs a connected gateway', async () => {
    await renderSetup(8);

    expect(screen.getByText('Your gateway isn’t connected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save and finish' })).toBeDisabled();
  });

  it('shows the details for rejoining while the change is pending', async () => {
    await renderPendingChange();

    expect(screen.getByText('Treehouse')).toBeOnTheScreen();
    expect(screen.getByText('maple2048')).toBeOnTheScreen();
  });

  it('stays at step 8 with the typed values when the change fails', async () => {
    const { api, location } = await renderPendingChange();

    Object.assign(api.state.setupWifiChange!, { status: 'failed', failure: 'gateway_refused' });
    act(() => api.emitChange(location.id, ['setup']));

    expect(await screen.findByText(/didn’t accept these details/)).toBeOnTheScreen();
    expect(screen.getByText('Step 8 of 8')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('maple2048')).toBeOnTheScreen();
  });

  it('opens the Dashboard when polling finds the change applied', async () => {
    const { api, location } = await renderPendingChange();

    Object.assign(api.state.setupWifiChange!, { status: 'applied' });
    location.status = 'online';

    expect(await screen.findByText(/Internet is/)).toBeOnTheScreen();
    expect(api.getRequests(WIFI_ROUTE)).toHaveLength(1);
  });
});
