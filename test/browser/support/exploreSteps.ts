import type { Page } from '@playwright/test';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { openApp } from './openApp.ts';

/** A Tuesday morning in Lisbon, when some places are open and others are about to. */
const MORNING_TIME = '2027-05-11T08:41:00Z';

export async function openExplore(page: Page, server: TestApi, user?: TestUser): Promise<void> {
  await page.clock.setSystemTime(MORNING_TIME);
  await openApp(page, server, { user: user ?? (await createUser(server)) });
  await page.getByText('Nearby in Lisbon').waitFor();
}

/** `resultName` matches the accessible name of the result's row. */
export async function openSearchResult(
  page: Page,
  query: string,
  resultName = new RegExp(`^${query}`),
): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: resultName }).first().click();
}
