import { expect, test } from '../support/fixtures';
import { openTuning } from '../support/tuning';

test('a crowded channel is left, and the change is shown as helpful', async ({
  page,
  control,
  home,
  openHome,
}) => {
  await openHome(home);
  await openTuning(page);
  const tuningSwitch = page.getByRole('switch', { name: 'Automatic tuning' });
  await tuningSwitch.click();
  await expect(tuningSwitch).not.toBeChecked();
  await control.put(`/gateways/${home.gateway.mac}/neighbors/02:00:00:00:00:01`, {
    channel: 6,
    load: 0.7,
  });

  // Turning tuning on starts a review at once, without the wait for the airtime readings.
  await tuningSwitch.click();
  await expect(page.getByText(/other Wi-Fi crowded channel 6/)).toBeVisible();
  await control.advanceClock({ seconds: 40 });

  await expect(page.getByText('Helped', { exact: true })).toBeVisible();
  await expect(page.getByText('70%', { exact: true })).toBeVisible();
});
