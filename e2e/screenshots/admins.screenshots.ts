import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import { pressButton, waitForButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { addAdmin, openAdmins, sendInvite } from '../support/invites';
import { setConnection } from '../support/phone';

const LONG_NAME = 'The Wolfeschlegelsteinhausen lake cabin';
const LONG_EMAIL = 'facilities.and.network.operations@a-long-company-name.example.com';
const SMALL_PHONE = { width: 320, height: 568 };

async function closeSheet(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function setOffline(page: Page): Promise<void> {
  await setConnection(page, 'offline');
  await page.getByRole('alert').filter({ hasText: 'You’re offline.' }).waitFor();
}

test('admins', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await openAdmins(page);
  await waitForButton(page, 'Invite an admin');
  await capture('admins.default');

  await pressButton(page, 'Invite an admin');
  await waitForButton(page, 'Send invite');
  await capture('admins.invite');
  await page.getByLabel('Their e-mail').fill('invitee@example.com');
  await pressButton(page, 'Send invite');
  await page.getByText('already has a pending invite').waitFor();
  await capture('admins.invite-refused');
  await pressButton(page, 'Close');
  await closeSheet(page, 'Discard');

  await pressButton(page, 'Revoke invite to invitee@example.com');
  await waitForButton(page, 'Keep invite');
  await capture('admins.revoke');
  await closeSheet(page, 'Keep invite');

  await pressButton(page, 'Homeowner (you), Owner');
  await waitForButton(page, 'Close');
  await capture('admins.owner');
  await closeSheet(page, 'Close');

  await pressButton(page, 'Partner, Admin');
  await waitForButton(page, 'Make owner');
  await capture('admins.details');
  await pressButton(page, 'Make owner');
  await waitForButton(page, 'Transfer ownership');
  await capture('admins.transfer');
  await closeSheet(page, 'Cancel');

  await pressButton(page, 'Partner, Admin');
  await pressButton(page, 'Remove admin');
  await waitForButton(page, 'Remove');
  await capture('admins.remove');
  await pressButton(page, 'Remove');
  await waitForButton(page, 'Not now');
  await capture('admins.change-password');
  await closeSheet(page, 'Not now');

  await setOffline(page);
  await capture('admins.offline');
});

test('admins before the list arrives', async ({ page, home, openHome, capture }) => {
  await page.route('**/admins', () => undefined);
  await openHome(home);
  await openAdmins(page);
  await capture('admins.loading');

  await page.route('**/admins', (route) => route.abort());
  await page.reload();
  await openAdmins(page);
  await waitForButton(page, 'Retry');
  await capture('admins.error');
});

test('admins at their extremes', async ({ page, control, createApiClient, openHome, capture }) => {
  const home = await control.createHome({ name: LONG_NAME, preset: 'empty' });
  const admin = await addAdmin(control, home);
  await createApiClient(home).patch('/account', { displayName: LONG_NAME });
  await addAdmin(control, home, LONG_EMAIL);
  await sendInvite(control, home, `second.${LONG_EMAIL}`);
  await sendInvite(control, home, 'invitee@example.com');
  await openHome({ ...home, ...admin });
  await openAdmins(page);
  await page.getByText('5 of 5').waitFor();
  await capture('admins.full');

  await pressButton(page, 'You, Admin');
  await pressButton(page, 'Leave this location');
  await waitForButton(page, 'Stay');
  await capture('admins.leave');
  await closeSheet(page, 'Stay');

  await page.setViewportSize(SMALL_PHONE);
  await capture('admins.small-phone');

  await page.setViewportSize({ width: 390, height: 844 });
  await takeHomeOffline(control, home);
  await page.getByRole('button', { name: 'What to check' }).waitFor();
  await capture('admins.location-offline');
});

test('accept invite', async ({
  page,
  control,
  home,
  account,
  createApiClient,
  openApp,
  capture,
}) => {
  await createApiClient(home).patch('/account', { displayName: 'Homeowner' });
  const { code } = await sendInvite(control, home, account.email);
  const otherInvite = await sendInvite(control, home, 'invitee@example.com');
  async function enterCode(text: string): Promise<void> {
    await page.getByLabel('Invite code').fill(text);
    await pressButton(page, 'Continue');
  }
  async function captureRefusal(text: string, title: string, state: string): Promise<void> {
    await enterCode(text);
    await page.getByRole('heading', { name: title }).waitFor();
    await capture(`accept-invite.${state}`);
    await pressButton(page, 'Back');
  }
  await openApp(account);
  await pressButton(page, 'I have an invite');
  await capture('accept-invite.enter-code');

  await captureRefusal('AAAA-AAAA-AAAA', 'Invite not found', 'not-found');
  await captureRefusal(otherInvite.code, 'another account', 'wrong-account');

  await enterCode(code);
  await waitForButton(page, 'Accept invite');
  await capture('accept-invite.preview');
  await page.setViewportSize(SMALL_PHONE);
  await capture('accept-invite.small-phone');
  await page.setViewportSize({ width: 390, height: 844 });
  await pressButton(page, 'Not now');

  await page.route('**/invites/*', () => undefined, { times: 1 });
  await enterCode(code);
  await capture('accept-invite.loading');
  await pressButton(page, 'Back');

  await page.route('**/invites/*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await enterCode(code);
  await waitForButton(page, 'Retry');
  await capture('accept-invite.error');
  await pressButton(page, 'Back');

  await createApiClient(account).post(`/invites/${code}/accept`);
  await captureRefusal(code, 'already accepted', 'accepted');

  const admin = await addAdmin(control, home);
  const revokedInvite = await sendInvite(control, { ...home, ...admin }, 'other@example.com');
  await createApiClient(admin).delete('/account');
  await captureRefusal(revokedInvite.code, 'Invite revoked', 'revoked');

  await control.setClock(addDays(Date.now(), 8).toISOString());
  await captureRefusal(otherInvite.code, 'Invite expired', 'expired');

  await enterCode('BBBB-BBBB-BBBB');
  await pressButton(page, 'Check the code');
  await setOffline(page);
  await capture('accept-invite.offline');
});

test('invite link', async ({ page, control, home, createApiClient, openApp, capture }) => {
  await createApiClient(home).patch('/account', { displayName: 'Homeowner' });
  const { link, code } = await sendInvite(control, home, 'invitee@example.com');
  await page.goto(link);
  await capture('invite-page.default');

  await page.goto(link.slice(0, -1));
  await capture('invite-page.not-found');

  await openApp(undefined, { path: `/invite/${code}` });
  await page.getByText('To open your invite').waitFor();
  await capture('sign-in.invite');
});

test('contact info and account deletion', async ({ page, control, demoHome, openApp, capture }) => {
  await control.createHome({ email: demoHome.email, name: LONG_NAME, preset: 'empty' });
  await addAdmin(control, await control.createHome({ name: 'Studio' }), demoHome.email);
  await addAdmin(control, demoHome, 'other@example.com');
  await openApp(demoHome);
  await pressButton(page, 'Settings');
  await waitForButton(page, 'Name, Homeowner');
  await capture('settings.named');

  await pressButton(page, 'Phone, Not set');
  await page.getByLabel('Phone', { exact: true }).fill('555');
  await pressButton(page, 'Save');
  await page.getByText('Enter 7 to 15 digits').waitFor();
  await capture('settings.invalid-phone');
  await pressButton(page, 'Close');
  await closeSheet(page, 'Discard');

  await pressButton(page, 'Delete account');
  await waitForButton(page, `Transfer ${demoHome.name}`);
  await capture('delete-account.blocked');

  await pressButton(page, `Transfer ${demoHome.name}`);
  await page.getByRole('radio', { name: 'Partner' }).click();
  await capture('delete-account.transfer');
  await closeSheet(page, 'Transfer ownership');
  await expect(page.getByText('now owns')).not.toBeInViewport();
  await capture('delete-account.default');

  await pressButton(page, 'Delete my account');
  await waitForButton(page, 'Delete for good');
  await capture('delete-account.confirm');
  await closeSheet(page, 'Keep my account');

  await setOffline(page);
  await capture('delete-account.offline');
  await pressButton(page, 'Back');
  await capture('settings.offline');
});
