import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { type ControlApi, findDevice } from '../support/control-api';
import { expect, test } from '../support/fixtures';
import { addAdmin, openAdmins, readInvite, sendInvite } from '../support/invites';
import { getDeviceRow, openTab } from '../support/navigation';

async function inviteAdmin(page: Page, email: string): Promise<void> {
  await openAdmins(page);
  await pressButton(page, 'Invite an admin');
  await page.getByLabel('Their e-mail').fill(email);
  await pressButton(page, 'Send invite');
  await expect(page.getByRole('button', { name: `Revoke invite to ${email}` })).toBeVisible();
}

/** Follows the mail's link, and returns the path of the page's app link, which a browser lacks. */
async function followInviteLink(page: Page, control: ControlApi, email: string): Promise<string> {
  await page.goto((await readInvite(control, email)).link);
  const appLink = await page.getByRole('link', { name: 'Open in Trellis' }).getAttribute('href');
  return String(appLink).replace('trellis:/', '');
}

test('check 10: an invitee who signs in through the link has the location as an admin', async ({
  page,
  secondPage,
  control,
  home,
  openHome,
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  await openHome(home);
  await inviteAdmin(page, email);

  const path = await followInviteLink(secondPage, control, email);
  await openApp(undefined, { page: secondPage, path });
  await secondPage.getByLabel('E-mail').fill(email);
  await pressButton(secondPage, 'Send code');
  const codeField = secondPage.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await control.waitForSignInCode(email));
  await pressButton(secondPage, 'Accept invite');
  await secondPage.getByRole('button', { name: 'switch location' }).click();
  await secondPage.getByRole('button', { name: 'All locations' }).click();

  await expect(
    secondPage.getByRole('button', { name: `${home.name}, Online, 5 devices · Admin` }),
  ).toBeVisible();
});

test('check 11: an invite of 8 days ago shows "Invite expired"', async ({
  page,
  control,
  home,
  account,
  openApp,
}) => {
  const { code } = await sendInvite(control, home, account.email);
  await control.advanceClock({ days: 8 });

  await openApp(account, { path: `/invite/${code}` });

  await expect(page.getByRole('heading', { name: 'Invite expired' })).toBeVisible();
});

test('two accounts go from the invite mail to a pause that both see', async ({
  page,
  secondPage,
  control,
  home,
  account,
  openHome,
  openApp,
}) => {
  await openHome(home);
  await inviteAdmin(page, account.email);
  const path = await followInviteLink(secondPage, control, account.email);
  await openApp(account, { page: secondPage, path });
  await pressButton(secondPage, 'Accept invite');
  await expect(page.getByRole('button', { name: `${account.email}, Admin` })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Devices');

  await openTab(secondPage, 'Devices');
  await getDeviceRow(secondPage, 'iPad').click();
  await pressButton(secondPage, 'Pause internet');

  await expect(secondPage.getByRole('button', { name: 'Resume internet' })).toBeVisible();
  await expect(getDeviceRow(page, 'iPad')).toHaveAccessibleName(/Paused/);
  expect(await control.hasInternetAccess(home.gateway, findDevice(home, 'iPad').mac)).toBe(false);
});

test('a typed code joins the location', async ({ page, control, home, account, openApp }) => {
  const { code } = await sendInvite(control, home, account.email);
  await openApp(account);

  await pressButton(page, 'I have an invite');
  await page.getByLabel('Invite code').fill(code.toLowerCase().replaceAll('-', ' '));
  await pressButton(page, 'Continue');
  await pressButton(page, 'Accept invite');

  await expect(page.getByRole('button', { name: `${home.name}, switch location` })).toBeVisible();
});

test('a removed admin’s phone closes and forgets the location', async ({
  page,
  secondPage,
  control,
  home,
  openHome,
}) => {
  const admin = await addAdmin(control, home);
  await Promise.all([openHome(home), openHome({ ...home, ...admin }, { page: secondPage })]);
  const readStorage = () => secondPage.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('/dashboard');

  await openAdmins(page);
  await pressButton(page, `${admin.email}, Admin`);
  await pressButton(page, 'Remove admin');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Change Wi-Fi password');

  await expect(page.getByRole('heading', { name: 'Change Wi-Fi', exact: true })).toBeVisible();
  await expect(secondPage.getByText('No network yet')).toBeVisible();
  await expect.poll(readStorage).not.toContain(home.locationId);
});

test('an owner transfers the location and then deletes the account', async ({
  page,
  control,
  home,
  openApp,
  createApiClient,
}) => {
  const admin = await addAdmin(control, home);
  await openApp(home);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');

  await pressButton(page, `Transfer ${home.name}`);
  await pressButton(page, 'Transfer ownership');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await createApiClient(admin).get('/locations')).toMatchObject([{ role: 'owner' }]);
});
