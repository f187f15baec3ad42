import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { placeDetailSchema, type PlaceDetail } from '@wayfinch/common';
import { openExplore, openSearchResult } from '../browser/support/exploreSteps.ts';
import { test } from '../browser/support/fixtures.ts';
import { openNewPlan } from '../browser/support/planSteps.ts';
import { createUser } from '../support/createUser.ts';
import { saveScreenshot } from './saveScreenshot.ts';

const PLACE_DETAIL_URL = /\/places\/[\da-f-]{36}$/;
const SAMPLE_PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30">
  <rect width="40" height="30" fill="#27496d"/><circle cx="29" cy="12" r="3" fill="#fbbf24"/>
  <path d="M0 30V22l8-2v-7h2v1h2v-1h2v5h6v-3h4v6l16 3v6z" fill="#142433"/></svg>`;

async function overridePlaceDetail(page: Page, fields: Partial<PlaceDetail>): Promise<void> {
  await page.route(PLACE_DETAIL_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...placeDetailSchema.parse(await response.json()), ...fields },
    });
  });
}

test('catalog place', async ({ page, server }) => {
  const user = await createUser(server);
  await user.api.post('/plans').send({
    id: randomUUID(),
    title: 'Lisbon in May',
    startDate: '2027-05-21',
    dayCount: 3,
    stops: [],
  });
  await openExplore(page, server, user);
  await openSearchResult(page, 'São Jorge Castle');
  await page.getByRole('button', { name: 'Listen' }).waitFor();
  await saveScreenshot(page, 'place');

  await page.getByRole('button', { name: 'Listen' }).click();
  await page.locator('[aria-label="Audio guide progress"]:not([aria-valuenow="0"])').waitFor();
  await saveScreenshot(page, 'place-listening');

  await page.getByRole('button', { name: /^Open until/ }).click();
  await page.getByText('Local tip').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'place-hours');

  await page.getByRole('button', { name: 'Add to plan' }).click();
  await page.getByText('Lisbon in May').click();
  await page.getByText('Day 3').waitFor();
  await saveScreenshot(page, 'place-day-picker');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Open in map' }).click();
  await page.getByRole('img', { name: 'São Jorge Castle' }).waitFor();
  await saveScreenshot(page, 'place-map');
});

test('imported place with photos', async ({ page, server }) => {
  const post = { id: randomUUID(), authorId: randomUUID() };
  const photo = { url: '/images/sample', width: 40, height: 30, credit: 'Marta Reis', post };
  await page.route('**/images/sample', (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: SAMPLE_PHOTO_SVG }),
  );
  await page.route('**/descriptions', () => undefined);
  await overridePlaceDetail(page, {
    description: null,
    descriptionLang: null,
    rating: null,
    openingIntervals: null,
    photos: [randomUUID(), randomUUID()].map((imageId) => ({ ...photo, imageId })),
    sources: [{ credit: 'Wikidata, CC0', url: null }],
  });
  await openExplore(page, server, await createUser(server, { hasAiConsent: false }));
  await openSearchResult(page, 'São Jorge Castle');
  await page.getByRole('button', { name: 'Write guide' }).waitFor();
  await saveScreenshot(page, 'place-photos');

  await page.getByRole('button', { name: 'Write guide' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  await page.getByText('Writing the guide').waitFor();
  await saveScreenshot(page, 'place-writing-guide');
});

test('place connection states', async ({ page, server }) => {
  await openExplore(page, server);
  await page.route(PLACE_DETAIL_URL, (route) => route.abort());
  await openSearchResult(page, 'São Pedro de Alcântara Viewpoint');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveScreenshot(page, 'place-error');

  await page.context().setOffline(true);
  await page.getByText('This guide needs a connection').waitFor();
  await saveScreenshot(page, 'place-offline');
});

test('destination', async ({ page, server }) => {
  await openExplore(page, server);
  await openSearchResult(page, 'Kyoto', /^Kyoto Japan/);
  await page.getByText('Kyoto guide').click();
  await page.getByText('Top places').waitFor();
  await saveScreenshot(page, 'destination');

  await page.getByText('Getting around').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'destination-facts');

  await page.mouse.wheel(0, 2000);
  await saveScreenshot(page, 'destination-stay-areas');
});

test('destination loading', async ({ page, server }) => {
  await openExplore(page, server);
  await page.route('**/destinations/rome', () => undefined);
  await openSearchResult(page, 'Rome', /^Rome Italy/);
  await page.getByText('Rome guide').click();
  await page.getByRole('progressbar').waitFor();
  await saveScreenshot(page, 'destination-loading');
});

test('place picker', async ({ page, server }) => {
  const stops = [{ id: randomUUID(), placeId: getCatalogPlaceId('lisbon', 'carmo-convent') }];
  await openNewPlan(page, server, { title: 'Lisbon in May', stops });
  await page.getByRole('button', { name: 'Add a stop' }).click();
  await page.getByRole('dialog').getByText('Nearby in Lisbon').waitFor();
  await saveScreenshot(page, 'place-picker');

  await page.getByText('Drop a pin').click();
  await page.getByRole('button', { name: 'Use this spot' }).click();
  await page.getByText('Give the pin a name.').waitFor();
  await saveScreenshot(page, 'place-picker-pin');

  await page.getByRole('textbox', { name: 'Name' }).fill('Picnic with Rui');
  await page.getByRole('button', { name: 'Use this spot' }).click();
  await page.getByRole('button', { name: 'Reorder Picnic with Rui' }).waitFor();
  await saveScreenshot(page, 'place-picker-added');
});
