import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createHome } from '@dev/testing/create-home';
import { openDeviceDetail } from '@dev/testing/open-device';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

async function waitForAnnouncement(pattern: RegExp) {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  await waitFor(() =>
    expect(calls.map(([message]) => message)).toContainEqual(expect.stringMatching(pattern)),
  );
}

test('a field’s error is announced', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Send code');

  await waitForAnnouncement(/Enter your e-mail address/);
});

test('a pause is announced', async () => {
  const home = createHome();
  await openDeviceDetail(home, home.addDevice());

  await pressButton('Pause internet');

  await waitForAnnouncement(/paused/i);
});

test('a refused change is announced', async () => {
  const home = createHome();
  home.api.refuseWrites();
  await openDeviceDetail(home, home.addDevice());

  await pressButton('Pause internet');

  await waitForAnnouncement(/gateway/);
});

test('a speed test’s result is announced', async () => {
  const home = createHome();
  const app = await renderApp(home);
  app.navigate('SpeedTest');
  await pressButton('Start test');
  await screen.findByText('Starting…');

  const result = { status: 'done', downMbps: 790, upMbps: 41, latencyMs: 11 };
  Object.assign(home.api.state.speedTests[0]!, result);

  await waitForAnnouncement(/790.*41.*11/);
});
