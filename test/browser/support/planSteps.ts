import type { Locator, Page } from '@playwright/test';
import type { NewPlan } from '@wayfinch/common';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser } from '../../support/createUser.ts';
import { postPlan } from '../../support/planRequests.ts';
import { openApp } from './openApp.ts';

/** The order zigzags across central Lisbon. */
export const SCATTERED_LISBON_SLUGS = [
  'estrela-basilica',
  'sao-jorge-castle',
  'sao-pedro-de-alcantara-viewpoint',
  'lisbon-cathedral',
  'carmo-convent',
  'senhora-do-monte-viewpoint',
];

export async function openPlansTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Plans' }).click();
}

/** Opens `newPlan` as the only plan of a new user. */
export async function openNewPlan(page: Page, server: TestApi, newPlan: NewPlan) {
  const user = await createUser(server);
  const plan = await postPlan(user, newPlan);
  await openApp(page, server, { user });
  await openPlansTab(page);
  await page.getByText(plan.title).click();
  await page.getByRole('button', { name: 'Optimize route' }).waitFor();
  return { user, plan };
}

export function getDragHandles(page: Page): Locator {
  return page.getByRole('button', { name: /^Reorder / });
}

export function readStopNames(page: Page): Promise<(string | undefined)[]> {
  return getDragHandles(page).evaluateAll((handles) =>
    handles.map((handle) => handle.ariaLabel?.replace('Reorder ', '')),
  );
}
