import type { Locator, Page } from '@playwright/test';
import { pressButton } from './pressButton.ts';

export async function openSettingsRow(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Passport' }).click();
  await pressButton(page, 'Settings');
  await pressButton(page, name);
}

export function getReviewCard(page: Page, title: string): Locator {
  return page.getByRole('article', { name: title, exact: true });
}
