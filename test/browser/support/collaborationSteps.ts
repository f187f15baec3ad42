import type { Page } from '@playwright/test';
import type { Folder, Plan } from '@wayfinch/common';
import type { TestApi } from '../../support/createTestServer.ts';
import type { TestUser } from '../../support/createUser.ts';
import { openApp } from './openApp.ts';
import { openPlansTab } from './planSteps.ts';

export async function openPlanAs(
  page: Page,
  server: TestApi,
  user: TestUser,
  plan: Plan,
): Promise<void> {
  await openApp(page, server, { user });
  await openPlansTab(page);
  await page.getByText(plan.title).click();
  await page.getByRole('button', { name: 'Invite people' }).waitFor();
}

/** Restarts the open preview with the link as its launch URL. */
export async function openInviteLink(
  page: Page,
  { inviteCode }: Pick<Folder, 'inviteCode'>,
): Promise<void> {
  await page.evaluate((code) => (location.hash = `/invites/${code}`), inviteCode);
  await page.reload();
}

export async function addNote(page: Page, placeName: string, note: string): Promise<void> {
  await page.getByText(placeName, { exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'Save' }).click();
}
