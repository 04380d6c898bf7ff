import type { CDPSession, Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { openTab } from '../support/navigation';

const ROUND_COUNT = 3;
// Lets the requests and renders that follow a step count towards it.
const SETTLE_MS = 700;

// A phone keeps the layout of a covered screen. A browser removes it, after which FlashList
// measures each row as 0 points high and mounts them all.
const KEEP_COVERED_LAYOUT_CSS = `[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

type Step = (page: Page) => Promise<void>;

/** Each step continues from the one before. */
const STEPS: Record<string, Step> = {
  'Start on the Dashboard': async (page) => {
    await page.goto(new URL('/', process.env.E2E_APP_URL).href);
    await page.getByText(/devices online/).waitFor();
    await page.addStyleTag({ content: KEEP_COVERED_LAYOUT_CSS });
  },
  'Open the network map': async (page) => {
    await page.getByRole('button', { name: /Network map/ }).click();
    await page.getByRole('button', { name: /^This phone,/ }).waitFor();
  },
  'Return to the Dashboard': (page) => page.getByRole('button', { name: 'Back' }).click(),
  'Open Devices': async (page) => {
    await openTab(page, 'Devices');
    await page.getByRole('button', { name: /This phone/ }).waitFor();
  },
  'Open a device': async (page) => {
    await page.getByRole('button', { name: /This phone/ }).click();
    await page.getByRole('button', { name: 'Pause for…' }).waitFor();
  },
  'Return to Devices': (page) => page.getByRole('button', { name: 'Back' }).click(),
  'Type a search of 4 letters': (page) =>
    page.getByPlaceholder('Search name, IP or MAC').pressSequentially('ipad'),
  'Open Profiles': (page) => openTab(page, 'Profiles'),
  'Open the profile editor': async (page) => {
    await page.getByRole('button', { name: 'Add profile' }).click();
    await page.getByRole('checkbox').first().waitFor();
  },
};

async function readMainThreadMs(session: CDPSession): Promise<number> {
  const { metrics } = await session.send('Performance.getMetrics');
  const getMs = (name: string): number =>
    1000 * (metrics.find((metric) => metric.name === name)?.value ?? NaN);
  // Playwright's own queries run on the same thread.
  return getMs('TaskDuration') - getMs('DevToolsCommandDuration');
}

/** Returns each step's lowest CPU time on the main thread, in milliseconds. */
async function timeSteps(page: Page): Promise<Map<string, number>> {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  const timings = new Map<string, number>();
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    // Loading the page resets the totals, so the first step starts from those of an empty page.
    await page.goto('about:blank');
    for (const [name, runStep] of Object.entries(STEPS)) {
      const startMs = await readMainThreadMs(session);
      await runStep(page);
      await page.waitForTimeout(SETTLE_MS);
      const stepMs = (await readMainThreadMs(session)) - startMs;
      timings.set(name, Math.min(timings.get(name) ?? Infinity, stepMs));
    }
  }
  return timings;
}

test('main screens with 60 and 600 devices', async ({ page, secondPage, control, openHome }) => {
  test.setTimeout(600_000);
  const usualHome = await control.createHome({ preset: 'usual' });
  await openHome(usualHome);
  const usualTimings = await timeSteps(page);

  const largeHome = await control.createHome({ preset: 'large' });
  await openHome(largeHome, { page: secondPage });
  const largeTimings = await timeSteps(secondPage);

  console.log('| Step | 60 devices | 600 devices | Ratio |\n| --- | --- | --- | --- |');
  for (const [name, usualMs] of usualTimings) {
    const largeMs = largeTimings.get(name) ?? NaN;
    const ratio = (largeMs / usualMs).toFixed(1);
    console.log(`| ${name} | ${usualMs.toFixed(0)} ms | ${largeMs.toFixed(0)} ms | ${ratio} × |`);
  }
});
