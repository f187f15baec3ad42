import { randomUUID } from 'node:crypto';
import {
  leaderboardPageSchema,
  MAX_FOLLOW_COUNT,
  type LeaderboardFilter,
  type LeaderboardPage,
} from '@wayfinch/common';
import { subMinutes } from 'date-fns';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { insertRankedUsers } from '../../support/insertRankedUsers.ts';
import { postFolder, postJoin } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { getPlaceByName, listDestinationPlaces, recordVisit } from './visitTestHelpers.ts';

const END_OF_LAST_WEEK = '2027-05-09T23:59:59.999Z';
const START_OF_WEEK = '2027-05-10T00:00:00.000Z';

const server = await setUpTestServer();
const { database } = server.dependencies;
const lisbonPlaces = await listDestinationPlaces(server, 'lisbon');
const castle = await getPlaceByName(server, 'São Jorge Castle');
const cathedral = await getPlaceByName(server, 'Lisbon Cathedral');

beforeEach(async () => {
  await database.deleteFrom('scores').execute();
});

type BoardQuery = Partial<LeaderboardFilter> & { cursor?: string | null; limit?: number };

async function getBoard(user: TestUser, query: BoardQuery = {}): Promise<LeaderboardPage> {
  return leaderboardPageSchema.parse((await user.api.get('/leaderboard').query(query)).body);
}

async function listNames(user: TestUser, query?: BoardQuery): Promise<string[]> {
  return (await getBoard(user, query)).items.map((entry) => entry.displayName);
}

/** The first stamp gives 250 XP, each further one 50. */
async function createTraveler(displayName: string, stampCount = 0): Promise<TestUser> {
  const user = await createUser(server, { displayName });
  for (const [index, place] of lisbonPlaces.slice(0, stampCount).entries()) {
    await recordVisit(user, place, subMinutes(TEST_START_TIME, 10 * index));
  }
  return user;
}

describe('the global board', () => {
  it('ranks the travelers who have XP', async () => {
    await createTraveler('Kai', 1);
    await createTraveler('Mina', 4);

    const { items } = await getBoard(await createTraveler('Ana'));

    expect(items).toMatchObject([
      { rank: 1, displayName: 'Mina', xp: 400, level: 3 },
      { rank: 2, displayName: 'Kai', xp: 250, level: 2 },
    ]);
  });

  it('gives no rank to a traveler without XP', async () => {
    const { currentUser } = await getBoard(await createTraveler('Ana'));

    expect(currentUser).toMatchObject({ rank: null, xp: 0 });
  });

  it('returns the own rank from outside the page', async () => {
    await insertRankedUsers(server.dependencies, 40, 300);

    const { currentUser } = await getBoard(await createTraveler('Ana', 1));

    expect(currentUser).toMatchObject({ rank: 41, xp: 250, nextRankXp: 300 });
  });

  it('continues after a cursor inside a tie', async () => {
    await insertRankedUsers(server.dependencies, 4, 300);
    const ana = await createTraveler('Ana', 1);

    const firstPage = await getBoard(ana, { limit: 3 });
    const lastPage = await getBoard(ana, { limit: 3, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items]).toEqual((await getBoard(ana)).items);
  });

  it('closes the gap of a deleted user', async () => {
    const mina = await createTraveler('Mina', 2);
    const ana = await createTraveler('Ana', 1);

    await database.deleteFrom('users').where('id', '=', mina.id).execute();

    expect((await getBoard(ana)).currentUser.rank).toBe(1);
  });

  it('keeps own ranks equal to listed ranks after parallel visits', async () => {
    const travelers = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        createTraveler(`Traveler ${index}`, 1 + (index % 4)),
      ),
    );

    for (const traveler of travelers) {
      const { items, currentUser } = await getBoard(traveler);
      expect(currentUser.rank).toBe(items.find((entry) => entry.id === traveler.id)?.rank);
    }
  });

  it.each([
    'scope=city',
    'period=day',
    'limit=0',
    'limit=101',
    'cursor=1_2_3',
    'cursor=a&cursor=b',
  ])('rejects %s', async (query) => {
    const { api } = await createTraveler('Ana');

    expect((await api.get(`/leaderboard?${query}`)).status).toBe(400);
  });
});

describe('a tie', () => {
  it.each(['global', 'friends'] as const)('goes to the earlier time: %s', async (scope) => {
    const ana = await createTraveler('Ana');
    const kai = await createTraveler('Kai');
    await ana.api.put(`/follows/${kai.id}`);
    await recordVisit(ana, castle, '2027-05-10T08:00:00.001Z');
    await recordVisit(kai, castle, '2027-05-10T08:00:00.000Z');

    expect(await getBoard(ana, { scope })).toMatchObject({
      items: [{ displayName: 'Kai' }, { displayName: 'Ana' }],
      currentUser: { rank: 2, nextRankXp: 250 },
    });
  });

  it('is decided by the latest visit, also when an older one arrives after it', async () => {
    const ana = await createTraveler('Ana');
    const kai = await createTraveler('Kai');
    await recordVisit(kai, castle, '2027-05-10T06:00:00Z');
    await recordVisit(kai, cathedral, '2027-05-10T07:00:00Z');
    await recordVisit(ana, castle, '2027-05-10T08:00:00Z');
    await recordVisit(ana, cathedral, '2027-05-10T05:00:00Z');

    expect(await listNames(ana)).toEqual(['Kai', 'Ana']);
  });
});

describe('the weekly board', () => {
  it.each([
    [END_OF_LAST_WEEK, 0],
    [START_OF_WEEK, 250],
    ['2027-05-10T01:00:00+02:00', 0],
  ])('counts a visit at %s as %i XP', async (visitedAt, expectedXp) => {
    const ana = await createTraveler('Ana');

    await recordVisit(ana, castle, visitedAt);

    expect((await getBoard(ana, { period: 'week' })).currentUser.xp).toBe(expectedXp);
  });

  it.each([
    ['2027-05-16T23:59:59.999Z', ['Ana']],
    ['2027-05-17T00:00:00.000Z', []],
  ])('lists at %s: %j', async (time, expectedNames) => {
    const ana = await createTraveler('Ana', 1);

    server.clock.setTime(time);

    expect(await listNames(ana, { period: 'week' })).toEqual(expectedNames);
  });

  it('leaves the XP of earlier weeks on the all-time board', async () => {
    const ana = await createTraveler('Ana');
    await recordVisit(ana, castle, END_OF_LAST_WEEK);
    await recordVisit(ana, cathedral, START_OF_WEEK);

    expect((await getBoard(ana, { period: 'all' })).currentUser.xp).toBe(300);
  });
});

describe('the friends board', () => {
  it('lists followed travelers, also without XP', async () => {
    const ana = await createTraveler('Ana', 1);
    await createTraveler('Stranger', 3);
    await ana.api.put(`/follows/${(await createTraveler('Mina', 2)).id}`);
    await ana.api.put(`/follows/${(await createTraveler('Kai')).id}`);

    expect((await getBoard(ana, { scope: 'friends' })).items).toMatchObject([
      { rank: 1, displayName: 'Mina' },
      { rank: 2, displayName: 'Ana' },
      { rank: null, displayName: 'Kai' },
    ]);
  });

  it('lists a member of two shared folders once', async () => {
    const ana = await createTraveler('Ana', 1);
    const kai = await createTraveler('Kai', 2);
    await postJoin(kai, await postFolder(ana));
    await postJoin(ana, await postFolder(kai));

    expect(await listNames(ana, { scope: 'friends' })).toEqual(['Kai', 'Ana']);
  });

  it('does not list followers', async () => {
    const ana = await createTraveler('Ana');
    await (await createTraveler('Kai', 1)).api.put(`/follows/${ana.id}`);

    expect(await listNames(ana, { scope: 'friends' })).toEqual(['Ana']);
  });

  it('continues after a cursor', async () => {
    const ana = await createTraveler('Ana', 1);
    await ana.api.put(`/follows/${(await createTraveler('Mina', 2)).id}`);
    const { nextCursor: cursor } = await getBoard(ana, { scope: 'friends', limit: 1 });

    const page = await getBoard(ana, { scope: 'friends', limit: 1, cursor });

    expect(page).toMatchObject({ items: [{ rank: 2, displayName: 'Ana' }], nextCursor: null });
  });
});

describe('privacy', () => {
  const ONLY_ANA = { items: [{ displayName: 'Ana' }], currentUser: { rank: 1, nextRankXp: null } };
  let ana: TestUser;
  let mina: TestUser;

  beforeEach(async () => {
    ana = await createTraveler('Ana', 1);
    mina = await createTraveler('Mina', 2);
    await postJoin(mina, await postFolder(ana));
  });

  const hideMina = () => mina.api.patch('/me').send({ isHiddenFromLeaderboard: true });

  it('leaves a hidden traveler out of the global board', async () => {
    await hideMina();

    expect(await getBoard(ana)).toMatchObject(ONLY_ANA);
  });

  it('keeps a traveler hidden in a new week', async () => {
    await hideMina();
    server.clock.setTime('2027-05-17T09:00:00Z');

    await recordVisit(mina, castle, server.clock.now());

    expect(await listNames(ana)).toEqual([]);
  });

  it('gives a hidden traveler no global rank', async () => {
    await hideMina();

    expect((await getBoard(mina)).currentUser).toMatchObject({ rank: null, xp: 300 });
  });

  it('shows a hidden traveler to friends', async () => {
    await hideMina();

    expect(await listNames(ana, { scope: 'friends' })).toEqual(['Mina', 'Ana']);
  });

  it('ranks a traveler again who stops hiding', async () => {
    await hideMina();

    await mina.api.patch('/me').send({ isHiddenFromLeaderboard: false });

    expect((await getBoard(ana)).currentUser.rank).toBe(2);
  });

  describe.each(['global', 'friends'] as const)('on the %s board', (scope) => {
    it.each([
      ['a blocked traveler', () => ana.api.put(`/blocks/${mina.id}`)],
      ['a blocking traveler', () => mina.api.put(`/blocks/${ana.id}`)],
      [
        'a profile hidden by moderation',
        () =>
          database
            .updateTable('users')
            .set('isProfileHidden', true)
            .where('id', '=', mina.id)
            .execute(),
      ],
    ])('leaves out %s', async (_title, excludeMina) => {
      await excludeMina();

      expect(await getBoard(ana, { scope })).toMatchObject(ONLY_ANA);
    });
  });

  it.each([
    '/leaderboard?scope=global&period=week',
    '/leaderboard?scope=global&period=all',
    '/leaderboard?scope=friends&period=week',
    '/leaderboard?scope=friends&period=all',
    '/follows',
  ])('puts no email address in %s, even one used as a name', async (path) => {
    await mina.api.patch('/me').send({ displayName: mina.email });
    await ana.api.put(`/follows/${mina.id}`);

    const { text } = await ana.api.get(path).expect(200);

    expect(text).not.toMatch(/@|email/);
  });
});

describe('follows', () => {
  it('are stored once when repeated', async () => {
    const [ana, kai] = [await createTraveler('Ana'), await createTraveler('Kai')];

    await ana.api.put(`/follows/${kai.id}`).expect(204);
    await ana.api.put(`/follows/${kai.id}`).expect(204);

    expect((await ana.api.get('/follows')).body).toMatchObject({ items: [{ id: kai.id }] });
  });

  it('can be removed', async () => {
    const [ana, kai] = [await createTraveler('Ana'), await createTraveler('Kai')];
    await ana.api.put(`/follows/${kai.id}`);

    await ana.api.delete(`/follows/${kai.id}`);

    expect(await listNames(ana, { scope: 'friends' })).toEqual(['Ana']);
  });

  it.each([
    ['the own id', (user: TestUser) => user.id, 400],
    ['an unknown id', () => randomUUID(), 404],
    ['a malformed id', () => 'kai', 400],
  ])('refuse %s', async (_title, getFolloweeId, expectedStatus) => {
    const ana = await createTraveler('Ana');

    expect((await ana.api.put(`/follows/${getFolloweeId(ana)}`)).status).toBe(expectedStatus);
  });

  it('are limited to MAX_FOLLOW_COUNT', async () => {
    const [ana, kai] = [await createTraveler('Ana'), await createTraveler('Kai')];
    await insertRankedUsers(server.dependencies, MAX_FOLLOW_COUNT, 250);
    await sql`
      INSERT INTO follows SELECT DISTINCT ${ana.id}::uuid, user_id, reached_at FROM scores
    `.execute(database);

    expect(getErrorCode(await ana.api.put(`/follows/${kai.id}`))).toBe('FOLLOW_LIMIT_REACHED');
  });
});

describe('a rank below the top 10,000', () => {
  it('is shared by tied travelers', async () => {
    await insertRankedUsers(server.dependencies, 10_000, 300);
    await insertRankedUsers(server.dependencies, 5, 250);

    const { currentUser } = await getBoard(await createTraveler('Ana', 1));

    expect(currentUser.rank).toBe(10_001);
  });
});
