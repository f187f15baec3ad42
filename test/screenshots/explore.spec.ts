import { openExplore, openSearchResult } from '../browser/support/exploreSteps.ts';
import { test } from '../browser/support/fixtures.ts';
import { openApp } from '../browser/support/openApp.ts';
import { createUser } from '../support/createUser.ts';
import { saveScreenshot } from './saveScreenshot.ts';
import { saveWithText } from './saveWithText.ts';

test('nearby places', async ({ page, server }) => {
  await openExplore(page, server);
  await page.getByRole('button', { name: 'São Jorge Castle', exact: true }).click();
  await saveWithText(page, 'Nearby in Lisbon', 'explore');

  await page.getByRole('button', { name: 'Add São Jorge Castle to a plan' }).click();
  await page.getByText('New plan').click();
  await page.getByText('Added to day 1').waitFor();
  await page.getByText('Nearby in Lisbon').click();
  await saveScreenshot(page, 'explore-quick-add');

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByText('Sponsored').first().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'explore-ad');
});

test('search', async ({ page, server }) => {
  await openExplore(page, server);
  await openSearchResult(page, 'Paris', /^Paris France/);
  await page.getByText('Places in Paris').waitFor();
  await saveScreenshot(page, 'explore-city');

  await openSearchResult(page, 'Ljubljana');
  await page.getByText('No places here yet').waitFor();
  await saveScreenshot(page, 'explore-empty-area');

  await page.getByRole('checkbox', { name: 'Nature' }).click();
  await page.getByText('Nothing like that here').waitFor();
  await page.getByText('Places in Ljubljana').click();
  await saveScreenshot(page, 'explore-empty-category');

  await page.getByRole('searchbox').click();
  await page.getByText('Recent searches').waitFor();
  await saveScreenshot(page, 'explore-search-recent');

  await page.getByRole('searchbox').fill('belem');
  await page.getByRole('button', { name: /^Belém Tower/ }).waitFor();
  await saveScreenshot(page, 'explore-search-results');

  await page.getByRole('searchbox').fill('qqqqzzzz');
  await page.getByText('No matches').waitFor();
  await saveScreenshot(page, 'explore-search-empty');
});

test('location denied', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server), location: 'denied' });
  await page.getByRole('button', { name: /^Lisbon, / }).waitFor();
  await saveScreenshot(page, 'explore-location-denied');
});

test('connection states', async ({ page, server }) => {
  await openExplore(page, server);
  await page.route('**/places/viewport*', () => undefined);
  await openSearchResult(page, 'Paris', /^Paris France/);
  await page.getByText('In this area').waitFor();
  await saveScreenshot(page, 'explore-loading');

  await page.route('**/places/viewport*', (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Nature' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveScreenshot(page, 'explore-error');

  await page.context().setOffline(true);
  await page.getByText("You're offline").waitFor();
  await saveScreenshot(page, 'explore-offline');
});
