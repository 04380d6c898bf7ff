import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { openMoreRow } from '../support/navigation';
import { setConnection } from '../support/phone';

const SCREENS = [
  { name: 'activity', title: 'Activity', emptyText: 'No recent changes' },
  { name: 'outages', title: 'Outages', emptyText: 'No outages' },
];

for (const { name, title, emptyText } of SCREENS) {
  test(`${name} in a lived-in home`, async ({ page, demoHome, openHome, capture }) => {
    await openHome(demoHome);
    await openMoreRow(page, title);
    await page.getByTestId(name).getByRole('heading').first().waitFor();
    await page.getByRole('progressbar').waitFor({ state: 'detached' });
    await capture(`${name}.default`);

    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 900);
    await capture(`${name}.older`);
    await page.mouse.wheel(0, -900);

    await page.setViewportSize({ width: 320, height: 568 });
    await capture(`${name}.narrow`);
    await page.setViewportSize({ width: 390, height: 844 });

    await setConnection(page, 'offline');
    await page.getByTestId(name).getByText('Last updated').waitFor();
    await capture(`${name}.phone-offline`);
  });

  test(`${name} without data`, async ({ page, home, openHome, capture }) => {
    const pattern = `**/locations/*/${name}`;
    let releaseRequest = (): void => {};
    const released = new Promise<void>((resolve) => (releaseRequest = resolve));
    await page.route(pattern, async (route) => {
      await released;
      await route.abort();
    });
    await openHome(home);
    await openMoreRow(page, title);
    await page.getByTestId(name).getByRole('progressbar').waitFor();
    await capture(`${name}.loading`);

    releaseRequest();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(`${name}.error`);

    await page.route(pattern, async (route) =>
      route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
    );
    await page.getByRole('button', { name: 'Retry' }).click();
    await page.getByText(emptyText).waitFor();
    await capture(`${name}.empty`);
  });
}

test('activity with long names', async ({ page, home, openHome, createApiClient, capture }) => {
  const api = createApiClient(home);
  const path = `/locations/${home.locationId}`;
  await api.patch(path, { name: 'Grandma and Grandpa’s Lakeside Farmhouse' });
  await api.patch(path, { name: 'W'.repeat(40) });
  await page.setViewportSize({ width: 320, height: 568 });
  await openHome({ ...home, name: 'W'.repeat(40) });
  await openMoreRow(page, 'Activity');
  await page.getByText('Renamed Grandma').waitFor();
  await capture('activity.long-names');
});

test('ongoing outage', async ({ page, control, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openMoreRow(page, 'Outages');
  await takeHomeOffline(control, demoHome);
  await page.getByText('Still offline').waitFor();
  await capture('outages.location-offline');

  await pressButton(page, 'Back');
  await openMoreRow(page, 'Activity');
  await page.getByTestId('activity').getByRole('heading').first().waitFor();
  await capture('activity.location-offline');
});
