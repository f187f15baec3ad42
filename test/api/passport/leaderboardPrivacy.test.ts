import { beforeEach, describe, expect, it } from 'vitest';
import type { TestUser } from '../../support/createUser.ts';
import { postFolder, postJoin } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createTraveler, getBoard, listNames } from './leaderboardTestHelpers.ts';
import { getPlaceByName, recordVisit } from './visitTestHelpers.ts';

const server = await setUpTestServer();
const { database } = server.dependencies;
const castle = await getPlaceByName(server, 'São Jorge Castle');

beforeEach(async () => {
  await database.deleteFrom('scores').execute();
});

describe('privacy', () => {
  const ONLY_ANA = { items: [{ displayName: 'Ana' }], currentUser: { rank: 1, nextRankXp: null } };
  let ana: TestUser;
  let mina: TestUser;

  beforeEach(async () => {
    ana = await createTraveler(server, 'Ana', 1);
    mina = await createTraveler(server, 'Mina', 2);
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
