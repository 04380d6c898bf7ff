import { writeFile } from 'node:fs/promises';

import { expect, test as base, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { type Account, ControlApi, type Home } from './control-api';
import { JsonClient } from './json-client';
import { type Stack, startStack } from './stack';
import { findSmallTargets } from './touch-targets';

interface OpenOptions extends Omit<NonNullable<typeof trellisDevConfig>, 'apiUrl' | 'token'> {
  /** The phone to open the app on. The default is the test's `page`. */
  page?: Page;
  /** A deep link's path. */
  path?: string;
}

export interface TestOptions {
  /** Where the server's and the phones' clocks start. The default is the machine's time. */
  startTime: string | undefined;
}

interface TestFixtures extends TestOptions {
  control: ControlApi;
  /** A new account without locations. */
  account: Account;
  /** A new account's finished location with five devices. */
  home: Home;
  /** A new account's copy of the demo login's home. */
  demoHome: Home;
  /** Returns a client of the real API, signed in as `account`. */
  createApiClient: (account: Account) => JsonClient;
  /** Starts the app, signed in as `account` or signed out. */
  openApp: (account?: Account, options?: OpenOptions) => Promise<void>;
  /** Starts the app as the home's owner and opens the home's Dashboard. */
  openHome: (home: Home, options?: OpenOptions) => Promise<void>;
  /** Another phone, with its own storage. */
  secondPage: Page;
  /** Writes `page` in both themes and checks its touch targets. The name is `<screen>.<state>`. */
  capture: (name: `${string}.${string}`) => Promise<void>;
}

export const test = base.extend<TestFixtures, { stack: Stack }>({
  startTime: [undefined, { option: true }],

  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  control: [
    async ({ stack, startTime }, provide, testInfo) => {
      const control = new ControlApi(stack.controlUrl);
      if (startTime) await control.setClock(startTime);
      await provide(control);
      const log = stack.takeLog();
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('server.log'), log);
      }
      await control.delete('/gateways');
      await control.delete('/clock');
    },
    { auto: true },
  ],

  account: async ({ control }, provide) => provide(await control.createAccount()),

  home: async ({ control }, provide) => provide(await control.createHome()),

  demoHome: async ({ control }, provide) => provide(await control.createHome({ preset: 'demo' })),

  createApiClient: ({ stack }, provide) =>
    provide((account) => new JsonClient(stack.apiUrl, account.token)),

  openApp: ({ stack, control, startTime, page: firstPage }, provide) =>
    provide(async (account, { page = firstPage, path = '/', ...devConfig } = {}) => {
      page.on('pageerror', (error) => console.error(`Uncaught error in the app: ${error.stack}`));
      // An error that the app's error boundary catches reaches only the console.
      page.on('console', (message) => {
        if (message.type() === 'error' && message.args().length > 0) console.error(message.text());
      });
      if (startTime) await page.clock.setSystemTime(await control.getClock());
      await page.addInitScript(
        (config) => Object.assign(globalThis, { trellisDevConfig: config }),
        { ...devConfig, apiUrl: stack.apiUrl, token: account?.token },
      );
      await page.goto(new URL(path, process.env.E2E_APP_URL).href);
    }),

  openHome: ({ openApp, page: firstPage }, provide) =>
    provide(async (home, { page = firstPage, ...options } = {}) => {
      await openApp(home, { page, ...options });
      await page.getByRole('button', { name: home.name }).first().click();
      await page.getByRole('tab', { name: 'Devices' }).waitFor();
    }),

  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },

  capture: ({ page }, provide) =>
    provide(async (name) => {
      await captureScreen(page, name);
      expect.soft(await findSmallTargets(page), `Touch targets of ${name}`).toEqual([]);
    }),
});

export { expect } from '@playwright/test';
