import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { addPhotos, choosePlace, openCommunityTab } from '../browser/support/communitySteps.ts';
import { test } from '../browser/support/fixtures.ts';
import { openApp } from '../browser/support/openApp.ts';
import { openPlansTab } from '../browser/support/planSteps.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import { createUser } from '../support/createUser.ts';
import { createCatalogStops, postPlan } from '../support/planRequests.ts';
import { postRecommendation } from '../support/postRequests.ts';
import { saveScreenshot } from './saveScreenshot.ts';

const LONG_NAME = 'Maria Eduarda Vasconcelos Albuquerque';

/** A trial click waits until `locator` has stopped moving, and scrolls it into view. */
async function saveWhenStable(locator: Locator, name: string): Promise<void> {
  await locator.last().click({ trial: true });
  await saveScreenshot(locator.page(), `community-${name}`);
}

function drawLandscape(skyColor: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="${skyColor}" />
    <circle cx="520" cy="220" r="80" fill="cornsilk" />
    <path d="M0 420Q200 260 420 420T800 380V600H0Z" fill="seagreen" />
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

test('community feed', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server) });
  await openCommunityTab(page);
  await pressButton(page, 'City: All cities');
  await saveWhenStable(page.getByRole('radio', { name: 'Athens' }), 'city-picker');
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('lisboa');
  await page.getByRole('radio', { name: 'Lisbon Portugal' }).click();
  await page.getByRole('checkbox', { name: 'Like, 7 likes' }).click();
  await saveWhenStable(page.getByText('Alfama downhill'), 'feed');

  await pressButton(page, '3 comments');
  await page.getByText('Would it work with a pushchair?').waitFor();
  await saveWhenStable(page.getByRole('heading', { name: 'Route' }), 'comments');
  await saveWhenStable(page.getByRole('link', { name: /Lisbon · 2 h ago/ }), 'route');
  await pressButton(page, 'Copy route');
  await pressButton(page, 'View plan');
  await saveWhenStable(page.getByText('Route by Ines'), 'copied-plan');
  await pressButton(page, 'Back');
  await page
    .getByRole('link', { name: /Lisbon · 2 h ago/ })
    .last()
    .click();
  await saveWhenStable(page.getByText(/^Followers?$/), 'host-profile');
});

test('community states', async ({ page, server, context }) => {
  const author = await createUser(server);
  const post = await postRecommendation(author);
  const feedUrl = /\/posts(\?|$)/;
  await page.route(feedUrl, () => undefined);
  await openApp(page, server, { user: await createUser(server, { displayName: LONG_NAME }) });
  await openCommunityTab(page);
  await saveWhenStable(page.getByRole('progressbar'), 'loading');
  await page.route(feedUrl, (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Tips' }).click();
  await saveWhenStable(page.getByText("That didn't load"), 'error');
  await page.unroute(feedUrl);
  await pressButton(page, 'Retry');

  await page.getByText(post.text).waitFor();
  await author.api.delete(`/posts/${post.id}`);
  await page.getByText(post.text).click();
  await saveWhenStable(page.getByText('No longer available'), 'unavailable');
  await pressButton(page, 'Back');
  for (const text of ['Where I hide', 'Skip the queue', 'Leave an hour']) {
    await page.getByText(text).scrollIntoViewIfNeeded();
  }
  await saveWhenStable(page.getByRole('link', { name: /^Sponsored/ }), 'ad');

  await page.getByRole('checkbox', { name: 'Saved' }).click();
  await saveWhenStable(page.getByText('No saved posts here'), 'no-saved');
  await pressButton(page, 'Your profile');
  await saveWhenStable(page.getByText('No posts yet'), 'own-profile');
  await pressButton(page, 'Back');
  await pressButton(page, 'Show all posts');
  await pressButton(page, 'City: All cities');
  await page.getByRole('radio', { name: 'Athens' }).click();
  await saveWhenStable(page.getByText('Nothing here yet'), 'empty');
  await context.setOffline(true);
  await saveWhenStable(page.getByText('No connection'), 'offline');
});

test('community tip composer', async ({ page, server }) => {
  const user = await createUser(server, { displayName: LONG_NAME, hasAcceptedTerms: false });
  await openApp(page, server, { user });
  await openCommunityTab(page);
  await pressButton(page, 'New post');
  await pressButton(page, 'Post');
  await saveWhenStable(page.getByText('Write your tip.'), 'composer-invalid');
  await choosePlace(page, 'Estrela Garden');
  await page
    .getByLabel('Your tip')
    .fill('Take a coffee to the bandstand. <b>Sundays</b> are best.');
  await addPhotos(page, await Promise.all(['skyblue', 'salmon', 'plum'].map(drawLandscape)));
  await saveWhenStable(page.getByLabel('Your tip'), 'composer-tip');

  await page.route('**/posts', (route) => route.abort());
  await pressButton(page, 'Post');
  await saveWhenStable(page.getByText('Before you post'), 'terms');
  await pressButton(page, 'Agree and post');
  await saveWhenStable(page.getByText('Not posted.'), 'composer-failed');
  await page.unroute('**/posts');
  await pressButton(page, 'Post');
  await saveWhenStable(page.getByRole('heading', { name: 'Tip' }), 'tip');
  await pressButton(page, 'Photo 2 of 3');
  await saveWhenStable(page.getByRole('heading', { name: 'Photo 2 of 3' }), 'photo');
  await pressButton(page, 'Close');
  await pressButton(page, /options/i);
  await pressButton(page, 'Delete post');
  await saveWhenStable(page.getByText('Delete this post?'), 'delete');
});

test('community route composer', async ({ page, server }) => {
  const user = await createUser(server);
  const stops = [
    ...createCatalogStops('porto', ['clerigos-tower', 'porto-cathedral', 'bolsa-palace']),
    ...createCatalogStops('porto', ['serralves'], { dayNumber: 2 }),
  ];
  await postPlan(user, { title: 'Porto weekend', stops });
  await openApp(page, server, { user });
  await openPlansTab(page);
  await pressButton(page, 'Options for Porto weekend');
  await pressButton(page, 'Post to Community');
  await saveWhenStable(page.getByLabel('Route name'), 'composer-route');
  await saveWhenStable(page.getByRole('button', { name: 'Porto Cathedral' }), 'composer-preview');
});
