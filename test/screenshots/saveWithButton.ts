import type { Page } from '@playwright/test';
import { saveScreenshot } from './saveScreenshot.ts';

/** Scrolls to the button `name`, then saves the screenshot `sceneName`. */
export async function saveWithButton(
  page: Page,
  name: string | RegExp,
  sceneName: string,
): Promise<void> {
  // A trial click waits until the button has stopped moving.
  await page.getByRole('button', { name, exact: true }).last().click({ trial: true });
  await saveScreenshot(page, sceneName);
}
