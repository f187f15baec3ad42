import { renderScreenshot } from '@wayfinch/dev-api/src/sampleLinks/renderPostImage.ts';
import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import { expect, test } from './support/fixtures.ts';
import { chooseScreenshot, openImport, submitLink } from './support/importSteps.ts';
import { readStopNames } from './support/planSteps.ts';

test('the places of a video link become the stops of a plan', async ({ page, server }) => {
  await openImport(page, server);

  await submitLink(page, SAMPLE_POSTS.tiktok.url);
  await page.getByRole('heading', { name: '4 places found' }).waitFor();
  await expect(page.getByLabel('Map of the places found').getByRole('button')).toHaveCount(4);
  await page.getByRole('button', { name: 'Add to plan (3)' }).click();
  await page.getByRole('button', { name: 'View plan' }).click();

  await expect
    .poll(() => readStopNames(page))
    .toEqual(['A Brasileira', 'Senhora do Monte Viewpoint', 'São Jorge Castle']);
});

test('an unsupported link creates no job', async ({ page, server }) => {
  const user = await openImport(page, server);

  await submitLink(page, 'https://example.com/video/1');

  await expect(page.getByText('Link not supported')).toBeVisible();
  await user.api.get('/imports').expect({ items: [], nextCursor: null });
});

test('a picked screenshot is read with no model', async ({ page, server }) => {
  await openImport(page, server);

  await chooseScreenshot(page, await renderScreenshot('video', 'Rome\nTrevi Fountain'));

  await page.getByRole('heading', { name: '1 place found' }).waitFor();
  await expect(page.getByRole('checkbox', { name: 'Select Trevi Fountain' })).toBeChecked();
});
