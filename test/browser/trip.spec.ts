import { passportSchema } from '@wayfinch/common';
import { expect, test } from './support/fixtures.ts';
import { getGuideCard, NEAR_CASTLE, openPlanAt, simulateDwell } from './support/tripSteps.ts';

test('25 s within 100 m of a planned place counts as one visit', async ({ page, server }) => {
  await openPlanAt(page, server, NEAR_CASTLE);

  await test.step('the guide card awards 50 XP', async () => {
    await simulateDwell(page, 25);
    await expect(getGuideCard(page, 'São Jorge Castle')).toContainText('+50 XP');
  });

  await test.step('the passport has the stamp', async () => {
    await page.getByRole('button', { name: 'Close guide' }).click();
    await page.clock.fastForward('01:00:00');
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Passport' }).click();
    await expect(page.getByRole('button', { name: /^São Jorge Castle/ })).toBeVisible();
  });

  await test.step('a repeat within 24 h shows no card', async () => {
    await simulateDwell(page, 25);
    await expect(getGuideCard(page)).toBeHidden();
  });
});

test('with location denied, a trip awards no XP', async ({ page, server }) => {
  const { user } = await openPlanAt(page, server, 'denied');
  await page.getByRole('button', { name: 'Start trip' }).click();
  await expect(page.getByText('There are no guides or XP without it.')).toBeVisible();

  await simulateDwell(page, 25);
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Today · 1 of 3 stops' })).toBeVisible();
  const passport = passportSchema.parse((await user.api.get('/passport')).body);
  expect(passport).toMatchObject({ xp: 0, stamps: [] });
});

test("the preview's simulated walk reaches the next stop", async ({ page, server }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await openPlanAt(page, server, { lat: 38.7114, lng: -9.1368 });
  await page.getByRole('button', { name: 'Start trip' }).click();

  await page.getByRole('button', { name: 'Walk to São Jorge Castle' }).click();

  await expect(getGuideCard(page, 'São Jorge Castle')).toContainText('Lisbon Cathedral');
});
