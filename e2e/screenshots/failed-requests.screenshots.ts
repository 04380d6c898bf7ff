import type { Page, Route } from '@playwright/test';

import { openAlert, openNotifications } from '../support/alerts';
import { getButton, pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { openTab } from '../support/navigation';
import { setConnection } from '../support/phone';
import { openProfile } from '../support/profiles';
import { openSpeedTest } from '../support/speed-tests';
import { openGuestNetwork } from '../support/wifi';

function refuseRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
}

/** Refuses the requests that match `pattern`, and reconnects the phone so that it refetches. */
async function failRefetch(page: Page, pattern: string | RegExp): Promise<void> {
  await page.route(pattern, refuseRequest);
  await setConnection(page, 'offline');
  await page.getByRole('alert').filter({ hasText: 'You’re offline' }).waitFor();
  await setConnection(page, 'wifi');
  await getButton(page, 'Refresh').waitFor();
}

// Guest network, Speed history and Profile open from a screen that has already loaded their query,
// so a failed refetch is their only error state.
test('screens after a failed refetch', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openSpeedTest(page);
  await pressButton(page, /^See all results/);
  await failRefetch(page, /\/(speed-tests\?|wifi$|profiles$)/);
  await capture('speed-history.refresh-failed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await capture('dashboard.refresh-failed');

  await openTab(page, 'Devices');
  await capture('devices.refresh-failed');
  await openProfile(page, 'Kids');
  await capture('profile.refresh-failed');
  await pressButton(page, 'Back');
  await openGuestNetwork(page);
  await capture('guest-network.refresh-failed');
});

test('What Trellis watches before its first load', async ({ page, home, openHome, capture }) => {
  await page.route('**/alerts/coverage', () => undefined);
  await openHome(home);
  await openNotifications(page);
  await pressButton(page, /What Trellis watches/);
  await capture('alert-coverage.loading');

  await getButton(page, 'Retry').waitFor();
  await capture('alert-coverage.error');
});

test('a device before its first load', async ({ page, control, home, openHome, capture }) => {
  // A device that joins on a location's first day raises no alert.
  await control.advanceClock({ hours: 25 });
  await control.post(`/gateways/${home.gateway.mac}/clients`, {
    mac: '24:0A:C4:00:4F:2A',
    hostName: 'Doorbell',
  });
  await page.route('**/devices', () => undefined);
  await openHome(home);
  await openNotifications(page);
  await openAlert(page, /joined your network/);
  await pressButton(page, 'Open device');
  await capture('device-detail.loading');

  await getButton(page, 'Retry').waitFor();
  await capture('device-detail.error');
});
