import { act, screen, waitFor } from '@testing-library/react-native';

import { APPLIED, finishWifiChange, REFUSED, renderWifi } from '@dev/testing/render-wifi';
import { fillField, pressButton } from '@dev/testing/user-actions';

const CHANGE_ROUTE = 'POST /locations/:locationId/wifi/changes';
const WIFI_ROUTE = 'GET /locations/:locationId/wifi';
const OTHER_PASSWORD = 'changed-by-admin-1';

async function startEditing(label, text) {
  const app = await renderWifi();
  await pressButton(/Change password/);
  await fillField(label, text);
  return app;
}

async function confirmChange() {
  await pressButton('Save');
  await pressButton('Change and disconnect');
  await screen.findByText('Changing your Wi-Fi');
}

async function changePasswordElsewhere({ api, keystore, locationId }) {
  api.state.wifi.password = OTHER_PASSWORD;
  act(() => api.emitChange(locationId, ['wifi']));
  await waitFor(() => expect([...keystore.items.values()].join()).toContain(OTHER_PASSWORD));
}

describe('after another admin has changed the password', () => {
  it('an open rename does not bring the old one back', async () => {
    const app = await startEditing('Wi-Fi name', 'Oak');
    await changePasswordElsewhere(app);
    await confirmChange();
    expect(app.api.getRequests(CHANGE_ROUTE)[0].body).toMatchObject({
      ssid: 'Oak',
      password: OTHER_PASSWORD,
    });
  });

  it('a retried rename does not bring the old one back', async () => {
    const app = await startEditing('Wi-Fi name', 'Oak');
    await confirmChange();
    await finishWifiChange(app.api, REFUSED, { password: OTHER_PASSWORD });
    await pressButton('Try again');
    await screen.findByDisplayValue('Oak');
    expect(screen.getByDisplayValue(OTHER_PASSWORD)).toBeOnTheScreen();
  });

  it('a typed password is kept', async () => {
    const app = await startEditing('Wi-Fi password', 'new-secret-77');
    await changePasswordElsewhere(app);
    expect(screen.getByDisplayValue('new-secret-77')).toBeOnTheScreen();
  });

  it('the result of an earlier change shows the current one', async () => {
    const app = await startEditing('Wi-Fi password', 'new-secret-77');
    await confirmChange();
    await finishWifiChange(app.api, APPLIED, { password: 'new-secret-77' });
    await screen.findByText('Your Wi-Fi was changed');
    await changePasswordElsewhere(app);
    expect(screen.getByText(OTHER_PASSWORD)).toBeOnTheScreen();
  });
});

test('an applied change is not reported beside the old password', async () => {
  const { api } = await startEditing('Wi-Fi password', 'new-secret-77');
  await confirmChange();
  api.refuse(WIFI_ROUTE, 503, { code: 'service_unavailable' });
  const requestCount = api.getRequests(WIFI_ROUTE).length;

  await finishWifiChange(api, APPLIED, { password: 'new-secret-77' });
  await waitFor(() => expect(api.getRequests(WIFI_ROUTE).length).toBeGreaterThan(requestCount + 1));

  expect(screen.getByText('Changing your Wi-Fi')).toBeOnTheScreen();
});
