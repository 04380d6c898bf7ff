import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Also waits until the button is enabled and its sheet has stopped moving. */
export function waitForButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click({ trial: true });
}
