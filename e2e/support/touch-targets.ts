import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'input',
  'select',
  ...['button', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join();

/** Returns the label and size of each visible control that is under 44 points on either side. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map((control) => ({
        label: control.ariaLabel ?? control.textContent,
        width: control.offsetWidth,
        height: control.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ label, width, height }) => `${label}: ${width} × ${height}`);
}
