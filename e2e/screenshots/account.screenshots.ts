import { test } from '../support/fixtures';
import { takeHomeOffline } from '../support/homes';
import { setConnection } from '../support/phone';

test('sign-in', async ({ page, openApp, control, capture }) => {
  await openApp();
  await page.getByLabel('E-mail').fill('homeowner@example.com');
  await capture('sign-in.email');

  await setConnection(page, 'offline');
  await page.getByText('You’re offline.').waitFor();
  await capture('sign-in.offline');

  await setConnection(page, 'wifi');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('04');
  await capture('sign-in.code');

  const code = await control.waitForSignInCode('homeowner@example.com');
  await page.getByLabel('6-digit code').fill(code === '048213' ? '048214' : '048213');
  await page.getByText('2 tries left').waitFor();
  await capture('sign-in.wrong-code');

  await page.getByLabel('6-digit code').fill(code === '111111' ? '111112' : '111111');
  await page.getByText('1 try left').waitFor();
  await page.getByLabel('6-digit code').fill(code === '222222' ? '222223' : '222222');
  await page.getByText('no tries left').waitFor();
  await capture('sign-in.no-tries-left');
});

test('sign-in with a slow or refusing server', async ({ page, openApp, capture }) => {
  const sendButton = page.getByRole('button', { name: 'Send code' });
  await page.route('**/auth/code', () => undefined);
  await openApp();
  await page.getByLabel('E-mail').fill('homeowner@example.com');
  await sendButton.click();
  await capture('sign-in.sending');
  await page.getByText('took too long').waitFor();
  await capture('sign-in.timeout');

  await page.route('**/auth/code', (route) =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '5400', 'Access-Control-Expose-Headers': 'Retry-After' },
      json: { code: 'rate_limited', message: '' },
    }),
  );
  await sendButton.click();
  await page.getByText('Too many tries').waitFor();
  await capture('sign-in.rate-limited');
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await page.getByText('Send a new code in').waitFor();
  await capture('sign-in.resend-wait');
});

test('locations before the first setup', async ({ page, stack, account, openApp, capture }) => {
  const listUrl = `${stack.apiUrl}/locations`;
  await page.route(listUrl, () => undefined);
  await openApp(account);
  await page.getByRole('progressbar').first().waitFor();
  await capture('locations.loading');

  await page.route(listUrl, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('locations.error');

  await page.unroute(listUrl);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('No network yet').waitFor();
  await capture('locations.empty');
});

test('locations', async ({ page, home, control, createApiClient, openApp, capture }) => {
  const longName = 'The Wolfeschlegelsteinhausen lake cabin';
  await control.createHome({ email: home.email, name: longName, preset: 'empty' });
  await createApiClient(home).post('/locations', { name: 'Studio' });
  await takeHomeOffline(control, home);
  await openApp(home);
  await page.getByText('Studio').waitFor();
  await capture('locations.list');

  await page.getByRole('button', { name: 'Discard setup' }).click();
  await page.getByRole('button', { name: 'Keep setup' }).click({ trial: true });
  await capture('locations.discard-setup');
  await page.getByRole('button', { name: 'Keep setup' }).click();

  await setConnection(page, 'offline');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await capture('locations.offline');

  await setConnection(page, 'wifiWithoutInternet');
  await page.getByText('This Wi-Fi has no internet').waitFor();
  await capture('locations.wifi-without-internet');
  await page.getByRole('button', { name: 'What to check' }).click();
  await page.getByRole('button', { name: 'Done' }).click({ trial: true });
  await capture('locations.checklist');
  await page.getByRole('button', { name: 'Done' }).click();

  await setConnection(page, 'wifi');
  await page.getByRole('button', { name: longName }).click();
  await page.getByRole('button', { name: 'switch location' }).click();
  await page.getByRole('button', { name: 'All locations' }).click({ trial: true });
  await capture('locations.switcher');
});

test('settings', async ({ page, control, openApp, capture }) => {
  await openApp(await control.createAccount('partner@example.com'));
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByText('partner@example.com').waitFor();
  await capture('settings.default');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Stay signed in' }).click({ trial: true });
  await capture('settings.sign-out');
});

test('settings and account deletion before they load', async ({
  page,
  account,
  openApp,
  capture,
}) => {
  const accountRoutes = /\/account(\/deletion-preview)?$/;
  async function captureScreens(state: 'loading' | 'error'): Promise<void> {
    const indicator =
      state === 'loading'
        ? page.getByRole('progressbar', { name: 'Loading' })
        : page.getByRole('button', { name: 'Retry' });
    await page.getByRole('button', { name: 'Settings' }).click();
    await indicator.waitFor();
    await capture(`settings.${state}`);
    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByRole('heading', { name: 'Delete account' }).waitFor();
    await indicator.waitFor();
    await capture(`delete-account.${state}`);
  }

  await page.route(accountRoutes, () => undefined);
  await openApp(account);
  await captureScreens('loading');

  await page.route(accountRoutes, (route) => route.abort());
  await page.reload();
  await captureScreens('error');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('sign-in', async ({ page, openApp, capture }) => {
    await openApp();
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByText('Enter your e-mail address.').waitFor();
    await capture('sign-in.small-phone');
  });

  test('locations', async ({ page, home, openApp, capture }) => {
    await openApp(home);
    await page.getByText(home.name).waitFor();
    await capture('locations.small-phone');
  });
});
