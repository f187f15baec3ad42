import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import { importJobSchema } from '@wayfinch/common';
import { test } from '../browser/support/fixtures.ts';
import { chooseScreenshot, openImport, submitLink } from '../browser/support/importSteps.ts';
import { openPlansTab } from '../browser/support/planSteps.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import { saveScreenshot } from './saveScreenshot.ts';
import { saveWithButton } from './saveWithButton.ts';

const IMPORT_JOB_URL = /\/imports\/[\da-f-]{36}$/;

test('import results', async ({ page, server }) => {
  await openImport(page, server);
  await saveWithButton(page, 'Find places', 'import');

  await submitLink(page, 'https://example.com/video/1');
  await chooseScreenshot(page, Buffer.from('corrupt'));
  await page.getByText("We couldn't read that image").waitFor();
  await saveScreenshot(page, 'import-refused');

  await submitLink(page, SAMPLE_POSTS.tiktok.url);
  await page.getByText("We couldn't read that image").waitFor({ state: 'hidden' });
  await saveWithButton(page, 'Add to plan (3)', 'import-results');

  await pressButton(page, /Read from the caption and cover/);
  await saveWithButton(page, 'Delete import', 'import-source');

  await pressButton(page, 'Delete import');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await pressButton(page, 'Import video');
  await submitLink(page, SAMPLE_POSTS.instagram.url);
  await pressButton(page, /^Add to plan/);
  await saveWithButton(page, 'Add a place we missed', 'import-saved');

  await pressButton(page, /^Options for Osteria/);
  await pressButton(page, 'Edit name');
  await saveWithButton(page, 'Save', 'import-edit-name');
});

test('import states', async ({ page, context, server }) => {
  await openImport(page, server);
  for (const sampleName of ['noVenue', 'private'] as const) {
    await submitLink(page, SAMPLE_POSTS[sampleName].url);
    await saveWithButton(page, 'Search manually', `import-${sampleName}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Import video');
  }
  await saveWithButton(page, /No places found/, 'import-recent');

  await page.route(IMPORT_JOB_URL, async (route) => {
    const response = await route.fetch();
    const job = importJobSchema.parse(await response.json());
    const json = { ...job, status: 'analyzing', stage: 'extracting', title: null, texts: [] };
    await route.fulfill({ response, json });
  });
  await submitLink(page, SAMPLE_POSTS.youtube.url);
  await saveWithButton(page, 'Keep exploring', 'import-progress');

  await pressButton(page, 'Keep exploring');
  await saveWithButton(page, /Spotting the places/, 'import-pill');

  await page.unrouteAll({ behavior: 'wait' });
  await openPlansTab(page);
  await saveWithButton(page, /7 places found/, 'import-pill-done');

  await pressButton(page, 'Import video');
  await page.getByRole('button', { name: 'Find places' }).click({ trial: true });
  await context.setOffline(true);
  await page.getByText('Import needs a connection').waitFor();
  await saveScreenshot(page, 'import-offline');
});
