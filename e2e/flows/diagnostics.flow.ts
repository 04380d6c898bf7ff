import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const ALLOW_ANY_ORIGIN = { 'Access-Control-Allow-Origin': '*' };

/** Resolves with the server's status and everything that the next upload sends. */
async function captureUpload(page: Page): Promise<{ status: number; content: string }> {
  return new Promise((resolve) => {
    void page.route(
      '**/diagnostics',
      async (route) => {
        const request = route.request();
        const response = await route.fetch();
        await route.fulfill({ response });
        const content = `${JSON.stringify(request.headers())}${request.postData()}`;
        resolve({ status: response.status(), content });
      },
      { times: 1 },
    );
  });
}

test('a failed call is reported without the token or the location', async ({
  page,
  home,
  openHome,
}) => {
  const upload = captureUpload(page);
  await page.route('**/dashboard', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' }, headers: ALLOW_ANY_ORIGIN }),
  );

  await openHome(home);

  const { status, content } = await upload;
  expect(status).toBe(204);
  expect(content).toContain('GET /locations/:id/dashboard');
  expect(content).not.toContain(home.token);
  expect(content).not.toContain(home.locationId);
});

test('a rendering error is reported with its stack', async ({ page, stack, account, openApp }) => {
  const upload = captureUpload(page);
  await page.route(`${stack.apiUrl}/locations`, (route) =>
    route.fulfill({ json: [null], headers: ALLOW_ANY_ORIGIN }),
  );

  await openApp(account);

  await expect(page.getByRole('button', { name: 'Restart Trellis' })).toBeVisible();
  const { status, content } = await upload;
  expect(status).toBe(204);
  expect(content).toMatch(/^[\w$.]+:\d+:\d+$/m);
});
