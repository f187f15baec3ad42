import type { Page } from '@playwright/test';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { placeDetailSchema } from '@wayfinch/common';
import type { TestApi } from '../support/createTestServer.ts';
import { createUser } from '../support/createUser.ts';
import { createNewStop, fetchPlan } from '../support/planRequests.ts';
import { postRecommendation, uploadPhoto } from '../support/postRequests.ts';
import { expect, test } from './support/fixtures.ts';
import { downloadOpenPlan, openLisbonPlan } from './support/offlineSteps.ts';
import { openNewPlan, openPlansTab, readStopNames } from './support/planSteps.ts';
import { pressButton } from './support/pressButton.ts';

/** The preview's own bundle needs the network, so only the API is blocked during the reload. */
async function restartInAirplaneMode(page: Page, server: TestApi) {
  let isReachable = false;
  await page.route(`${server.url}/**`, (route) => (isReachable ? route.continue() : route.abort()));
  await page.routeWebSocket(/\/socket\.io\//, async (socket) => {
    if (isReachable) socket.connectToServer();
    else await socket.close();
  });
  await page.reload();
  await openPlansTab(page);
  await page.context().setOffline(true);

  async function restoreConnection(): Promise<void> {
    isReachable = true;
    await page.context().setOffline(false);
  }
  return { restoreConnection };
}

/** Leaves the download as the only copy of the plan on the device. */
function evictCachedPlans(page: Page): Promise<void> {
  return page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.includes(':planCopy:'));
    for (const key of keys) localStorage.removeItem(key);
  });
}

function countDrawnTiles(page: Page): Promise<number> {
  const tiles = page.getByRole('region', { name: /Day 1/ }).locator('canvas[data-map-loading]');
  return tiles.evaluateAll(
    (canvases: HTMLCanvasElement[]) =>
      canvases.filter((canvas) => canvas.getContext('2d')?.getImageData(0, 0, 1, 1).data[3]).length,
  );
}

test('a downloaded plan works after a cold start in airplane mode', async ({ page, server }) => {
  const { user, plan } = await openLisbonPlan(page, server);
  const response = await user.api.get(`/places/${plan.stops[0]?.placeId}`);
  const firstPlace = placeDetailSchema.parse(response.body);
  await downloadOpenPlan(page);
  await evictCachedPlans(page);

  const { restoreConnection } = await restartInAirplaneMode(page, server);
  await page.getByText(plan.title).click();

  await test.step('the stops show', async () => {
    await expect.poll(() => readStopNames(page)).toEqual(plan.stops.map(({ place }) => place.name));
  });

  await test.step('the route shows on downloaded tiles', async () => {
    const map = page.getByRole('region', { name: /Day 1/ });
    await expect(map.locator('polyline').last()).toBeVisible();
    await expect.poll(() => countDrawnTiles(page)).toBeGreaterThan(0);
  });

  await test.step('a description shows', async () => {
    await page.getByText('Add a note').first().click();
    await pressButton(page, 'Details');
    await expect(page.getByText(String(firstPlace.description).slice(0, 60))).toBeVisible();
  });

  await test.step('Listen plays', async () => {
    await pressButton(page, 'Listen');
    await expect(page.getByRole('progressbar', { name: 'Audio guide progress' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('edits wait in the queue', async () => {
    await pressButton(page, 'Optimize route');
    await pressButton(page, 'Accept');
    await page.getByText('Add a note').first().click();
    await pressButton(page, /^Add a note/);
    await page.getByRole('textbox', { name: 'Note' }).fill('Climb the dome');
    await pressButton(page, 'Save');
    await expect(page.getByText('2 changes are waiting to sync.').last()).toBeVisible();
  });

  await test.step('the note syncs after reconnecting', async () => {
    await restoreConnection();
    await expect
      .poll(async () => (await fetchPlan(user, plan.id)).stops[0]?.note)
      .toBe('Climb the dome');
  });
});

test('a downloaded photo shows after a cold start in airplane mode', async ({ page, server }) => {
  const placeId = getCatalogPlaceId('porto', 'casa-da-musica');
  const author = await createUser(server);
  await postRecommendation(author, { placeId, photoIds: [await uploadPhoto(author)] });
  const stops = [createNewStop({ placeId })];
  const { plan } = await openNewPlan(page, server, { title: 'A concert in Porto', stops });
  await downloadOpenPlan(page);

  await restartInAirplaneMode(page, server);
  await page.getByText(plan.title).click();
  await page.getByText('Add a note').click();
  await pressButton(page, 'Details');

  const photo = page.getByAltText(/photo 1 of 1/);
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});
