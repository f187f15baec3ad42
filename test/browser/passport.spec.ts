import { sql } from 'kysely';
import { createUser } from '../support/createUser.ts';
import { insertRankedUsers } from '../support/insertRankedUsers.ts';
import { expect, test } from './support/fixtures.ts';
import { openPassport, scrollUntilRendered } from './support/passportSteps.ts';

const STAMP_COUNT = 2000;
const MAX_MOUNTED_STAMP_COUNT = 100;

test('a passport with 2,000 stamps mounts only those near the viewport', async ({
  page,
  server,
}) => {
  const user = await createUser(server);
  await sql`
    WITH new_places AS (
      INSERT INTO places (id, origin, name, category, type, country_code, lat, lng, duration_minutes)
      SELECT gen_random_uuid(), 'catalog', 'Sight ' || number, 'monument', 'castle', 'PT', 0, 0, number
      FROM generate_series(1, ${STAMP_COUNT}) AS number
      RETURNING id, duration_minutes AS number
    )
    INSERT INTO visits (user_id, id, place_id, visited_at, first_visit_xp, new_country_xp)
    SELECT ${user.id}, id, id, now() - number * interval '1 hour', 50, 0 FROM new_places
  `.execute(server.dependencies.database);
  await openPassport(page, server, { user });
  await page.getByText('2,000 stamps').waitFor();

  await scrollUntilRendered(page.getByText(`Sight ${STAMP_COUNT}`), 20_000);

  expect(await page.getByText(/^Sight \d+$/).count()).toBeLessThan(MAX_MOUNTED_STAMP_COUNT);
});

test('scrolling the leaderboard loads its next pages', async ({ page, server }) => {
  await insertRankedUsers(server.dependencies, 70, 250);
  await openPassport(page, server, { user: await createUser(server) });
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await page.getByLabel(/^Rank 1,/).waitFor();

  const thirdPageEntry = page.getByLabel(/^Rank 65,/);
  await scrollUntilRendered(thirdPageEntry, 1000);

  await expect(thirdPageEntry).toContainText('250 XP');
});
