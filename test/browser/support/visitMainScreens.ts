import type { Page } from '@playwright/test';
import { recordDemoTrip } from '@wayfinch/dev-api/src/demoData/recordDemoTrip.ts';
import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser } from '../../support/createUser.ts';
import { createCatalogStops, postPlan } from '../../support/planRequests.ts';
import { askAssistant, LISBON_REQUEST, openAssistant } from './assistantSteps.ts';
import { openCommunityTab } from './communitySteps.ts';
import { openSearchResult } from './exploreSteps.ts';
import { submitLink } from './importSteps.ts';
import { openApp } from './openApp.ts';
import { openPlansTab, SCATTERED_LISBON_SLUGS } from './planSteps.ts';
import { pressButton } from './pressButton.ts';
import {
  createScreenInspector,
  type ScreenHandler,
  type ScreenInspector,
} from './screenInspector.ts';

const PLAN_TITLE = 'Lisbon on foot';
const DEMO_TRIP = { destinationId: 'rome', stampCount: 3, ageDays: 30 };

async function visitExplore(page: Page, inspectScreen: ScreenInspector): Promise<void> {
  await inspectScreen('explore', 'Nearby in Lisbon');
  await openAssistant(page);
  await askAssistant(page, LISBON_REQUEST);
  await inspectScreen('itinerary', 'Save all');
  await pressButton(page, 'Close');
  await pressButton(page, 'Import video');
  await submitLink(page, SAMPLE_POSTS.tiktok.url);
  await inspectScreen('import', 'Add to plan (3)');
  await pressButton(page, 'Back');
  await openSearchResult(page, 'Belém Tower');
  await inspectScreen('place', 'Listen');
  await pressButton(page, 'Back');
}

async function visitCommunity(page: Page, inspectScreen: ScreenInspector): Promise<void> {
  await openCommunityTab(page);
  await inspectScreen('community', 'Local host');
  await pressButton(page, 'New post');
  await inspectScreen('composer', 'Your tip');
  await pressButton(page, 'Close');
}

async function visitPassport(page: Page, inspectScreen: ScreenInspector): Promise<void> {
  await page.getByRole('tab', { name: 'Passport' }).click();
  await inspectScreen('passport', '3 places');
  await pressButton(page, 'Leaderboard');
  await inspectScreen('leaderboard', 'Mina');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await inspectScreen('settings', 'Preferences');
  await pressButton(page, 'Back');
}

async function visitPlans(page: Page, inspectScreen: ScreenInspector): Promise<void> {
  await openPlansTab(page);
  await inspectScreen('plans', PLAN_TITLE);
  await pressButton(page, 'New plan');
  await inspectScreen('new-plan', 'Create plan');
  await pressButton(page, 'Close');
  await page.getByText(PLAN_TITLE).click();
  await inspectScreen('plan', 'Start trip');
  await pressButton(page, /Estrela Basilica.*note/);
  await inspectScreen('stop', 'Remove from plan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Optimize route');
  await inspectScreen('route', 'Accept');
  await pressButton(page, 'Revert');
  await pressButton(page, 'Start trip');
  await inspectScreen('trip', 'Next stop');
}

/** Opens each main screen and sheet in one app start, and calls `onScreen` once it has loaded. */
export async function visitMainScreens(
  page: Page,
  server: TestApi,
  onScreen: ScreenHandler,
): Promise<void> {
  const user = await createUser(server);
  const stops = createCatalogStops('lisbon', SCATTERED_LISBON_SLUGS);
  await postPlan(user, { title: PLAN_TITLE, stops });
  await recordDemoTrip(server.dependencies, user.id, DEMO_TRIP);
  await openApp(page, server, { user });

  for (const visitTab of [visitExplore, visitCommunity, visitPassport, visitPlans]) {
    await visitTab(page, createScreenInspector(page, onScreen));
  }
}
