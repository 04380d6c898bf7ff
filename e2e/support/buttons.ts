import type { Locator, Page } from '@playwright/test';

/** A string must equal the button's whole label. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Also waits until the button is enabled and its sheet has stopped moving. */
export function waitForButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click({ trial: true });
}
