import { leaderboardPageSchema } from '@wayfinch/common';
import { recordDemoTrip } from '@wayfinch/dev-api/src/demoData/recordDemoTrip.ts';
import { subDays } from 'date-fns';
import { test } from '../browser/support/fixtures.ts';
import { openApp } from '../browser/support/openApp.ts';
import { openPassport, scrollUntilRendered } from '../browser/support/passportSteps.ts';
import { pressButton } from '../browser/support/pressButton.ts';
import { NEAR_CASTLE } from '../browser/support/tripSteps.ts';
import { createUser } from '../support/createUser.ts';
import { saveRequestStates } from './saveRequestStates.ts';
import { saveScreenshot } from './saveScreenshot.ts';

const LEADERBOARD_URL = /\/leaderboard\?/;
const PAUSE_DELAY_MS = 5000;
const CLOCK_STEP_MS = 500;
const CONFETTI_FALL_TIME_MS = 1200;
const TRIPS = [
  { destinationId: 'singapore', stampCount: 1, ageDays: 200 },
  { destinationId: 'kyoto', stampCount: 2, ageDays: 150 },
  { destinationId: 'madrid', stampCount: 3, ageDays: 45 },
  { destinationId: 'lisbon', stampCount: 7, ageDays: 0 },
];

test('traveler with stamps', async ({ page, server }) => {
  const user = await createUser(server);
  for (const trip of TRIPS) await recordDemoTrip(server.dependencies, user.id, trip);
  await openPassport(page, server, { user });
  await page.getByText('7 stamps').waitFor();
  await saveScreenshot(page, 'passport');

  await pressButton(page, 'See all');
  await page.getByText('Milestones').waitFor();
  await saveScreenshot(page, 'badges');
  await page.getByText('Singapore insider').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'badges-cities');

  await pressButton(page, 'Back');
  await scrollUntilRendered(page.getByText('2 stamps'), 200);
  await page.getByText('2 stamps').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'passport-stamps');

  await pressButton(page, 'Leaderboard');
  await page.getByLabel(/^Rank 1,/).waitFor();
  await saveScreenshot(page, 'leaderboard');

  await pressButton(page, 'Follow Mina');
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('radio', { name: 'All time' }).click();
  await page.getByLabel(/^Rank 1, Mina/).waitFor();
  await saveScreenshot(page, 'leaderboard-friends');

  await page.context().setOffline(true);
  await page.getByText(/Rankings update/).waitFor();
  await saveScreenshot(page, 'leaderboard-offline');
  await pressButton(page, 'Back');
  await page.getByText(/New stamps appear/).waitFor();
  await saveScreenshot(page, 'passport-offline');
});

test('new traveler', async ({ page, server }) => {
  const user = await createUser(server);
  await saveRequestStates(page, { name: 'passport', url: /\/passport$/ }, () =>
    openPassport(page, server, { user }),
  );
  await pressButton(page, 'Retry');
  await page.getByText('Your first stamp is waiting').waitFor();
  await saveScreenshot(page, 'passport-empty');

  await saveRequestStates(page, { name: 'leaderboard', url: LEADERBOARD_URL }, () =>
    pressButton(page, 'Leaderboard'),
  );
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByText('Better with friends').waitFor();
  await saveScreenshot(page, 'leaderboard-no-friends');

  const board = leaderboardPageSchema.parse((await user.api.get('/leaderboard')).body);
  await page.route(LEADERBOARD_URL, (route) =>
    route.fulfill({ json: { ...board, items: [], nextCursor: null } }),
  );
  await page.getByRole('tab', { name: 'Global' }).click();
  await page.getByText('First place is open').waitFor();
  await saveScreenshot(page, 'leaderboard-empty');
});

test('hidden traveler with a long name, without location', async ({ page, server }) => {
  const displayName = 'Maria da Conceição Albuquerque Fernandes';
  const user = await createUser(server, { displayName, isHiddenFromLeaderboard: true });
  await recordDemoTrip(server.dependencies, user.id, {
    destinationId: 'rio-de-janeiro',
    stampCount: 4,
    ageDays: 0,
  });
  await openPassport(page, server, { user, location: 'denied' });
  await page.getByText('4 places · 1 country').waitFor();
  await saveScreenshot(page, 'passport-location-denied');

  await pressButton(page, 'Leaderboard');
  await page.getByText('Hidden from the global board').waitFor();
  await saveScreenshot(page, 'leaderboard-hidden');
});

test('new level and badge', async ({ page, server }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.install({ time: subDays(new Date(), 1) });
  await openApp(page, server, { user: await createUser(server), location: NEAR_CASTLE });
  await page.getByText('São Jorge Castle').first().waitFor();
  // With a running clock, the banner could time out before the screenshot.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
  const banner = page.getByText('You reached level 2!');
  while ((await banner.count()) === 0) await page.clock.fastForward(CLOCK_STEP_MS);
  await page.clock.runFor(CONFETTI_FALL_TIME_MS);
  await saveScreenshot(page, 'celebration');
});
