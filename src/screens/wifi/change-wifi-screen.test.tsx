import { act, screen } from '@testing-library/react-native';

import { APPLIED, finishWifiChange, REFUSED, renderWifi } from '@dev/testing/render-wifi';
import { fillField, pressButton } from '@dev/testing/user-actions';

const CHANGE_ROUTE = 'POST /locations/:locationId/wifi/changes';

async function submitField(label = 'Wi-Fi password', text = 'new-secret-77') {
  await pressButton(/Change password/);
  await fillField(label, text);
  await pressButton('Save');
}

async function sendChange() {
  await submitField();
  await pressButton('Change and disconnect');
}

describe('the form', () => {
  it('sends nothing before the confirmation', async () => {
    const { api } = await renderWifi();
    await submitField();
    await screen.findByText('Every device will disconnect');
    expect(api.getRequests(CHANGE_ROUTE)).toEqual([]);
  });

  it('cannot save unchanged details, which would disconnect everyone for nothing', async () => {
    await renderWifi();
    await pressButton(/Change password/);
    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('leaves no refused password in the keystore', async () => {
    const { api, keystore } = await renderWifi();
    api.refuse(CHANGE_ROUTE, 409, { code: 'gateway_offline' });
    await sendChange();
    await screen.findByText(/gateway is offline/);
    expect([...keystore.items.values()].join()).not.toContain('new-secret-77');
  });

  it('warns that a rename can make phones return as new devices', async () => {
    await renderWifi();
    await submitField('Wi-Fi name', 'Oak');
    expect(await screen.findByText(/may return as new devices/)).toBeOnTheScreen();
  });

  it('warns that a rename can leave this phone waiting for approval', async () => {
    const { api, locationId } = await renderWifi();
    api.state.newDeviceSettings = { policy: 'approve', profileId: null };
    act(() => api.emitChange(locationId, ['new-device-policy']));
    await submitField('Wi-Fi name', 'Oak');
    expect(await screen.findByText(/need mobile data to approve it/)).toBeOnTheScreen();
  });

  it.each([
    ['Wi-Fi name', `${'🏠'.repeat(8)}a`, /too long/],
    ['Wi-Fi name', 'Maple Guest', /guest network has this name/],
    ['Wi-Fi password', 'crème2048', /“è”/],
    ['Wi-Fi password', 'maple12 ', /space at the end/],
  ])('refuses the %s %j', async (label, text, message) => {
    await renderWifi();
    await submitField(label, text);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('keeps the input when the server refuses the change', async () => {
    const { api } = await renderWifi();
    api.refuse(CHANGE_ROUTE, 409, { code: 'gateway_offline' });
    await sendChange();
    await screen.findByText(/gateway is offline/);
    await pressButton('Keep current password');
    expect(await screen.findByDisplayValue('new-secret-77')).toBeOnTheScreen();
  });
});

describe('a sent change', () => {
  it('shows the new and the old details after an offline restart', async () => {
    const { networkStatus, restart } = await renderWifi();
    await sendChange();
    await screen.findByText('Changing your Wi-Fi');
    act(() => networkStatus.setConnection('offline'));
    await restart();
    await screen.findByText('Rejoin your Wi-Fi');
    expect(screen.getByText('new-secret-77')).toBeOnTheScreen();
    expect(screen.getByText('garden-gate-42')).toBeOnTheScreen();
  });

  it('is read, and not resent, when its response was lost', async () => {
    const { api } = await renderWifi();
    api.override(CHANGE_ROUTE, ({ state, body }) => {
      state.wifiChange = { ...body, ...APPLIED };
      throw new TypeError('Network request failed');
    });
    await sendChange();
    await screen.findByText('Your Wi-Fi was changed');
    expect(api.getRequests(CHANGE_ROUTE)).toHaveLength(1);
  });

  it('is reported as not received when the server never stores it', async () => {
    const { api } = await renderWifi();
    api.fail(CHANGE_ROUTE);
    await sendChange();
    await screen.findByText('How to rejoin');
    jest.setSystemTime(Date.now() + 30_000);
    expect(await screen.findByText(/didn’t reach Trellis/)).toBeOnTheScreen();
  });

  it('returns to the typed input after a failure', async () => {
    const { api } = await renderWifi();
    await sendChange();
    await finishWifiChange(api, REFUSED);
    await pressButton('Try again');
    expect(await screen.findByDisplayValue('new-secret-77')).toBeOnTheScreen();
  });

  it('leads back to the form after it was applied', async () => {
    const { api } = await renderWifi();
    await sendChange();
    await finishWifiChange(api, APPLIED, { password: 'new-secret-77' });
    await pressButton('Make another change');
    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('leaves only the new password in the keystore once its outcome is dismissed', async () => {
    const { api, keystore } = await renderWifi();
    await sendChange();
    await finishWifiChange(api, APPLIED, { password: 'new-secret-77' });
    await pressButton('Done');
    await screen.findByText('Change password');
    const storedText = [...keystore.items.values()].join();
    expect(storedText).toContain('new-secret-77');
    expect(storedText).not.toContain('garden-gate-42');
  });
});

describe('a pending change that the user has left', () => {
  async function leavePendingChange() {
    await renderWifi();
    await sendChange();
    await screen.findByText('Changing your Wi-Fi');
    await pressButton('Back');
  }

  it('reopens from My Wi-Fi', async () => {
    await leavePendingChange();
    await pressButton('Show details');
    expect(await screen.findByText('new-secret-77')).toBeOnTheScreen();
  });

  it('puts a warning beside the old QR code', async () => {
    await leavePendingChange();
    await pressButton('Share');
    expect(await screen.findByText(/may no longer work/)).toBeOnTheScreen();
  });
});
