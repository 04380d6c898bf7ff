import { expect, test } from '../support/fixtures';
import { openTab } from '../support/navigation';

const TABS = {
  home: 'Home',
  devices: 'Devices',
  profiles: 'Profiles',
  wifi: 'My Wi-Fi',
  more: 'More',
};

test('cold start offline', async ({ page, demoHome, openHome, capture }) => {
  await openHome(demoHome);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toMatch(/^(?=.*\/devices")(?=.*\/profiles")(?=.*\/dashboard")/);
  await page.addInitScript(() => {
    globalThis.trellisDevConfig = { ...globalThis.trellisDevConfig, connection: 'offline' };
  });
  await page.reload();

  for (const [state, tabName] of Object.entries(TABS)) {
    await openTab(page, tabName);
    await expect(page.getByRole('alert').filter({ hasText: 'Last updated' })).toBeVisible();
    await capture(`offline.${state}`);
  }
});
