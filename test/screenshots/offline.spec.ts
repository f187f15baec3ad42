import type { Page } from '@playwright/test';
import { MAX_OFFLINE_STORAGE_BYTES, placeDetailPageSchema } from '@wayfinch/common';
import { test } from '../browser/support/fixtures.ts';
import {
  downloadOpenPlan,
  getDownloadSwitch,
  openLisbonPlan,
} from '../browser/support/offlineSteps.ts';
import { openPlansTab } from '../browser/support/planSteps.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import { saveScreenshot } from './saveScreenshot.ts';
import { saveWithButton } from './saveWithButton.ts';
import { saveWithText } from './saveWithText.ts';

const STREET_LEVEL_TILES = /\/dev\/tiles\/15\//;

async function saveWhenVisible(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, name);
}

/** Rewrites the tile index of the only download, so that its first tile fills the cap. */
async function fillOfflineStorage(page: Page): Promise<void> {
  await page.evaluate(async (sizeBytes) => {
    const cache = await caches.open('preview:files');
    const request = (await cache.keys()).find(({ url }) => url.endsWith('/tiles.json'));
    const json = await (request && (await cache.match(request)))?.text();
    if (!request || !json) throw new Error('No download has a tiles.json');
    const fullIndex = json.replace(/\{"0\/0\/0".*?\}/, `{"0/0/0":${sizeBytes}}`);
    await cache.put(request, new Response(fullIndex));
  }, MAX_OFFLINE_STORAGE_BYTES - 100_000);
}

test('downloading a plan', async ({ page, server }) => {
  const { plan } = await openLisbonPlan(page, server);
  await saveWhenVisible(page, /Guides and maps · about/, 'offline-offer');

  await page.route(STREET_LEVEL_TILES, () => undefined);
  await getDownloadSwitch(page).click();
  await saveWhenVisible(page, /^Downloading · [3-9]\d%/, 'offline-downloading');

  await pressButton(page, 'Pause');
  await saveWhenVisible(page, /^Paused/, 'offline-paused');

  await page.route(STREET_LEVEL_TILES, (route) => route.abort());
  await pressButton(page, 'Resume');
  await saveWhenVisible(page, /^Interrupted/, 'offline-interrupted');

  await page.context().setOffline(true);
  await saveWhenVisible(page, /^Waiting for a connection/, 'offline-waiting');
  await page.context().setOffline(false);
  await page.getByText(/^Interrupted/).waitFor();
  await pressButton(page, 'Back');
  await saveWhenVisible(page, 'Download unfinished', 'offline-mark-unfinished');

  await page.getByText(plan.title).first().click();
  await page.unroute(STREET_LEVEL_TILES);
  await pressButton(page, 'Retry');
  await saveWhenVisible(page, /^Ready offline/, 'offline-ready');

  await getDownloadSwitch(page).click();
  await saveWithButton(page, 'Remove download', 'offline-removal');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Back');
  await saveWhenVisible(page, /^Offline$/, 'offline-mark');

  await page.getByText(plan.title).first().click();
  await page.getByText(/^Ready offline/).waitFor();
  await page.context().setOffline(true);
  await saveWhenVisible(page, /^Schematic map/, 'offline-plan');

  await pressButton(page, 'Optimize route');
  await saveWhenVisible(page, 'Accept', 'offline-route');

  await pressButton(page, 'Back');
  await page.getByText('Add a note').first().click();
  await pressButton(page, 'Details');
  await pressButton(page, 'Open in map');
  await saveWhenVisible(page, 'Directions', 'offline-place-map');
});

test('a download with missing guides', async ({ page, server }) => {
  await page.route('**/places/details?*', async (route) => {
    const response = await route.fetch();
    const { items, nextCursor } = placeDetailPageSchema.parse(await response.json());
    const details = items.map((item) => ({ ...item, description: null, descriptionLang: null }));
    await route.fulfill({ response, json: { items: details, nextCursor } });
  });
  await page.route('**/descriptions', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'AI_UNAVAILABLE', message: 'Down' } } }),
  );
  await openLisbonPlan(page, server);
  await downloadOpenPlan(page);
  await saveWhenVisible(page, 'have no guide yet', 'offline-missing-guides');
});

test('downloads at the storage limits', async ({ page, server }) => {
  const { plan } = await openLisbonPlan(page, server);
  await page.evaluate(() => {
    navigator.storage.estimate = () => Promise.resolve({ quota: 0, usage: 0 });
  });
  await getDownloadSwitch(page).click();
  await saveWhenVisible(page, 'Not enough space', 'offline-disk-full');

  await page.reload();
  await openPlansTab(page);
  await page.getByText(plan.title).click();
  await downloadOpenPlan(page);
  await fillOfflineStorage(page);
  await page.reload();
  await openPlansTab(page);
  await page.getByText(plan.title).click();
  await saveWhenVisible(page, 'Over the 500 MB', 'offline-cap');
});

test('offline storage in Settings', async ({ page, server }) => {
  await openLisbonPlan(page, server);
  await downloadOpenPlan(page);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Passport' }).click();
  await pressButton(page, 'Settings');
  await saveWithText(page, 'Clear cache', 'offline-storage');

  await pressButton(page, 'Clear cache');
  await saveWithText(page, 'Clear the cache?', 'offline-clear-cache');

  await pressButton(page, 'Clear');
  await page.getByText('Clear the cache?').waitFor({ state: 'hidden' });
  await saveWhenVisible(page, '0 MB of 500 MB', 'offline-storage-empty');
});

test('a download with no tile server', async ({ page, server }) => {
  await page.route(`${server.url}/tile-source`, (route) =>
    route.fulfill({ json: { tileSource: null } }),
  );
  await openLisbonPlan(page, server);
  await saveWhenVisible(page, /Guides and routes · about/, 'offline-offer-no-tiles');

  await page.context().setOffline(true);
  await saveWhenVisible(page, 'Connect to download', 'offline-not-downloaded');

  await page.context().setOffline(false);
  await downloadOpenPlan(page);
  await page.context().setOffline(true);
  await saveWhenVisible(page, 'No street map offline', 'offline-plain-map');
});
