import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TuningChangeResponse, TuningStatus } from '@/lib/api/generated/models';
import { buildTuningChange, buildTuningStatus } from '@dev/api/tuning';
import { createHome } from '@dev/testing/create-home';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

interface HomeOptions {
  status?: Partial<TuningStatus>;
  changes?: Partial<TuningChangeResponse>[];
}

const STEERING: Partial<TuningChangeResponse> = {
  kind: 'steering',
  valueBefore: -81,
  valueAfter: -60,
  qualityBefore: 'weak',
  qualityAfter: 'good',
};

async function renderHome({ status = {}, changes = [] }: HomeOptions = {}) {
  const home = createHome();
  home.api.state.tuningStatus = buildTuningStatus(status);
  home.api.state.tuningChanges = changes.map((change) => buildTuningChange(change));
  return { ...home, ...(await renderApp(home)) };
}

async function renderTuning(options?: HomeOptions) {
  const app = await renderHome(options);
  app.navigate('Tuning');
  return app;
}

function findSwitch() {
  return screen.findByRole('switch', { name: 'Automatic tuning' });
}

describe('Automatic tuning', () => {
  it('shows a channel change with its reason, values and outcome', async () => {
    await renderTuning({ changes: [{}] });
    await screen.findByText(
      'On 2.4 GHz at Living room, other Wi-Fi crowded channel 6, and channel 11 looked quieter.',
    );
    for (const text of ['71%', '18%', 'Helped']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('names the device and both nodes of a steering change', async () => {
    const change = { deviceName: 'iPad', previousNodeName: 'Garage' };
    await renderTuning({ changes: [{ ...STEERING, ...change }] });
    expect(
      await screen.findByText(/^iPad had a weak signal from Garage, and Living room/),
    ).toBeOnTheScreen();
  });

  it('does not present a refused change as a move', async () => {
    await renderTuning({ changes: [{ outcome: 'refused', valueAfter: null }] });
    await screen.findByText('Declined');
    expect(screen.getByText('Couldn’t change the channel')).toBeOnTheScreen();
  });

  it('loads older changes', async () => {
    await renderTuning({ changes: [{}, {}, { valueBefore: 93 }] });
    await pressButton('Show older changes');
    expect(await screen.findByText('93%')).toBeOnTheScreen();
  });

  it('shows a new change after a live event', async () => {
    const { api, locationId } = await renderTuning();
    await screen.findByText('No changes yet');
    api.state.tuningChanges = [buildTuningChange()];
    act(() => api.emitChange(locationId, ['tuning']));
    expect(await screen.findByText('Helped')).toBeOnTheScreen();
  });

  it('turns tuning off', async () => {
    const { api } = await renderTuning();
    fireEvent.press(await findSwitch());
    await screen.findByText('Automatic tuning is off');
    expect(api.state.tuningStatus.isEnabled).toBe(false);
    await screen.findByRole('switch', { name: 'Automatic tuning', checked: false });
  });

  it('keeps the switch on when the gateway refuses', async () => {
    const { api } = await renderTuning();
    api.refuse('PUT /locations/:locationId/tuning', 502, { code: 'gateway_refused' });
    fireEvent.press(await findSwitch());
    await screen.findByText(/^Your gateway didn’t accept that/);
    expect(await findSwitch()).toBeChecked();
  });

  it('disables the switch and keeps the changes while the phone is offline', async () => {
    const { networkStatus } = await renderTuning({ changes: [{}] });
    await screen.findByText('Helped');
    act(() => networkStatus.setConnection('offline'));
    await waitFor(async () => expect(await findSwitch()).toBeDisabled());
    expect(screen.getByText('Helped')).toBeOnTheScreen();
  });

  it('offers no switch for a gateway without tuning', async () => {
    await renderTuning({ status: { canTuneChannels: false, canSteerDevices: false } });
    await screen.findByText('Not available on your gateway');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('says which part of tuning the gateway lacks', async () => {
    await renderTuning({ status: { canTuneExtenderChannels: false } });
    expect(await screen.findByText(/but not those of extenders/)).toBeOnTheScreen();
  });

  it('opens from the latest change on the Dashboard', async () => {
    await renderHome({ changes: [{}] });
    fireEvent.press(await screen.findByText('Interference fell from 71% to 18%'));
    expect(await findSwitch()).toBeOnTheScreen();
  });

  it('describes a signal in words on the Dashboard', async () => {
    await renderHome({ changes: [STEERING] });
    expect(await screen.findByText('Signal rose from weak to good')).toBeOnTheScreen();
  });

  it('opens from My Wi-Fi', async () => {
    const { navigate } = await renderHome({ status: { recentChangeCount: 2 } });
    navigate('Tabs', { screen: 'Wifi' });
    fireEvent.press(await screen.findByText('2 changes this week'));
    expect(await findSwitch()).toBeOnTheScreen();
  });
});
