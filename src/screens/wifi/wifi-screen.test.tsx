import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import QRCode from 'react-native-qrcode-svg';

import { buildGuestNetwork } from '@dev/api/wifi';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { openWifiTab, renderWifi } from '@dev/testing/render-wifi';
import { waitUntilStored } from '@dev/testing/stored-text';
import { fillField, pressButton } from '@dev/testing/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function findQrPayload() {
  await screen.findByLabelText(/^QR code to join/);
  return screen.UNSAFE_getByType(QRCode).props.value;
}

function waitForKeystoreText(keystore, text) {
  return waitFor(() => expect([...keystore.items.values()].join()).toContain(text));
}

describe('My Wi-Fi', () => {
  it('masks the password until it is revealed', async () => {
    await renderWifi();
    expect(screen.queryByText('garden-gate-42')).toBeNull();
    await pressButton('Show password');
    expect(screen.getByText('garden-gate-42')).toBeOnTheScreen();
  });

  it('masks the password again after a visit to another tab', async () => {
    await renderWifi();
    await pressButton('Show password');
    fireEvent.press(screen.getByLabelText('More'));
    await openWifiTab();
    expect(screen.queryByText('garden-gate-42')).toBeNull();
  });

  it('copies the password', async () => {
    await renderWifi();
    await pressButton('Copy password');
    await screen.findByText('Password copied');
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('garden-gate-42');
  });

  it('disables changes while the phone is offline', async () => {
    const { networkStatus } = await renderWifi();
    act(() => networkStatus.setConnection('offline'));
    await screen.findByText(/Last updated/);
    expect(screen.getByRole('button', { name: /Change password/ })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Guest network' })).toBeDisabled();
  });

  it('explains a gateway that has no guest network', async () => {
    await renderWifi({ guest: null });
    expect(screen.getByText('Not available on your gateway')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('check 8: escapes the name in the QR payload', async () => {
    await renderWifi({ ssid: 'Home;Net' });
    await pressButton('Share');
    expect(await findQrPayload()).toContain(String.raw`S:Home\;Net`);
  });

  it('sends the details from the Dashboard in two taps', async () => {
    const { shareSheet } = await renderApp(createHome());
    await pressButton('Share Wi-Fi');
    await pressButton('Share name and password');
    expect(shareSheet.sharedTexts).toEqual(['Wi-Fi name: Maple Wi-Fi\nPassword: garden-gate-42']);
  });

  it('shows the guest network’s own code', async () => {
    await renderWifi({ guest: buildGuestNetwork({ isEnabled: true }) });
    await pressButton('Share');
    fireEvent.press(await screen.findByRole('tab', { name: 'Guest network' }));
    expect(await findQrPayload()).toBe('WIFI:T:WPA;S:Maple Guest;P:kwnt-hzpa-dmqe-4827;;');
  });

  it('offers no code for a guest network whose end time has passed', async () => {
    await renderWifi({
      guest: buildGuestNetwork({ isEnabled: true, endsAt: '2020-01-01T00:00:00Z' }),
    });
    await pressButton('Share');
    fireEvent.press(await screen.findByRole('tab', { name: 'Guest network' }));
    expect(screen.getByText('The guest network is off')).toBeOnTheScreen();
  });

  it('drops a passed end time when it turns the guest network on', async () => {
    const { api } = await renderWifi({
      guest: buildGuestNetwork({ isEnabled: true, endsAt: '2020-01-01T00:00:00Z' }),
    });
    await pressButton('Share');
    fireEvent.press(await screen.findByRole('tab', { name: 'Guest network' }));
    await pressButton('Turn on guest network');
    await waitFor(() => expect(api.state.wifiChange).toBeTruthy());
    const [request] = api.getRequests('POST /locations/:locationId/wifi/guest-changes');
    expect(request.body).toEqual({ isEnabled: true, endsAt: null });
  });

  it('works after an offline restart, without My Wi-Fi ever being opened', async () => {
    const { keystore, networkStatus, restart } = await renderApp(createHome());
    await waitForKeystoreText(keystore, 'garden-gate-42');
    act(() => networkStatus.setConnection('offline'));
    await restart();
    fireEvent.press(await screen.findByLabelText('My Wi-Fi'));
    await pressButton('Share');
    expect(await findQrPayload()).toContain('P:garden-gate-42;');
    expect(screen.getByText(/^Saved on this phone. Last updated/)).toBeOnTheScreen();
  });
});

describe('stored passwords', () => {
  it('follow another admin’s change', async () => {
    const { api, keystore, locationId } = await renderWifi();
    api.state.wifi.password = 'changed-by-admin-1';
    act(() => api.emitChange(locationId, ['wifi']));
    await waitForKeystoreText(keystore, 'changed-by-admin-1');
  });

  it('are deleted when the location is lost', async () => {
    const { api, keystore, locationId } = await renderWifi();
    await waitForKeystoreText(keystore, 'garden-gate-42');
    api.state.locations = [];
    act(() => api.emitChange(locationId, ['location']));
    await waitFor(() => expect([...keystore.items.values()].join()).not.toContain('garden-gate'));
  });

  it('never reach AsyncStorage', async () => {
    const { api, locationId } = await renderWifi();
    await pressButton(/Change password/);
    await fillField('Wi-Fi password', 'new-secret-77');
    await pressButton('Save');
    await pressButton('Change and disconnect');
    await screen.findByText('Changing your Wi-Fi');
    // Writes are throttled, so wait for one that is certainly later than the change.
    api.state.locations[0].name = 'Renamed location';
    act(() => api.emitChange(locationId, ['location']));
    await waitUntilStored('Renamed location');

    const writes = JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls);
    expect(writes).toContain('Renamed location');
    expect(writes).not.toMatch(/garden-gate-42|new-secret-77|kwnt-hzpa/);
  });
});
