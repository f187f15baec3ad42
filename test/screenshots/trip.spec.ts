import type { Page } from '@playwright/test';
import { expect, test } from '../browser/support/fixtures.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import {
  getGuideCard,
  NEAR_CASTLE,
  openPlanAt,
  simulateDwell,
} from '../browser/support/tripSteps.ts';
import { createCatalogStops } from '../support/planRequests.ts';
import { saveScreenshot } from './saveScreenshot.ts';

const TRANSITION_DURATION_MS = 1000;
const LISBON_BAIXA = { lat: 38.7114, lng: -9.1368 };
/** Within the alert radius of Santa Luzia Viewpoint and of the lanes of Alfama. */
const ALFAMA = { lat: 38.7114, lng: -9.1299 };

function createTwoDayStops() {
  return [
    ...createCatalogStops('lisbon', ['estrela-basilica', 'time-out-market'], { visited: true }),
    ...createCatalogStops('lisbon', [
      'sao-jorge-castle',
      'lisbon-cathedral',
      'santa-luzia-viewpoint',
      'carmo-convent',
    ]),
    ...createCatalogStops('lisbon', ['belem-tower'], { dayNumber: 2 }),
  ];
}

async function saveScene(page: Page, name: string): Promise<void> {
  await page.clock.runFor(TRANSITION_DURATION_MS);
  await saveScreenshot(page, name);
}

async function saveSheetScene(page: Page, title: string, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
  await saveScene(page, name);
}

/** The side panel, which switches permissions, is shown only in a wide window. */
async function selectPermission(page: Page, name: string): Promise<void> {
  const phoneSize = page.viewportSize();
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.getByRole('radio', { name }).click();
  if (phoneSize) await page.setViewportSize(phoneSize);
  await expect(page.getByRole('complementary')).toBeHidden();
}

test("today's view", async ({ page, server }) => {
  await openPlanAt(page, server, LISBON_BAIXA, { stops: createTwoDayStops() });
  await pressButton(page, 'Start trip');
  await saveSheetScene(page, 'Which day are you starting?', 'trip-day-choice');
  await pressButton(page, /^Day 1 6 stops/);
  await page.getByRole('button', { name: 'Listen' }).waitFor();
  await saveScene(page, 'trip-next-stop');

  await pressButton(page, 'Skip');
  await saveScene(page, 'trip-skipped');
  await page.clock.fastForward(10_000);
  await pressButton(page, "Today's stops");
  await saveSheetScene(page, "Today's stops", 'trip-stops');
  await pressButton(page, 'Close');

  await pressButton(page, /^Leave this view/);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Explore' }).click();
  await saveScene(page, 'trip-running-bar');
  await pressButton(page, 'Resume trip');

  for (let stopIndex = 0; stopIndex < 3; stopIndex++) await pressButton(page, 'Done');
  await page.clock.fastForward(10_000);
  await saveScene(page, 'trip-day-done');
  await pressButton(page, 'See summary');
  await saveSheetScene(page, 'End this trip?', 'trip-summary');
});

test('the guide card on a trip', async ({ page, server }) => {
  await openPlanAt(page, server, NEAR_CASTLE, { stops: createTwoDayStops().slice(0, -1) });
  await pressButton(page, 'Start trip');
  await simulateDwell(page, 25);
  await expect(getGuideCard(page)).toContainText('New country');
  await page.clock.fastForward(20_000);
  await saveScene(page, 'guide');
});

test('guide cards in a dense quarter', async ({ page, context, server }) => {
  await page.route('**/visits', (route) => route.abort());
  await openPlanAt(page, server, ALFAMA);
  await context.setOffline(true);
  await simulateDwell(page, 25);
  await expect(getGuideCard(page)).toContainText('Visit saved');
  await saveScene(page, 'guide-offline');

  await page.unroute('**/visits');
  await context.setOffline(false);
  await pressButton(page, 'Listen');
  await saveScene(page, 'guide-listening');
});

test('a refused visit, then a trip past its last day', async ({ page, server }) => {
  const json = { error: { code: 'IMPOSSIBLE_TRAVEL', message: 'Simulated refusal' } };
  await page.route('**/visits', (route) => route.fulfill({ status: 422, json }));
  await openPlanAt(page, server, NEAR_CASTLE);
  await pressButton(page, 'Start trip');
  await simulateDwell(page, 25);
  await expect(getGuideCard(page)).toContainText("We couldn't confirm");
  await saveScene(page, 'guide-refused');

  await selectPermission(page, 'Denied');
  await page.clock.fastForward('23:00:00');
  await page.getByText('This trip has ended').waitFor();
  await saveScene(page, 'trip-ended');
});

test('permission states', async ({ page, server }) => {
  await openPlanAt(page, server, 'denied');
  await pressButton(page, 'Start trip');
  await page.getByRole('button', { name: 'Listen' }).waitFor();
  await saveScene(page, 'trip-location-denied');
  await selectPermission(page, 'Approximate');
  await saveScene(page, 'trip-location-approximate');
  await selectPermission(page, 'No notifications');
  await saveScene(page, 'trip-notifications-denied');
  await selectPermission(page, 'While using');
  await pressButton(page, 'Turn on');
  await saveSheetScene(page, 'Guides as you arrive', 'trip-background-disclosure');

  await pressButton(page, 'Not now');
  await pressButton(page, /^Leave this view/);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Passport' }).click();
  await pressButton(page, 'Settings');
  await page.getByText(/^A guide appears once/).scrollIntoViewIfNeeded();
  await saveScene(page, 'settings-arrival-guides');
});
