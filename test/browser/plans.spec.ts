import type { Locator, Page } from '@playwright/test';
import { computePlanDay, getStopIds, type Plan } from '@wayfinch/common';
import { createUser } from '../support/createUser.ts';
import { createCatalogStops, fetchPlan } from '../support/planRequests.ts';
import { expect, test } from './support/fixtures.ts';
import { openApp } from './support/openApp.ts';
import {
  getDragHandles,
  openNewPlan,
  openPlansTab,
  readStopNames,
  SCATTERED_LISBON_SLUGS,
} from './support/planSteps.ts';

const SWIPE_STEP_COUNT = 15;

test.use({ hasTouch: true });

function createLisbonPlan(stopCount: number) {
  return {
    title: 'Lisbon on foot',
    stops: createCatalogStops('lisbon', SCATTERED_LISBON_SLUGS.slice(0, stopCount)),
  };
}

function getStopNames({ stops }: Plan): string[] {
  return stops.map((stop) => stop.place.name);
}

async function getCenter(locator: Locator) {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Playwright's touchscreen only taps, so the touch events go through the DevTools protocol. */
async function swipeVertically(page: Page, start: { x: number; y: number }, distance: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const touchPoints = [{ x: start.x, y: start.y + (distance * step) / SWIPE_STEP_COUNT }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a new account has no plans', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server) });

  await openPlansTab(page);

  await expect(page.getByText('No plans yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ask assistant' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import video' })).toBeVisible();
});

test('optimizing six scattered stops shortens the route', async ({ page, server }) => {
  const { user, plan } = await openNewPlan(page, server, createLisbonPlan(6));

  await page.getByRole('button', { name: 'Optimize route' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect.poll(async () => (await fetchPlan(user, plan.id)).routeResults).toHaveLength(1);
  const optimizedPlan = await fetchPlan(user, plan.id);
  expect(getStopIds(optimizedPlan.stops)).not.toEqual(getStopIds(plan.stops));
  expect(optimizedPlan.stops[0]?.id).toBe(plan.stops[0]?.id);
  expect(optimizedPlan.routeResults[0]?.durationS).toBeLessThan(
    computePlanDay(plan, 1).schedule.travelDurationS,
  );
  await expect.poll(() => readStopNames(page)).toEqual(getStopNames(optimizedPlan));
});

test('a plan with two stops cannot be optimized', async ({ page, server }) => {
  await openNewPlan(page, server, createLisbonPlan(2));

  await expect(page.getByRole('button', { name: 'Optimize route' })).toBeDisabled();
  await expect(page.getByText('Add at least 3 stops')).toBeVisible();
});

test('dragging a handle reorders the stops', async ({ page, server }) => {
  const { user, plan } = await openNewPlan(page, server, createLisbonPlan(3));
  const [firstName, secondName, thirdName] = getStopNames(plan);
  const start = await getCenter(getDragHandles(page).nth(0));
  const end = await getCenter(getDragHandles(page).nth(1));

  await swipeVertically(page, start, end.y - start.y);

  const expectedNames = [secondName, firstName, thirdName];
  await expect.poll(() => readStopNames(page)).toEqual(expectedNames);
  await expect
    .poll(async () => getStopNames(await fetchPlan(user, plan.id)))
    .toEqual(expectedNames);
});

test('swiping a row outside its handle only scrolls the list', async ({ page, server }) => {
  const { plan } = await openNewPlan(page, server, createLisbonPlan(6));
  const start = await getCenter(page.getByText('Add a note').nth(1));

  await swipeVertically(page, start, -250);

  await expect(page.getByRole('tab', { name: 'Day 1' })).not.toBeInViewport();
  expect(await readStopNames(page)).toEqual(getStopNames(plan));
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a plan keeps its calendar date', async ({ page, server }) => {
      await openNewPlan(page, server, { title: 'Winter break', startDate: '2032-12-03' });

      await expect(page.getByRole('button', { name: /^Winter break, 3 Dec/ })).toBeVisible();
      await expect(page.getByRole('tab', { name: 'Day 1 · Fri' })).toBeVisible();
    });
  });
}
