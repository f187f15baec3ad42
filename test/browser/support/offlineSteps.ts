import type { Locator, Page } from '@playwright/test';
import type { TestApi } from '../../support/createTestServer.ts';
import { createCatalogStops } from '../../support/planRequests.ts';
import { openNewPlan, SCATTERED_LISBON_SLUGS } from './planSteps.ts';

export function openLisbonPlan(page: Page, server: TestApi) {
  const stops = createCatalogStops('lisbon', SCATTERED_LISBON_SLUGS);
  return openNewPlan(page, server, { title: 'Lisbon on foot', stops });
}

export function getDownloadSwitch(page: Page): Locator {
  return page.getByRole('switch', { name: 'Download for offline' });
}

export async function downloadOpenPlan(page: Page): Promise<void> {
  await getDownloadSwitch(page).click();
  await page.getByText(/^Ready offline/).waitFor();
}
