import { findDevice } from '../support/control-api';
import { expect, test } from '../support/fixtures';
import { getDeviceRow, openDevice, openTab } from '../support/navigation';
import { BEDTIME, createProfile, openProfile, pickTime, TUESDAY_NIGHT } from '../support/profiles';

const LIMIT_MESSAGE = 'A profile can have up to 10 schedules. Delete one to add another.';

test('check 6: a Mon–Fri 21:00–07:00 schedule pauses the device on Tuesday at 22:00', async ({
  page,
  control,
  home,
  openHome,
}) => {
  await control.setClock(TUESDAY_NIGHT);
  await openHome(home);
  await openTab(page, 'Profiles');
  await page.getByRole('button', { name: 'Create a profile' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Kids');
  await page.getByRole('checkbox', { name: /^iPad,/ }).click();
  await page.getByRole('button', { name: 'Create profile' }).click();

  await page.getByRole('button', { name: 'Add schedule' }).click();
  await page.getByRole('button', { name: 'Homework', exact: true }).click();
  await page.getByLabel('Name (optional)').fill('Bedtime');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await pickTime(page, 'From', '21:00');
  await pickTime(page, 'Until', '07:00');
  await page.getByRole('button', { name: 'Save schedule' }).click();

  await expect(page.getByText('Mon–Fri · 9:00 PM – 7:00 AM')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Devices');
  await expect(getDeviceRow(page, 'iPad')).toHaveAccessibleName(/Paused by Bedtime until 7:00 AM/);
  expect(await control.hasInternetAccess(home.gateway, findDevice(home, 'iPad').mac)).toBe(false);
});

test('check 7: an eleventh schedule is refused', async ({
  page,
  home,
  createApiClient,
  openHome,
}) => {
  await createProfile(createApiClient(home), home, { schedules: Array(10).fill(BEDTIME) });
  await openHome(home);
  await openProfile(page, 'Kids');

  await page.getByRole('button', { name: 'Add schedule' }).click();

  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  await expect(page.getByText('Schedules · 10 of 10')).toBeVisible();
});

test('check 7: the server refuses an eleventh schedule when another admin adds the tenth first', async ({
  page,
  home,
  createApiClient,
  openHome,
}) => {
  const api = createApiClient(home);
  const profilePath = await createProfile(api, home, { schedules: Array(9).fill(BEDTIME) });
  await openHome(home);
  await openProfile(page, 'Kids');
  await page.getByRole('button', { name: 'Add schedule' }).click();
  await api.post(`${profilePath}/schedules`, BEDTIME);

  await page.getByRole('button', { name: 'Save schedule' }).click();

  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  expect((await api.get<{ schedules: object[] }>(profilePath)).schedules).toHaveLength(10);
});

test('two taps from Home pause a profile’s devices', async ({
  page,
  control,
  home,
  createApiClient,
  openHome,
}) => {
  await createProfile(createApiClient(home), home);
  await openHome(home);

  await openTab(page, 'Profiles');
  await page.getByRole('button', { name: 'Pause now, Kids' }).click();

  await expect(page.getByRole('button', { name: 'Resume, Kids' })).toBeVisible();
  expect(await control.hasInternetAccess(home.gateway, findDevice(home, 'iPad').mac)).toBe(false);
});

test('two taps from Home give extra time, after which the pause returns on screen', async ({
  page,
  control,
  home,
  createApiClient,
  openHome,
}) => {
  const { mac } = findDevice(home, 'iPad');
  await control.setClock(TUESDAY_NIGHT);
  await page.clock.setSystemTime(TUESDAY_NIGHT);
  await createProfile(createApiClient(home), home, { schedules: [BEDTIME] });
  await openHome(home);

  await openTab(page, 'Profiles');
  await page.getByRole('button', { name: 'Allow 30 min, Kids' }).click();

  await expect(page.getByRole('button', { name: /^Kids, Allowed until/ })).toBeVisible();
  expect(await control.hasInternetAccess(home.gateway, mac)).toBe(true);

  await control.setClock('2026-12-09T03:35:00Z');

  await expect(page.getByRole('button', { name: /^Kids, Paused by Bedtime/ })).toBeVisible();
  expect(await control.hasInternetAccess(home.gateway, mac)).toBe(false);
});

test('resuming a device explains the schedule that still pauses it', async ({
  page,
  control,
  home,
  createApiClient,
  openHome,
}) => {
  const api = createApiClient(home);
  await control.setClock(TUESDAY_NIGHT);
  await page.clock.setSystemTime(TUESDAY_NIGHT);
  await createProfile(api, home, { schedules: [BEDTIME] });
  await api.post(`/locations/${home.locationId}/devices/${findDevice(home, 'iPad').id}/pause`);
  await openHome(home);
  await openDevice(page, 'iPad');

  await page.getByRole('button', { name: 'Resume internet' }).click();

  await expect(page.getByText(/iPad is still paused by Bedtime until .*7:00 AM/)).toBeVisible();
});
