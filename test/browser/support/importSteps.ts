import type { Page } from '@playwright/test';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { openApp } from './openApp.ts';

export async function openImport(page: Page, server: TestApi): Promise<TestUser> {
  const user = await createUser(server);
  await openApp(page, server, { user });
  await page.getByRole('button', { name: 'Import video' }).click();
  return user;
}

export async function submitLink(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Link to a video or post' }).fill(text);
  await page.getByRole('button', { name: 'Find places' }).click();
}

export async function chooseScreenshot(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a screenshot' }).click();
  await (await fileChooser).setFiles({ name: 'screenshot.jpg', mimeType: 'image/jpeg', buffer });
}
