import { act, screen, waitFor } from '@testing-library/react-native';

import { createHome } from '@dev/testing/create-home';
import { renderApp, type RenderedApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';

const NEW_MAC = '00:00:5E:00:53:A1';

async function openHome() {
  const { api, locationId, gateway } = createHome();
  api.state.extenderAdvice = {
    isSupported: true,
    missingCount: 1,
    isDismissed: false,
    layoutAdvice: { extenderCount: 1, placements: [{ role: 'extender', floor: 2, x: 0.75 }] },
  };
  const app = await renderApp({ api, locationId });
  await screen.findByText('Add your extender');
  return { ...app, gateway };
}

async function confirmLabel({ labelScanner }: RenderedApp, mac = NEW_MAC) {
  await screen.findByRole('button', { name: 'Turn on flashlight' });
  act(() => labelScanner.scan(`SN:7Q2K9X41;MAC:${mac}`));
  await pressButton('Confirm');
}

test('hides the dashboard’s advice once it is dismissed', async () => {
  await openHome();

  await pressButton('Dismiss extender advice');

  await waitFor(() => expect(screen.queryByText('Add your extender')).not.toBeOnTheScreen());
});

test('waits for a claimed extender to join', async () => {
  const app = await openHome();

  await pressButton('Add extender');
  await confirmLabel(app);

  expect(await screen.findByText('Looking for your extender')).toBeOnTheScreen();
});

test('keeps the label of a refused claim', async () => {
  const app = await openHome();
  app.api.refuse('POST /locations/:locationId/nodes', 409, { code: 'equipment_claimed' });

  await pressButton('Add extender');
  await confirmLabel(app);

  expect(await screen.findByText(/already in use at another location/)).toBeOnTheScreen();
  expect(screen.getByText(NEW_MAC)).toBeOnTheScreen();
});

test('asks before discarding a typed label', async () => {
  await openHome();

  await pressButton('Add extender');
  await pressButton('Type it in instead');
  await fillField('MAC address', '00005E');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('guides a replacement through the cables until the settings are copied', async () => {
  const app = await openHome();

  app.navigate('ReplaceGateway');
  await pressButton('Scan the new gateway');
  await confirmLabel(app);
  await pressButton('Switch gateway');
  await screen.findByText('Move the coax cable');
  app.api.state.gatewayStatus = { isConnected: true, hasSettings: true };
  await pressButton('The cable is connected');

  expect(await screen.findByText('Your gateway is ready')).toBeOnTheScreen();
});

test('does not replace a working gateway with itself', async () => {
  const app = await openHome();

  app.navigate('ReplaceGateway');
  await pressButton('Scan the new gateway');
  await confirmLabel(app, app.gateway.mac);

  expect(await screen.findByText(/the gateway you’re using now/)).toBeOnTheScreen();
});
