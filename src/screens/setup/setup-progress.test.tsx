import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { renderApp } from '@dev/testing/render-app';
import { renderSetup } from '@dev/testing/render-setup';
import { waitUntilStored } from '@dev/testing/stored-text';
import { fillField, pressButton } from '@dev/testing/user-actions';

async function renderNewSetup() {
  const app = await renderApp();
  await pressButton('Set up my network');
  return app;
}

describe('location name', () => {
  it('creates the location and opens the scanner', async () => {
    const { api } = await renderNewSetup();

    await fillField('Location name', ' Lake cabin ');
    await pressButton('Continue');

    expect(await screen.findByText('Scan the label')).toBeOnTheScreen();
    expect(api.state.locations).toMatchObject([{ name: 'Lake cabin' }]);
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
  ])('rejects the name %j', async (name, expectedMessage) => {
    await renderNewSetup();

    await fillField('Location name', name);
    await pressButton('Continue');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('retries a failed creation with the same id and name', async () => {
    const { api } = await renderNewSetup();
    api.refuse('POST /locations', 500, { code: 'internal_error' });
    await fillField('Location name', 'Studio');
    await pressButton('Continue');
    await screen.findByText(/Something went wrong/);

    api.restore('POST /locations');
    await pressButton('Continue');

    await screen.findByText('Step 2 of 8');
    const [firstBody, secondBody] = api.getRequests('POST /locations').map(({ body }) => body);
    expect(firstBody).toMatchObject({ id: expect.any(String), name: 'Studio' });
    expect(secondBody).toEqual(firstBody);
  });

  it('asks for the time zone when the server does not know the phone’s', async () => {
    const { api } = await renderNewSetup();
    api.refuse('POST /locations', 422, {
      code: 'validation_failed',
      fields: { timeZone: 'Unknown' },
    });
    await fillField('Location name', 'Studio');
    await pressButton('Continue');
    await screen.findByText('Choose a time zone');

    api.restore('POST /locations');
    await pressButton(/^Chicago/);

    await screen.findByText('Step 2 of 8');
    expect(api.getRequests('POST /locations')[1].body).toMatchObject({
      name: 'Studio',
      timeZone: 'America/Chicago',
    });
  });

  it('renames the location after going back to step 1', async () => {
    const { api } = await renderSetup(2);
    await pressButton('Back');

    await fillField('Location name', 'Studio');
    await pressButton('Continue');

    await screen.findByText('Step 2 of 8');
    expect(api.state.locations).toMatchObject([{ name: 'Studio' }]);
  });
});

describe('saved progress', () => {
  it('resumes at the step that the server saved', async () => {
    await renderSetup(5);

    expect(screen.getByText('Connect the coax cable')).toBeOnTheScreen();
  });

  it('scans again when the unclaimed label was read on another phone', async () => {
    await renderSetup(3);

    expect(await screen.findByRole('button', { name: 'Turn on flashlight' })).toBeOnTheScreen();
  });

  it('restores unsent input after a restart', async () => {
    const { location, navigate, restart } = await renderSetup(4);
    await fillField('Total size', '1,850');
    await waitUntilStored('1,850');

    await restart();
    navigate('Setup', { locationId: location.id });

    expect(await screen.findByDisplayValue('1,850')).toBeOnTheScreen();
  });

  it('never stores the Wi-Fi password', async () => {
    await renderSetup(8, { isConnected: true });

    await fillField('Wi-Fi password', 'maple2048');
    await fillField('Wi-Fi name', 'Treehouse');
    await waitUntilStored('Treehouse');

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain('maple2048');
  });

  it('returns to the scanner when the claim expires', async () => {
    const { api, location } = await renderSetup(5);

    api.state.setupGateway = null;
    location.setupStep = 2;
    act(() => api.emitChange(location.id, ['setup']));

    expect(await screen.findByRole('button', { name: 'Turn on flashlight' })).toBeOnTheScreen();
  });

  it('says why a setup without its gateway is back at the scan', async () => {
    const { api, location } = await renderSetup(5);

    api.state.setupGateway = null;
    location.setupStep = 2;
    act(() => api.emitChange(location.id, ['setup']));

    expect(await screen.findByText('Add your gateway again')).toBeOnTheScreen();
  });

  it('disables saving while the phone is offline', async () => {
    const { networkStatus } = await renderSetup(4);

    act(() => networkStatus.setConnection('offline'));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled());
  });
});

describe('leaving', () => {
  it('shows the previous step on the system back action', async () => {
    await renderSetup(4);

    act(() => navigationRef.dispatch(CommonActions.goBack()));

    expect(await screen.findByText('Step 3 of 8')).toBeOnTheScreen();
    expect(screen.getByText('TG2419000731')).toBeOnTheScreen();
  });

  it('keeps the setup when finishing later', async () => {
    await renderSetup(5);

    await pressButton('Close setup');
    await pressButton('Finish later');

    expect(await screen.findByText(/Continue at step 5 of 8/)).toBeOnTheScreen();
  });

  it('closes the wizard when the setup is discarded on another phone', async () => {
    const { api, location } = await renderSetup(5);

    api.state.locations = [];
    act(() => api.emitChange(location.id, ['location']));
    await screen.findByText('This setup was discarded');
    await pressButton('Go to Locations');

    expect(await screen.findByText('No network yet')).toBeOnTheScreen();
  });

  it('deletes the location when the setup is discarded', async () => {
    const { api } = await renderSetup(5);

    await pressButton('Close setup');
    await pressButton('Discard setup of Maple Street');
    await pressButton('Discard');

    expect(await screen.findByText('No network yet')).toBeOnTheScreen();
    expect(api.state.locations).toEqual([]);
  });
});
