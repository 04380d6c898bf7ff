import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { openDevice, openTab } from '../support/navigation';
import { setConnection } from '../support/phone';
import { BEDTIME, createProfile, openProfile, pickTime, TUESDAY_NIGHT } from '../support/profiles';

const LONG_NAME = 'Grandchildren staying over the holidays!';

test.use({ startTime: TUESDAY_NIGHT });

test('profile list', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openTab(page, 'Profiles');
  await page.getByRole('button', { name: 'Allow 30 min, Kids' }).waitFor();
  await capture('profiles.default');

  await page.getByRole('button', { name: 'More options, Kids' }).click();
  await page.getByRole('button', { name: 'Allow 15 minutes' }).click({ trial: true });
  await capture('profiles.options');

  await page.getByRole('button', { name: 'Allow 15 minutes' }).click();
  await page.getByRole('button', { name: 'End extra time, Kids' }).click({ trial: true });
  await capture('profiles.allowed');

  await page.getByRole('button', { name: 'Pause now, Parents' }).click();
  await page.getByRole('button', { name: 'Pause anyway' }).click({ trial: true });
  await capture('profiles.this-phone');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await setConnection(page, 'offline');
  await capture('profiles.phone-offline');
});

test('profile list without data', async ({ page, home, openHome, capture }) => {
  await page.route('**/profiles', () => undefined);
  await openHome(home);
  await openTab(page, 'Profiles');
  await capture('profiles.loading');

  await page.getByRole('button', { name: 'Retry' }).waitFor({ timeout: 60_000 });
  await capture('profiles.error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('heading', { name: 'No profiles yet' }).waitFor();
  await capture('profiles.empty');
});

test('profile and schedule editor', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openProfile(page, 'Kids');
  await capture('profile.paused');

  await page.getByRole('button', { name: /^Bedtime,/ }).click();
  await page.getByRole('button', { name: 'Save schedule' }).click({ trial: true });
  await capture('schedule-editor.edit');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Add schedule' }).click();
  await page.getByRole('button', { name: 'School nights' }).click();
  await capture('schedule-editor.new');

  await pickTime(page, 'Until', '21:00');
  await capture('schedule-editor.invalid');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Delete profile' }).click({ trial: true });
  await capture('profile.devices');

  await page.getByRole('button', { name: 'Delete profile' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click({ trial: true });
  await capture('profile.delete');
});

test('a profile with a manual pause', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openProfile(page, 'Teens');
  await page.getByRole('switch', { name: 'Pause now' }).click();
  await page.getByText('Manual pause').waitFor();
  await capture('profile.manual-pause');

  await page.getByRole('button', { name: /^Allow extra time/ }).click();
  await page.getByRole('button', { name: 'Allow 60 minutes' }).click();
  await page.getByRole('button', { name: 'End extra time' }).click({ trial: true });
  await capture('profile.allowed');
});

test('cached pauses that have ended', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openProfile(page, 'Kids');
  await setConnection(page, 'offline');
  await page.clock.fastForward('10:00:00');
  await page
    .getByTestId('profile')
    .getByText(/^Was paused/)
    .first()
    .waitFor();
  await capture('profile.ended-offline');

  await page.getByRole('button', { name: 'Back' }).click();
  await capture('profiles.ended-offline');
  await openTab(page, 'Devices');
  await capture('devices.ended-offline');
});

test('a profile that another admin deletes', async ({
  page,
  home,
  createApiClient,
  openHome,
  capture,
}) => {
  const api = createApiClient(home);
  const profilePath = await createProfile(api, home, { schedules: [BEDTIME] });
  await openHome(home);
  await openProfile(page, 'Kids');
  await page.getByRole('button', { name: /^Bedtime,/ }).click();
  await page.getByRole('button', { name: 'Delete schedule' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click({ trial: true });
  await capture('schedule-editor.delete');

  await api.delete(profilePath);
  await page.getByText('This profile was deleted').waitFor();
  await capture('profile.deleted');
});

test('profile editor', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openTab(page, 'Profiles');
  await page.getByRole('button', { name: 'Add profile' }).click();
  await page.getByRole('button', { name: 'Create profile' }).click();
  await page.getByText('Enter a name.').waitFor();
  await capture('profile-editor.invalid');

  await page.getByLabel('Name', { exact: true }).fill('Family');
  await page.getByRole('searchbox', { name: 'Search devices' }).fill('ipad');
  await page.getByRole('checkbox', { name: /^Kids iPad,/ }).click();
  await capture('profile-editor.moving');
});

test('profile at an offline location', async ({
  page,
  control,
  home,
  createApiClient,
  openHome,
  capture,
}) => {
  await createProfile(createApiClient(home), home, { deviceNames: [] });
  await takeHomeOffline(control, home);
  await openHome(home);
  await openProfile(page, 'Kids');
  await capture('profile.location-offline');
});

test('long names on a small phone', async ({ page, home, createApiClient, openHome, capture }) => {
  await createProfile(createApiClient(home), home, {
    name: LONG_NAME,
    deviceNames: home.devices.map(({ name }) => name),
    schedules: [{ ...BEDTIME, name: LONG_NAME }],
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await openHome(home);
  await openTab(page, 'Profiles');
  await page.getByRole('button', { name: /^Allow 30 min/ }).waitFor();
  await capture('profiles.small');

  await openProfile(page, LONG_NAME);
  await page.getByRole('button', { name: 'Add schedule' }).click({ trial: true });
  await capture('profile.small');

  await page.getByRole('button', { name: 'Add schedule' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await capture('schedule-editor.small');
});

test('pause controls of a device', async ({ page, home, createApiClient, openHome, capture }) => {
  await createProfile(createApiClient(home), home, { schedules: [BEDTIME] });
  await openHome(home);
  await openDevice(page, 'iPad');
  await page.getByRole('button', { name: 'Allow 30 min' }).click({ trial: true });
  await capture('device-detail.scheduled-pause');

  await page.getByRole('button', { name: 'Allow 30 min' }).click();
  await page.getByRole('button', { name: 'End extra time' }).waitFor();
  await capture('device-detail.allowed');

  await page.getByRole('button', { name: 'Profile, Kids' }).click();
  await page.getByRole('radio', { name: 'No profile' }).click({ trial: true });
  await capture('device-detail.profile-picker');

  await page.getByRole('radio', { name: 'No profile' }).click();
  await page.getByRole('button', { name: 'Pause for…' }).click();
  await page.getByRole('button', { name: 'For 1 hour' }).click({ trial: true });
  await capture('device-detail.pause-options');
});

test('a device that awaits approval', async ({
  page,
  control,
  home,
  createApiClient,
  openHome,
  capture,
}) => {
  await createApiClient(home).put(`/locations/${home.locationId}/new-device-policy`, {
    policy: 'approve',
  });
  await control.post(`/gateways/${home.gateway.mac}/clients`, {
    mac: '24:0A:C4:00:4F:2A',
    hostName: 'Galaxy-A15',
  });
  await openHome(home);
  await openDevice(page, 'Galaxy A15');
  await page.getByRole('button', { name: 'Approve' }).waitFor();
  await capture('device-detail.awaiting-approval');

  await page.getByRole('button', { name: 'Not mine' }).click();
  await page.getByRole('button', { name: 'Change password' }).click({ trial: true });
  await capture('device-detail.not-mine');
});
