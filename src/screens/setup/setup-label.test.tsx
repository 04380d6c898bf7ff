import { act, screen } from '@testing-library/react-native';

import { renderSetup } from '@dev/testing/render-setup';
import { fillField, pressButton } from '@dev/testing/user-actions';

const CLAIM_ROUTE = 'PUT /locations/:locationId/setup/claim';
const MAC = 'A4:11:62:0B:3C:9D';
const SERIAL = 'TG2419000731';
const LABEL_PAYLOAD = `SN:${SERIAL};MAC:A411620B3C9D`;

async function renderScanner() {
  const app = await renderSetup(2);
  await screen.findByRole('button', { name: 'Turn on flashlight' });
  const scan = (...payloads: string[]) =>
    act(async () => payloads.forEach((payload) => app.labelScanner.scan(payload)));
  return { ...app, scan };
}

describe('scanning', () => {
  it('check 2: shows the scanned MAC at step 3', async () => {
    const { scan } = await renderScanner();

    await scan(MAC);

    expect(await screen.findByText('Step 3 of 8')).toBeOnTheScreen();
    expect(screen.getByText(MAC)).toBeOnTheScreen();
  });

  it('stays at step 2 after a serial alone', async () => {
    const { scan } = await renderScanner();

    await scan('SN7Q2K9X41');

    expect(screen.getByText(/Got the serial number/)).toBeOnTheScreen();
    expect(screen.getByText('Step 2 of 8')).toBeOnTheScreen();
  });

  it('keeps both barcodes of a label', async () => {
    const { scan } = await renderScanner();

    await scan('SN7Q2K9X41', '00005e0053a1');

    expect(await screen.findByText('00:00:5E:00:53:A1')).toBeOnTheScreen();
    expect(screen.getByText('7Q2K9X41')).toBeOnTheScreen();
  });

  it('points to the other code after the Wi-Fi QR code', async () => {
    const { scan } = await renderScanner();

    await scan('WIFI:T:WPA;S:Trellis-3C9D;P:maple2048;;');

    expect(screen.getByText(/Scan the other code/)).toBeOnTheScreen();
  });

  it('advances and claims once when a payload repeats', async () => {
    const { api, scan } = await renderScanner();

    await scan(...Array<string>(5).fill(LABEL_PAYLOAD));
    await pressButton('Confirm');

    await screen.findByText('Step 4 of 8');
    expect(api.getRequests('PUT /locations/:locationId/setup/step')).toHaveLength(1);
    expect(api.getRequests(CLAIM_ROUTE).map(({ body }) => body)).toEqual([
      { mac: MAC, serial: SERIAL },
    ]);
  });

  it('turns on the torch', async () => {
    const { labelScanner } = await renderScanner();

    await pressButton('Turn on flashlight');

    expect(labelScanner.isTorchOn).toBe(true);
  });
});

describe('manual entry', () => {
  it('check 3: opens the form when camera permission is denied', async () => {
    await renderSetup(2, { isCameraDenied: true });

    expect(await screen.findByLabelText('MAC address')).toBeOnTheScreen();
    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
  });

  it('opens the form when the camera fails to start', async () => {
    const { labelScanner } = await renderScanner();

    act(() => labelScanner.reportError());

    expect(screen.getByLabelText('MAC address')).toBeOnTheScreen();
  });

  it('check 4: rejects an invalid MAC', async () => {
    await renderScanner();
    await pressButton('Type it in instead');

    await fillField('MAC address', 'A4-11');
    await pressButton('Continue');

    expect(await screen.findByText(/A MAC address has 12 letters and numbers/)).toBeOnTheScreen();
    expect(screen.getByText('Step 2 of 8')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('A4-11')).toBeOnTheScreen();
  });

  it('returns from the confirmation to the typed values', async () => {
    await renderScanner();
    await pressButton('Type it in instead');
    await fillField('MAC address', 'a411620b3c9d');
    await pressButton('Continue');

    await pressButton('Edit details');

    expect(await screen.findByDisplayValue(MAC)).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  it('does not claim without a serial', async () => {
    const { api, scan } = await renderScanner();
    await scan(MAC);

    await pressButton('Confirm');

    expect(await screen.findByText('Enter the serial number from the label.')).toBeOnTheScreen();
    expect(api.getRequests(CLAIM_ROUTE)).toEqual([]);
  });

  it('claims with the typed serial when the label gave none', async () => {
    const { api, scan } = await renderScanner();
    await scan(MAC);

    await fillField('Serial number', ' tg2419000731 ');
    await pressButton('Confirm');

    await screen.findByText('Step 4 of 8');
    expect(api.state.setupGateway).toMatchObject({ mac: MAC, serial: SERIAL });
  });

  it.each([
    [409, 'equipment_claimed', /contact your provider/i],
    [404, 'equipment_not_found', /MAC address and serial number/],
  ] as const)('stays at step 3 after a %d %s', async (status, code, expectedMessage) => {
    const { api, scan } = await renderScanner();
    api.refuse(CLAIM_ROUTE, status, { code });
    await scan(LABEL_PAYLOAD);

    await pressButton('Confirm');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Step 3 of 8')).toBeOnTheScreen();
  });
});
