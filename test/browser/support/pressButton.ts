import type { Page } from '@playwright/test';

/** Presses the last match, which is in the topmost screen or sheet. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
