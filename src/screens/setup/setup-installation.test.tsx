import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSetupGateway } from '@dev/api/setup';
import { renderSetup } from '@dev/testing/render-setup';
import { selectOption } from '@dev/testing/select-option';
import { fillField, pressButton } from '@dev/testing/user-actions';

async function chooseLight(name: RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await pressButton('Continue');
}

async function expirePowerWait() {
  jest.setSystemTime(Date.now() + 120_000);
  await screen.findByText('Your gateway hasn’t connected yet');
}

describe('layout', () => {
  it('shows advice as soon as the size is valid', async () => {
    await renderSetup(4);

    await pressButton('Increase Floors');
    await fillField('Total size', '2,400');

    expect(await screen.findByText('Gateway + 1 extender')).toBeOnTheScreen();
    expect(screen.getByText(/Put the extender upstairs/)).toBeOnTheScreen();
  });

  it('says so when there is no advice', async () => {
    const { api } = await renderSetup(4);
    api.refuse('GET /layout-advice', 500, { code: 'internal_error' });

    await fillField('Total size', '2400');

    expect(await screen.findByText('No estimate right now')).toBeOnTheScreen();
  });

  it('rejects a size above the limit', async () => {
    await renderSetup(4);

    await fillField('Total size', '20001');
    await pressButton('Continue');

    expect(await screen.findByText('Enter a size of at most 20,000.')).toBeOnTheScreen();
  });

  it('saves a home under 100 m² in square feet with one tap', async () => {
    const { location } = await renderSetup(4);
    await selectOption('Type of home', 'apartment');
    await selectOption('Unit', 'm2');
    await fillField('Total size', '65');

    await pressButton('Use 700 sq ft');
    await pressButton('Continue');

    await screen.findByText('Step 5 of 8');
    expect(location.layout).toEqual({
      dwelling: 'apartment',
      shape: 'rectangle',
      floors: 1,
      size: 700,
      unit: 'sqft',
    });
  });
});

describe('coax', () => {
  it('blocks progress until the box is checked', async () => {
    await renderSetup(5);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('saves the step once the box is checked', async () => {
    const { location } = await renderSetup(5);

    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Continue');

    await screen.findByText('Step 6 of 8');
    expect(location.setupStep).toBe(6);
  });
});

describe('power', () => {
  it('ends the wait when polling finds the gateway connected', async () => {
    const { api } = await renderSetup(6);

    api.state.setupGateway = buildSetupGateway({ isConnected: true });

    await screen.findByText('Your gateway is connected');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('waits another 120 seconds on request', async () => {
    await renderSetup(6);
    await expirePowerWait();

    await pressButton('Keep waiting');

    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  it('starts troubleshooting at the light check', async () => {
    await renderSetup(6);
    await expirePowerWait();

    await pressButton('Troubleshoot');

    expect(await screen.findByText('What color is the light?')).toBeOnTheScreen();
  });
});

describe('light', () => {
  it('opens the help for a problem offline', async () => {
    const { networkStatus } = await renderSetup(7);
    act(() => networkStatus.setConnection('offline'));

    await chooseLight(/Blinking amber/);

    expect(await screen.findByText(/Tighten both ends/)).toBeOnTheScreen();
  });

  it('advances on solid white', async () => {
    await renderSetup(7, { isConnected: true });

    await chooseLight(/Solid white/);

    expect(await screen.findByText('Step 8 of 8')).toBeOnTheScreen();
  });

  it.each([
    [/Blinking amber/, /Tighten both ends/],
    [/No light/, /Push the power cord/],
    [/^Red/, /Contact your provider/],
  ])('shows help for %s', async (light, expectedText) => {
    const { location } = await renderSetup(7);

    await chooseLight(light);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(location.setupStep).toBe(7);
  });

  it('waits for the gateway again on retry', async () => {
    await renderSetup(7);
    await chooseLight(/Blinking amber/);

    await pressButton('Try again');

    expect(screen.getByText('Waiting for your gateway')).toBeOnTheScreen();
  });

  it('goes back from the help to the choice of light', async () => {
    await renderSetup(7);
    await chooseLight(/^Red/);

    await pressButton('Back');

    expect(screen.getByText('What color is the light?')).toBeOnTheScreen();
  });
});
