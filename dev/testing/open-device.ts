import { screen } from '@testing-library/react-native';

import type { DeviceResponse } from '@/lib/api/generated/models';

import type { createHome } from './create-home';
import { renderApp, type RenderedApp } from './render-app';

/** Renders the app on the Device detail of `device`, which `home` holds. */
export async function openDeviceDetail(
  { api, locationId }: ReturnType<typeof createHome>,
  device: DeviceResponse,
): Promise<RenderedApp> {
  const app = await renderApp({ api, locationId });
  app.navigate('DeviceDetail', { deviceId: device.id });
  await screen.findByText(device.mac);
  return app;
}
