import { createUser } from '../support/createUser.ts';
import { openExplore } from './support/exploreSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { openApp } from './support/openApp.ts';

test('no pin lies under the assistant button on a small phone', async ({ page, server }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openExplore(page, server);
  const pins = page.getByRole('region', { name: 'Map of places' }).getByRole('button');
  await pins.first().waitFor();

  const pinCenterYs = await pins.evaluateAll((elements) =>
    elements.map((pin) => pin.getBoundingClientRect()).map(({ y, height }) => y + height / 2),
  );

  const button = await page.getByRole('button', { name: 'Ask assistant' }).boundingBox();
  expect(Math.max(...pinCenterYs)).toBeLessThan(button?.y ?? 0);
});

test('with location denied, Explore shows a world map under a permission banner', async ({
  page,
  server,
}) => {
  await openApp(page, server, { user: await createUser(server), location: 'denied' });

  const map = page.getByRole('region', { name: 'Map of places' });
  await expect(page.getByRole('alert')).toContainText('Location is off');
  await expect(map.getByRole('button', { name: 'New York' })).toBeInViewport();
  await expect(map.getByRole('button', { name: 'Rio de Janeiro' })).toBeInViewport();
  await expect(map.getByLabel('Your location')).toBeHidden();
});

test('granting location in the system settings centers the map on the user', async ({
  page,
  server,
}) => {
  await openApp(page, server, { user: await createUser(server), location: 'denied' });

  await page.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByText('Nearby in Lisbon')).toBeVisible();
});

test('a city in the search results moves the map there', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server) });
  await page.getByRole('searchbox').fill('kyoto');

  await page.getByRole('button', { name: 'Kyoto Japan' }).click();

  await expect(page.getByText('Places in Kyoto')).toBeVisible();
});

test('the drawer keeps its height while another screen covers it', async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server) });
  const firstRowAction = page.getByRole('button', { name: /^Add .* to a plan$/ }).first();
  await firstRowAction.waitFor();

  await page.getByRole('button', { name: 'Import video' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(firstRowAction).toBeInViewport({ ratio: 1 });
});
