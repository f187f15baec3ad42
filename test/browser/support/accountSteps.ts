import type { Page } from '@playwright/test';
import type { TestApi } from '../../support/createTestServer.ts';
import type { TestUser } from '../../support/createUser.ts';
import { openApp } from './openApp.ts';
import { pressButton } from './pressButton.ts';

export async function openSettingsAs(page: Page, server: TestApi, user: TestUser): Promise<void> {
  await openApp(page, server, { user });
  await page.getByRole('tab', { name: 'Passport' }).click();
  await pressButton(page, 'Settings');
}

export async function addAvatar(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles({ name: 'avatar.jpg', mimeType: 'image/jpeg', buffer });
}

export async function submitDeletionEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send code');
}

export async function submitDeletionCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Code').fill(code);
  await pressButton(page, 'Delete my account');
}
