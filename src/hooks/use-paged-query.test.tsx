import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildOutage } from '@dev/api/history';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { readStoredText } from '@dev/testing/stored-text';

test('a history that was restored from storage is refetched', async () => {
  const home = createHome();
  const { api, navigate, restart } = await renderApp(home);
  navigate('Outages');
  await screen.findByText('No outages');
  // Going to the background saves the cache at once.
  await act(async () => focusManager.setFocused(false));
  act(() => focusManager.setFocused(undefined));
  expect(await readStoredText()).toContain('/outages');

  api.state.outages = [buildOutage()];
  await restart();
  await screen.findByRole('button', { name: 'Share Wi-Fi' });
  navigate('Outages');

  expect(await screen.findByText('Provider outage')).toBeOnTheScreen();
});
