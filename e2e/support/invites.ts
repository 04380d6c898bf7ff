import { expect, type Page } from '@playwright/test';

import type { Account, ControlApi, Home } from './control-api';
import { JsonClient } from './json-client';
import { openTab } from './navigation';

interface MailedInvite {
  /** The address of the server's invite page. */
  link: string;
  code: string;
}

export async function readInvite(control: ControlApi, email: string): Promise<MailedInvite> {
  const link = await control.waitForMail(email, /\S+\/invite\/\S+/);
  return { link, code: link.slice(link.lastIndexOf('/') + 1) };
}

export async function sendInvite(
  control: ControlApi,
  home: Home,
  email: string,
): Promise<MailedInvite> {
  const api = new JsonClient(home.apiUrl, home.token);
  await api.post(`/locations/${home.locationId}/invites`, { email });
  return readInvite(control, email);
}

/** Makes an account, by default a new one, an admin of `home`. */
export async function addAdmin(control: ControlApi, home: Home, email?: string): Promise<Account> {
  const account = await control.createAccount(email);
  const { code } = await sendInvite(control, home, account.email);
  await new JsonClient(home.apiUrl, account.token).post(`/invites/${code}/accept`);
  return account;
}

/** Opens Admins from any tab. */
export async function openAdmins(page: Page): Promise<void> {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Admins' }).click();
  await expect(page.getByRole('heading', { name: 'Admins', exact: true })).toBeVisible();
}
