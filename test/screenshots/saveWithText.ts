import type { Page } from '@playwright/test';
import { saveScreenshot } from './saveScreenshot.ts';

/** Scrolls to `text`, then saves the screenshot `name`. */
export async function saveWithText(page: Page, text: string, name: string): Promise<void> {
  // A trial click waits until a sheet has stopped moving.
  await page.getByText(text).last().click({ trial: true });
  await saveScreenshot(page, name);
}
