import type { Locator, Page } from '@playwright/test';
import { addCalendarDays, type Coordinates, type NewPlan } from '@wayfinch/common';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser } from '../../support/createUser.ts';
import { createCatalogStops, postPlan } from '../../support/planRequests.ts';
import { openApp } from './openApp.ts';
import { openPlansTab } from './planSteps.ts';

/** 90 m from São Jorge Castle, with no other notable place in the default alert radius. */
export const NEAR_CASTLE: Coordinates = { lat: 38.71265, lng: -9.13409 };

const STOP_SLUGS = ['sao-jorge-castle', 'lisbon-cathedral', 'santa-luzia-viewpoint'];

/** Yesterday morning: places are open, and the API refuses only a sample from the future. */
function getStartTime(): string {
  return `${addCalendarDays(new Date().toISOString().slice(0, 10), -1)}T10:30:00Z`;
}

/** Opens a new user's plan with the device at `location`. */
export async function openPlanAt(
  page: Page,
  server: TestApi,
  location: Coordinates | 'denied',
  fields: Partial<NewPlan> = {},
) {
  const user = await createUser(server);
  const plan = await postPlan(user, { stops: createCatalogStops('lisbon', STOP_SLUGS), ...fields });
  await page.clock.install({ time: getStartTime() });
  await openApp(page, server, { user, location });
  await openPlansTab(page);
  await page.getByText(plan.title).click();
  await page.getByRole('button', { name: 'Start trip' }).waitFor();
  return { user, plan };
}

/** The simulated location reports one sample every 5 s. */
export async function simulateDwell(page: Page, durationS: number): Promise<void> {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 5) await page.clock.fastForward(5000);
}

export function getGuideCard(page: Page, placeName = ''): Locator {
  return page.getByRole('region', { name: `You are at ${placeName}` });
}
