import { act, screen } from '@testing-library/react-native';

import type { LocationResponse } from '@/lib/api/generated/models';
import { SetupStep } from '@/lib/setup-steps';

import { renderApp, type RenderedApp } from './render-app';
import { FakeApi } from '../api/fake-api';
import { buildLocation } from '../api/locations';
import { buildSetupGateway } from '../api/setup';
import { FakeLabelScanner } from '../services/fake-label-scanner';

interface RenderSetupOptions {
  isConnected?: boolean;
  isCameraDenied?: boolean;
}

/** Renders the app with an unfinished setup, resumed at `step`. */
export async function renderSetup(
  step: number,
  { isConnected = false, isCameraDenied = false }: RenderSetupOptions = {},
): Promise<RenderedApp & { location: LocationResponse }> {
  const api = new FakeApi();
  const location = buildLocation({
    status: 'setup',
    setupStep: step,
    ...(step <= SetupStep.layout && { layout: null }),
  });
  api.state.locations = [location];
  api.state.setupGateway = step > SetupStep.confirm ? buildSetupGateway({ isConnected }) : null;
  const labelScanner = new FakeLabelScanner();
  labelScanner.isPermissionGranted = !isCameraDenied;

  const app = await renderApp({ api, labelScanner });
  app.navigate('Setup', { locationId: location.id });
  await screen.findByRole('progressbar', { name: 'Setup progress' });
  // Lets the scan step's permission request resolve.
  await act(async () => undefined);
  return { ...app, location };
}
