import { createJpeg } from '../support/createJpeg.ts';
import { createUser } from '../support/createUser.ts';
import { addPhotos, choosePlace, openCommunityTab } from './support/communitySteps.ts';
import { expect, test } from './support/fixtures.ts';
import { openApp } from './support/openApp.ts';
import { readStopNames } from './support/planSteps.ts';

test('a copied route is an own plan with the same stops', async ({ page, server }) => {
  const user = await createUser(server);
  await openApp(page, server, { user });
  await openCommunityTab(page);
  await page.getByRole('checkbox', { name: 'Routes' }).click();
  await page.getByRole('link', { name: 'Map of Alfama downhill' }).click();
  await page.getByRole('heading', { name: 'Alfama downhill' }).waitFor();

  await page.getByRole('button', { name: 'Copy route' }).last().click();
  await page.getByRole('button', { name: 'View plan' }).click();

  await expect
    .poll(() => readStopNames(page))
    .toEqual(
      ['Senhora do Monte', 'São Vicente', 'Santa Luzia', 'Cathedral', 'Comércio'].map((name) =>
        expect.stringContaining(name),
      ),
    );
  expect((await user.api.get('/plans')).body).toMatchObject({
    items: [{ ownerId: user.id, title: 'Alfama downhill' }],
  });
});

test("the photo of a new tip appears on the place's page with credit", async ({ page, server }) => {
  await openApp(page, server, { user: await createUser(server, { displayName: 'Noor' }) });
  await openCommunityTab(page);
  await page.getByRole('button', { name: 'New post' }).click();
  await choosePlace(page, 'Villa Farnesina');
  await page.getByLabel('Your tip').fill('Frescoes with no queue.');
  await addPhotos(page, [await createJpeg()]);

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('heading', { name: 'Comments', exact: true }).waitFor();
  await page
    .getByRole('button', { name: /^Villa Farnesina,/ })
    .last()
    .click();

  await expect(page.getByText(/^Photo.*Noor$/)).toBeVisible();
});
