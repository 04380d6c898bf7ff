import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { setConnection } from '../support/phone';
import { openTuning } from '../support/tuning';

const LONG_NAME = 'Grandma’s extraordinarily large tablet 2';

test('tuning with changes', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openTuning(page);
  await page.getByText('Recent changes').waitFor();
  await capture('tuning.default');

  await page.getByText('Tried another channel').scrollIntoViewIfNeeded();
  await capture('tuning.undone');

  await page.getByRole('switch', { name: 'Automatic tuning' }).click();
  await page.getByText('Automatic tuning is off').waitFor();
  await capture('tuning.off');

  await setConnection(page, 'offline');
  await capture('tuning.phone-offline');
});

test('tuning with failed changes and long names', async ({ page, demoHome, openHome, capture }) => {
  await page.route('**/tuning/changes*', async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    const names = {
      deviceName: LONG_NAME,
      nodeName: LONG_NAME,
      valueAfter: null,
      qualityAfter: null,
    };
    const changes = ['checking', 'not_applied', 'refused'].map((outcome, index) => ({
      ...items[index],
      ...names,
      outcome,
    }));
    await route.fulfill({ response, json: { items: changes, nextCursor: items[2].id } });
  });
  await page.setViewportSize({ width: 320, height: 1100 });
  await openHome(demoHome);
  await openTuning(page);
  await page.getByText('Declined', { exact: true }).waitFor();
  await capture('tuning.narrow');
});

test('tuning without changes', async ({ page, control, home, openHome, capture }) => {
  await openHome(home);
  await openTuning(page);
  await page.getByText('No changes yet').waitFor();
  await capture('tuning.empty');

  await page.route('**/tuning', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.fallback(),
  );
  await page.getByRole('switch', { name: 'Automatic tuning' }).click();
  await page.getByText('Couldn’t reach Trellis').first().waitFor();
  await capture('tuning.save-failed');

  await takeHomeOffline(control, home);
  await page.getByRole('switch', { name: 'Automatic tuning', disabled: true }).waitFor();
  await capture('tuning.location-offline');
});

for (const [state, capabilitySet, text] of [
  ['unsupported', 'gateway_only', /can’t measure interference/],
  ['limited', 'retired_names', /not those of extenders/],
] as const) {
  test(`tuning that is ${state}`, async ({ page, control, openHome, capture }) => {
    await openHome(await control.createHome({ capabilitySet }));
    await openTuning(page);
    await page.getByText(text).waitFor();
    await capture(`tuning.${state}`);
  });
}

test('tuning before its first load', async ({ page, home, openHome, capture }) => {
  await page.route('**/tuning', () => undefined);
  await openHome(home);
  await openTuning(page);
  await capture('tuning.loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('tuning.error');
});
