import type { SpeedTestPage } from '@/lib/api/generated/models';
import { describeReadings, isResult } from '@/lib/text/speed-text';

import { expect, test } from '../support/fixtures';
import { openSpeedTest, runSpeedTest, setLine, startSpeedTest } from '../support/speed-tests';

test('check 9: the Dashboard shows a finished internet test', async ({
  page,
  control,
  home,
  openHome,
  createApiClient,
}) => {
  await setLine(control, home, { latencyMs: 23, maxTestSeconds: 1 });
  await openHome(home);
  await expect(page.getByRole('button', { name: 'Speed, not tested yet' })).toBeVisible();

  await openSpeedTest(page);
  await runSpeedTest(page, home);
  await page.getByRole('button', { name: 'Back' }).click();

  const { items } = await createApiClient(home).get<SpeedTestPage>(
    `/locations/${home.locationId}/speed-tests?kind=internet`,
  );
  const results = items.filter(isResult);
  expect(results).toMatchObject([{ latencyMs: 23 }]);
  await expect(page.getByRole('button', { name: /^Speed, Today/ })).toContainText('23ms');
  await expect(page.getByRole('button', { name: results.map(describeReadings)[0] })).toBeVisible();
});

test('the in-home test measures the link to this phone in the demo home', async ({
  page,
  control,
  demoHome,
  openHome,
}) => {
  await setLine(control, demoHome, { maxTestSeconds: 0.5 });
  await openHome(demoHome);
  await openSpeedTest(page);
  await page.getByRole('tab', { name: 'In-home Wi-Fi' }).click();

  await runSpeedTest(page, demoHome);

  await expect(page.getByText('Your Wi-Fi keeps up')).toBeVisible();
});

test('a phone on mobile data is asked to join the Wi-Fi', async ({ page, home, openHome }) => {
  await openHome(home, { connection: 'cellular' });
  await openSpeedTest(page);
  await page.getByRole('tab', { name: 'In-home Wi-Fi' }).click();

  await startSpeedTest(page);

  await expect(page.getByText(`Join the Wi-Fi at ${home.name}`)).toBeVisible();
});
