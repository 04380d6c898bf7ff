import { addSeconds } from 'date-fns';

import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { setConnection } from '../support/phone';
import { openSpeedTest, setLine, startSpeedTest } from '../support/speed-tests';

const HISTORY_PATTERN = /\/speed-tests\?/;

test('speed test in a lived-in home', async ({ page, control, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openSpeedTest(page);
  await page.getByText('Provider or Wi-Fi?').waitFor();
  await capture('speed-test.result');

  await page.getByRole('button', { name: 'Plan speed' }).scrollIntoViewIfNeeded();
  await capture('speed-test.history');

  await page.getByRole('button', { name: 'See all results' }).click();
  await page.getByText('Internet tests').first().waitFor();
  await capture('speed-history.default');
  await setConnection(page, 'offline');
  await page.getByTestId('speed-history').getByText('Last updated').waitFor();
  await capture('speed-history.phone-offline');
  await setConnection(page, 'wifi');
  await page.setViewportSize({ width: 320, height: 568 });
  await capture('speed-history.narrow');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Internet' }).scrollIntoViewIfNeeded();
  await capture('speed-test.narrow');
  await page.setViewportSize({ width: 390, height: 844 });

  await takeHomeOffline(control, demoHome);
  await page.getByRole('button', { name: 'Start test', disabled: true }).waitFor();
  await capture('speed-test.location-offline');
});

test('plan speed', async ({ page, home, openHome, capture }) => {
  await openHome(home);
  await openSpeedTest(page);
  await page.getByRole('button', { name: 'Plan speed' }).click();
  await page.getByLabel('Download speed in Mbps').fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Enter a speed from').waitFor();
  await capture('speed-test.plan-invalid');
});

test('speed test in progress', async ({ page, control, demoHome, openHome, capture }) => {
  await setLine(control, demoHome, { downloadMbps: 42 });
  await openHome(demoHome);
  await openSpeedTest(page);
  await startSpeedTest(page);
  await page.getByText('Testing download…').waitFor();
  await page.getByRole('img', { name: /Speed gauge, \d/ }).waitFor();
  await capture('speed-test.running');
  await page.getByText('Your provider is the limit').waitFor();
  await capture('speed-test.provider-limit');

  await page.getByRole('tab', { name: 'In-home Wi-Fi' }).click();
  await startSpeedTest(page);
  await page.getByText('Testing download…').waitFor();
  await capture('speed-test.in-home-running');
  await page.getByRole('tab', { name: 'Internet' }).click();
  await page.getByText('Test already running').waitFor();
  await capture('speed-test.already-running');
});

test('in-home test on an older gateway', async ({ page, control, openHome, capture }) => {
  await openHome(await control.createHome({ capabilitySet: 'gateway_only' }), {
    connection: 'cellular',
  });
  await openSpeedTest(page);
  await page.getByRole('tab', { name: 'In-home Wi-Fi' }).click();
  await startSpeedTest(page);
  await page.getByText('Join the Wi-Fi').waitFor();
  await capture('speed-test.not-on-wifi');

  await setConnection(page, 'wifi');
  await startSpeedTest(page);
  await page.getByText('Estimate', { exact: true }).waitFor();
  await capture('speed-test.estimate');

  await setConnection(page, 'offline');
  await page.getByRole('button', { name: 'Start test', disabled: true }).waitFor();
  await capture('speed-test.phone-offline');

  await setConnection(page, 'wifiWithoutInternet');
  await page.getByTestId('speed-test').getByText('This Wi-Fi has no internet').waitFor();
  await capture('speed-test.no-internet');
});

test('speed test with a silent gateway', async ({ page, control, home, openHome, capture }) => {
  await openHome(home);
  await openSpeedTest(page);
  await page.getByText('Not tested yet', { exact: true }).waitFor();
  await capture('speed-test.empty');

  await control.post(`/gateways/${home.gateway.mac}/faults`, { kind: 'ignore', match: 'IPPing' });
  await startSpeedTest(page);
  await page.getByText('Testing latency…').waitFor();
  await control.setClock(addSeconds(Date.now(), 61).toISOString());
  await page.getByText('The test didn’t finish').waitFor();
  await capture('speed-test.failed');
});

test('speed test before its first load', async ({ page, home, openHome, capture }) => {
  await page.route(HISTORY_PATTERN, () => undefined);
  await openHome(home);
  await openSpeedTest(page);
  await capture('speed-test.loading');

  await page.route(HISTORY_PATTERN, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await page.reload();
  await openSpeedTest(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('speed-test.error');
});
