import type { Page } from '@playwright/test';
import { addCalendarDays, getWeekday, type NewPlan } from '@wayfinch/common';
import { test } from '../browser/support/fixtures.ts';
import { openApp } from '../browser/support/openApp.ts';
import { openNewPlan, openPlansTab, SCATTERED_LISBON_SLUGS } from '../browser/support/planSteps.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import { createUser } from '../support/createUser.ts';
import { createCatalogStops, postPlan } from '../support/planRequests.ts';
import { saveRequestStates } from './saveRequestStates.ts';
import { saveScreenshot } from './saveScreenshot.ts';
import { saveWithButton } from './saveWithButton.ts';

const today = new Date().toISOString().slice(0, 10);
const nextMonday = addCalendarDays(today, 8 - getWeekday(today));
const nextFriday = addCalendarDays(nextMonday, 4);

function createLisbonPlan(fields: Partial<NewPlan> = {}): NewPlan {
  const belemSlugs = ['jeronimos-monastery', 'pasteis-de-belem', 'belem-tower', 'maat'];
  const stops = [
    ...createCatalogStops('lisbon', ['carmo-convent'], { note: "Tickets are in Kai's email" }),
    ...createCatalogStops('lisbon', ['bertrand-bookshop'], {
      localTip: 'Ask for the stamp in any book that you buy.',
    }),
    ...createCatalogStops('lisbon', ['time-out-market'], { mealType: 'lunch' }),
    ...createCatalogStops('lisbon', ['praca-do-comercio', 'lisbon-cathedral', 'sao-jorge-castle']),
    ...createCatalogStops('lisbon', belemSlugs, { dayNumber: 2 }),
    ...createCatalogStops('lisbon', ['lisbon-oceanarium', 'estufa-fria'], { dayNumber: null }),
  ];
  return {
    title: '2 days in Lisbon',
    startDate: nextFriday,
    dayStartTimes: { 1: '10:00' },
    stops,
    ...fields,
  };
}

async function clickAndSave(page: Page, buttonName: string | RegExp, sceneName: string) {
  await page.getByRole('button', { name: buttonName }).last().click();
  await saveScreenshot(page, sceneName);
}

async function saveSheet(page: Page, buttonName: string | RegExp, sceneName: string) {
  await page.getByRole('button', { name: buttonName }).last().click();
  await saveWithButton(page, 'Close', sceneName);
}

test('empty list and new plan', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server) });
  await openPlansTab(page);
  await page.getByText('No plans yet').waitFor();
  await saveScreenshot(page, 'plans-empty');

  await saveSheet(page, 'New plan', 'plans-create');
  await saveSheet(page, 'Start date', 'plans-date-picker');
  await page.getByRole('button', { name: 'Done' }).click();
  await saveSheet(page, 'Create plan', 'plans-create-invalid');

  await page.getByRole('textbox', { name: 'Plan name' }).fill('Weekend in Rome');
  await page.getByRole('button', { name: 'Create plan' }).click();
  await page.getByText('Nothing planned yet').waitFor();
  await saveScreenshot(page, 'plan-empty');
});

test('list', async ({ page, server }) => {
  const user = await createUser(server);
  await postPlan(user, createLisbonPlan());
  await postPlan(user, {
    title: 'Kyoto temples',
    startDate: addCalendarDays(today, 60),
    dayCount: 3,
    stops: createCatalogStops('kyoto', ['kiyomizu-dera', 'yasaka-pagoda', 'kodai-ji']),
  });
  await postPlan(user, {
    title: 'Ruins, trattorias and far too much gelato with the whole family',
    stops: createCatalogStops('rome', ['colosseum', 'roman-forum']),
  });
  await postPlan(user, {
    title: 'Seoul palaces',
    startDate: addCalendarDays(today, -90),
    stops: createCatalogStops('seoul', ['gyeongbokgung-palace']),
  });
  await openApp(page, server, { user });
  await openPlansTab(page);
  await page.getByText('Seoul palaces').waitFor();
  await saveScreenshot(page, 'plans-list');

  await saveSheet(page, 'Options for Kyoto temples', 'plans-menu');
  await saveSheet(page, 'Delete plan', 'plans-delete');
});

test('loading and failure', async ({ page, server }) => {
  const user = await createUser(server);
  const plan = await postPlan(user, createLisbonPlan());
  await saveRequestStates(page, { name: 'plans', url: /\/plans(\?|$)/ }, async () => {
    await openApp(page, server, { user });
    await openPlansTab(page);
  });
  await saveRequestStates(page, { name: 'plan', url: new RegExp(plan.id) }, async () => {
    await page.getByRole('button', { name: 'Retry' }).click();
    await page.getByText(plan.title).click();
  });

  await user.api.delete(`/plans/${plan.id}`);
  await page.getByText('This plan is gone').waitFor();
  await saveScreenshot(page, 'plan-missing');
});

test('plan', async ({ page, server }) => {
  await openNewPlan(page, server, createLisbonPlan());
  await saveScreenshot(page, 'plan');

  await saveSheet(page, 'Options for', 'plan-menu');
  await page.getByRole('button', { name: 'Change dates' }).click();
  await saveSheet(page, 'Decrease Trip length', 'plan-dates');
  await pressButton(page, 'Close');
  await saveSheet(page, 'Travel mode', 'plan-travel-mode');
  await pressButton(page, 'Close');
  await saveSheet(page, /Bertrand Bookshop.*note/, 'plan-stop');
  await saveSheet(page, 'Move to another day', 'plan-stop-move');
  await pressButton(page, 'Close');
  await page.getByText('Carmo Convent').last().click();
  await saveSheet(page, 'Edit note', 'plan-stop-note');
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Ideas' }).click();
  await saveScreenshot(page, 'plan-ideas');
});

test('plan with closed stops', async ({ page, server }) => {
  const [accommodation] = createCatalogStops('lisbon', ['ajuda-palace']);
  const fields = {
    startDate: addCalendarDays(nextMonday, 6),
    accommodationId: accommodation?.placeId,
    isRoundTrip: true,
  };
  await openNewPlan(page, server, createLisbonPlan(fields));
  await page.getByRole('tab', { name: 'Day 2' }).click();
  await saveScreenshot(page, 'plan-closed-stops');

  await page.getByText('MAAT').last().click();
  await clickAndSave(page, 'Remove from plan', 'plan-stop-removed');

  await page.context().setOffline(true);
  await page.getByText("You're offline").last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'plan-offline');
});

test('plan with 200 stops', async ({ page, server }) => {
  const slugs = Array.from({ length: 40 }, () => SCATTERED_LISBON_SLUGS.slice(1)).flat();
  const title = 'Every church, castle and viewpoint in Lisbon, several times over, in one day';
  await openNewPlan(page, server, { title, stops: createCatalogStops('lisbon', slugs) });
  await saveScreenshot(page, 'plan-200-stops');
});

test('route', async ({ page, server }) => {
  const stops = createCatalogStops('lisbon', SCATTERED_LISBON_SLUGS);
  await openNewPlan(page, server, createLisbonPlan({ stops }));
  await clickAndSave(page, 'Show route', 'route');
  await page.getByRole('button', { name: 'Optimize route' }).click();
  await page.getByRole('button', { name: 'Accept' }).waitFor();
  await saveScreenshot(page, 'route-shorter');
  await clickAndSave(page, 'Stop 3', 'route-selected-stop');
  await clickAndSave(page, 'See all 5 legs', 'route-legs');
  await clickAndSave(page, 'Accept', 'route-accepted');

  await page.getByRole('button', { name: 'Optimized' }).click();
  await page.getByText('Already optimal').waitFor();
  await saveScreenshot(page, 'route-already-optimal');
});

test('route that breaks a fixed time', async ({ page, server }) => {
  const stops = createCatalogStops('lisbon', SCATTERED_LISBON_SLUGS).map((stop, index) =>
    index === 1 ? { ...stop, fixedStartTime: '11:30' } : stop,
  );
  await openNewPlan(page, server, createLisbonPlan({ stops }));
  await page.getByRole('button', { name: 'Optimize route' }).click();
  await page.getByRole('button', { name: 'Accept' }).waitFor();
  await saveScreenshot(page, 'route-warning');
});

test('route being optimized', async ({ page, server }) => {
  await openNewPlan(page, server, createLisbonPlan());
  // With no response and no timeout, the app keeps waiting for the matrix.
  await page.route(`${server.url}/travel-matrix`, () => undefined);
  await page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined });
  });
  await clickAndSave(page, 'Optimize route', 'route-optimizing');
});
