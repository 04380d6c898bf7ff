import { enableInsecureSetting, openAlert, openNotifications } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';

test('an insecure setting is notified, opened from its notification and fixed', async ({
  page,
  control,
  home,
  openHome,
}) => {
  await openHome(home);
  await openNotifications(page);
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await expect(page.getByRole('switch', { name: 'Push notifications' })).toBeChecked();

  await enableInsecureSetting(control, home, 'wps_pin');
  await page.waitForFunction(() => trellisFakes.pushService.messages.length === 1);
  await page.evaluate(() => {
    const { pushService } = trellisFakes;
    pushService.messages.forEach((message) => pushService.tapNotification(message));
  });
  await page.getByRole('button', { name: 'Turn off PIN pairing' }).click();

  await expect(page.getByText('There’s nothing more to do.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No open alerts')).toBeVisible();
});

test('an outage is mailed, and its alert resolves when the gateway returns', async ({
  page,
  control,
  home,
  openHome,
}) => {
  await openHome(home);
  await takeHomeOffline(control, home);
  await control.advanceClock({ minutes: 2 });

  await openNotifications(page);
  await openAlert(page, 'Your gateway is offline');
  await control.waitForMail(home.email, /Your gateway is offline/);

  await control.setPower(home.gateway, true);
  await expect(page.getByText('There’s nothing more to do.')).toBeVisible();
});
