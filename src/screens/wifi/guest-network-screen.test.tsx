import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildGuestNetwork } from '@dev/api/wifi';
import { APPLIED, finishWifiChange, REFUSED, renderWifi } from '@dev/testing/render-wifi';
import { fillField, pressButton } from '@dev/testing/user-actions';

async function renderGuestNetwork(overrides = {}) {
  const app = await renderWifi({ guest: buildGuestNetwork({ isEnabled: true, ...overrides }) });
  app.navigate('GuestNetwork');
  await screen.findByText('Name');
  return app;
}

async function findSentChange(api) {
  const route = 'POST /locations/:locationId/wifi/guest-changes';
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0].body;
}

describe('Guest network', () => {
  it('shows its code only after the gateway has turned it on', async () => {
    const { api } = await renderGuestNetwork({ isEnabled: false });
    fireEvent.press(screen.getByRole('switch', { name: 'Guest network' }));
    await screen.findByText('Updating your gateway…');
    expect(screen.queryByLabelText(/^QR code/)).toBeNull();
    await finishWifiChange(api, APPLIED, { guest: buildGuestNetwork({ isEnabled: true }) });
    expect(await screen.findByLabelText('QR code to join Maple Guest')).toBeOnTheScreen();
  });

  it('stays off when the gateway refuses', async () => {
    const { api } = await renderGuestNetwork({ isEnabled: false });
    fireEvent.press(screen.getByRole('switch', { name: 'Guest network' }));
    await finishWifiChange(api, REFUSED);
    await screen.findByText('Your gateway didn’t accept the change.');
    expect(screen.getByRole('switch', { name: 'Guest network' })).not.toBeChecked();
  });

  it.each([true, false])('says that it is isolated only if isIsolated (%s)', async (isIsolated) => {
    await renderGuestNetwork({ isIsolated });
    expect(screen.queryByText(/isolated/i) !== null).toBe(isIsolated);
  });

  it('sends a new name untrimmed, after a warning', async () => {
    const { api } = await renderGuestNetwork();
    await pressButton(/^Name/);
    await fillField('Guest network name', 'Friends ');
    await screen.findByText(/ends with a space/);
    await pressButton('Save');
    expect(await findSentChange(api)).toEqual({ ssid: 'Friends ' });
  });

  it('refuses the main network’s name', async () => {
    await renderGuestNetwork();
    await pressButton(/^Name/);
    await fillField('Guest network name', 'Maple Wi-Fi');
    await pressButton('Save');
    expect(await screen.findByText('Your main network has this name.')).toBeOnTheScreen();
  });

  it('requests a new password after a confirmation', async () => {
    const { api } = await renderGuestNetwork();
    await pressButton(/^New password/);
    await pressButton('Create new password');
    expect(await findSentChange(api)).toEqual({ regeneratePassword: true });
  });

  it('sends the end time on the location’s clock', async () => {
    const { api } = await renderGuestNetwork({ endsAt: '2099-01-05T15:00:00Z' });
    await pressButton(/^End time/);
    await pressButton(/^Ends at,/);
    await fillField('Ends at time', '18:30');
    await pressButton('Save');
    const { endsAt } = await findSentChange(api);
    expect(new Date(endsAt)).toEqual(new Date('2099-01-05T18:30:00-06:00'));
  });

  it('removes the end time', async () => {
    const { api } = await renderGuestNetwork({ endsAt: '2099-01-05T09:00:00Z' });
    await pressButton(/^End time/);
    await pressButton('Remove end time');
    expect(await findSentChange(api)).toEqual({ endsAt: null });
  });
});
