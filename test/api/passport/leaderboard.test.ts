import { beforeEach, describe, expect, it } from 'vitest';
import { insertRankedUsers } from '../../support/insertRankedUsers.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createTraveler, getBoard, listNames } from './leaderboardTestHelpers.ts';
import { getPlaceByName, recordVisit } from './visitTestHelpers.ts';

const END_OF_LAST_WEEK = '2027-05-09T23:59:59.999Z';
const START_OF_WEEK = '2027-05-10T00:00:00.000Z';

const server = await setUpTestServer();
const { database } = server.dependencies;
const castle = await getPlaceByName(server, 'São Jorge Castle');
const cathedral = await getPlaceByName(server, 'Lisbon Cathedral');

beforeEach(async () => {
  await database.deleteFrom('scores').execute();
});

describe('the global board', () => {
  it('ranks the travelers who have XP', async () => {
    await createTraveler(server, 'Kai', 1);
    await createTraveler(server, 'Mina', 4);

    const { items } = await getBoard(await createTraveler(server, 'Ana'));

    expect(items).toMatchObject([
      { rank: 1, displayName: 'Mina', xp: 400, level: 3 },
      { rank: 2, displayName: 'Kai', xp: 250, level: 2 },
    ]);
  });

  it('gives no rank to a traveler without XP', async () => {
    const { currentUser } = await getBoard(await createTraveler(server, 'Ana'));

    expect(currentUser).toMatchObject({ rank: null, xp: 0 });
  });

  it('returns the own rank from outside the page', async () => {
    await insertRankedUsers(server.dependencies, 40, 300);

    const { currentUser } = await getBoard(await createTraveler(server, 'Ana', 1));

    expect(currentUser).toMatchObject({ rank: 41, xp: 250, nextRankXp: 300 });
  });

  it('continues after a cursor inside a tie', async () => {
    await insertRankedUsers(server.dependencies, 4, 300);
    const ana = await createTraveler(server, 'Ana', 1);

    const firstPage = await getBoard(ana, { limit: 3 });
    const lastPage = await getBoard(ana, { limit: 3, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items]).toEqual((await getBoard(ana)).items);
  });

  it('closes the gap of a deleted user', async () => {
    const mina = await createTraveler(server, 'Mina', 2);
    const ana = await createTraveler(server, 'Ana', 1);

    await database.deleteFrom('users').where('id', '=', mina.id).execute();

    expect((await getBoard(ana)).currentUser.rank).toBe(1);
  });

  it('keeps own ranks equal to listed ranks after parallel visits', async () => {
    const travelers = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        createTraveler(server, `Traveler ${index}`, 1 + (index % 4)),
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
    const { api } = await createTraveler(server, 'Ana');

    expect((await api.get(`/leaderboard?${query}`)).status).toBe(400);
  });
});

describe('a tie', () => {
  it.each(['global', 'friends'] as const)('goes to the earlier time: %s', async (scope) => {
    const ana = await createTraveler(server, 'Ana');
    const kai = await createTraveler(server, 'Kai');
    await ana.api.put(`/follows/${kai.id}`);
    await recordVisit(ana, castle, '2027-05-10T08:00:00.001Z');
    await recordVisit(kai, castle, '2027-05-10T08:00:00.000Z');

    expect(await getBoard(ana, { scope })).toMatchObject({
      items: [{ displayName: 'Kai' }, { displayName: 'Ana' }],
      currentUser: { rank: 2, nextRankXp: 250 },
    });
  });

  it('is decided by the latest visit, also when an older one arrives after it', async () => {
    const ana = await createTraveler(server, 'Ana');
    const kai = await createTraveler(server, 'Kai');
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
    const ana = await createTraveler(server, 'Ana');

    await recordVisit(ana, castle, visitedAt);

    expect((await getBoard(ana, { period: 'week' })).currentUser.xp).toBe(expectedXp);
  });

  it.each([
    ['2027-05-16T23:59:59.999Z', ['Ana']],
    ['2027-05-17T00:00:00.000Z', []],
  ])('lists at %s: %j', async (time, expectedNames) => {
    const ana = await createTraveler(server, 'Ana', 1);

    server.clock.setTime(time);

    expect(await listNames(ana, { period: 'week' })).toEqual(expectedNames);
  });

  it('leaves the XP of earlier weeks on the all-time board', async () => {
    const ana = await createTraveler(server, 'Ana');
    await recordVisit(ana, castle, END_OF_LAST_WEEK);
    await recordVisit(ana, cathedral, START_OF_WEEK);

    expect((await getBoard(ana, { period: 'all' })).currentUser.xp).toBe(300);
  });
});

describe('a rank below the top 10,000', () => {
  it('is shared by tied travelers', async () => {
    await insertRankedUsers(server.dependencies, 10_000, 300);
    await insertRankedUsers(server.dependencies, 5, 250);

    const { currentUser } = await getBoard(await createTraveler(server, 'Ana', 1));

    expect(currentUser.rank).toBe(10_001);
  });
});
