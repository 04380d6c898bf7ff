import { expect, test } from '../support/fixtures';

test('shows the cached dashboard on a cold start offline', async ({ page, home, openHome }) => {
  await openHome(home);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('/dashboard');

  await page.addInitScript(() => {
    globalThis.trellisDevConfig = { ...globalThis.trellisDevConfig, connection: 'offline' };
  });
  await page.reload();

  await expect(
    page.getByRole('alert').filter({ hasText: 'You’re offline. Last updated' }),
  ).toBeVisible();
  await expect(page.getByText('Internet was online')).toBeVisible();
});

test('returns to Sign-in when the session ends elsewhere', async ({
  page,
  home,
  openHome,
  createApiClient,
}) => {
  await openHome(home);

  await createApiClient(home).post('/auth/sign-out');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
