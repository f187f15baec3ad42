import { randomUUID } from 'node:crypto';
import { MAX_FOLLOW_COUNT } from '@wayfinch/common';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import type { TestUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { insertRankedUsers } from '../../support/insertRankedUsers.ts';
import { postFolder, postJoin } from '../../support/planRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createTraveler, getBoard, listNames } from './leaderboardTestHelpers.ts';

const server = await setUpTestServer();
const { database } = server.dependencies;

beforeEach(async () => {
  await database.deleteFrom('scores').execute();
});

describe('the friends board', () => {
  it('lists followed travelers, also without XP', async () => {
    const ana = await createTraveler(server, 'Ana', 1);
    await createTraveler(server, 'Stranger', 3);
    await ana.api.put(`/follows/${(await createTraveler(server, 'Mina', 2)).id}`);
    await ana.api.put(`/follows/${(await createTraveler(server, 'Kai')).id}`);

    expect((await getBoard(ana, { scope: 'friends' })).items).toMatchObject([
      { rank: 1, displayName: 'Mina' },
      { rank: 2, displayName: 'Ana' },
      { rank: null, displayName: 'Kai' },
    ]);
  });

  it('lists a member of two shared folders once', async () => {
    const ana = await createTraveler(server, 'Ana', 1);
    const kai = await createTraveler(server, 'Kai', 2);
    await postJoin(kai, await postFolder(ana));
    await postJoin(ana, await postFolder(kai));

    expect(await listNames(ana, { scope: 'friends' })).toEqual(['Kai', 'Ana']);
  });

  it('does not list followers', async () => {
    const ana = await createTraveler(server, 'Ana');
    await (await createTraveler(server, 'Kai', 1)).api.put(`/follows/${ana.id}`);

    expect(await listNames(ana, { scope: 'friends' })).toEqual(['Ana']);
  });

  it('continues after a cursor', async () => {
    const ana = await createTraveler(server, 'Ana', 1);
    await ana.api.put(`/follows/${(await createTraveler(server, 'Mina', 2)).id}`);
    const { nextCursor: cursor } = await getBoard(ana, { scope: 'friends', limit: 1 });

    const page = await getBoard(ana, { scope: 'friends', limit: 1, cursor });

    expect(page).toMatchObject({ items: [{ rank: 2, displayName: 'Ana' }], nextCursor: null });
  });
});

describe('follows', () => {
  it('are stored once when repeated', async () => {
    const [ana, kai] = [await createTraveler(server, 'Ana'), await createTraveler(server, 'Kai')];

    await ana.api.put(`/follows/${kai.id}`).expect(204);
    await ana.api.put(`/follows/${kai.id}`).expect(204);

    expect((await ana.api.get('/follows')).body).toMatchObject({ items: [{ id: kai.id }] });
  });

  it('can be removed', async () => {
    const [ana, kai] = [await createTraveler(server, 'Ana'), await createTraveler(server, 'Kai')];
    await ana.api.put(`/follows/${kai.id}`);

    await ana.api.delete(`/follows/${kai.id}`);

    expect(await listNames(ana, { scope: 'friends' })).toEqual(['Ana']);
  });

  it.each([
    ['the own id', (user: TestUser) => user.id, 400],
    ['an unknown id', () => randomUUID(), 404],
    ['a malformed id', () => 'kai', 400],
  ])('refuse %s', async (_title, getFolloweeId, expectedStatus) => {
    const ana = await createTraveler(server, 'Ana');

    expect((await ana.api.put(`/follows/${getFolloweeId(ana)}`)).status).toBe(expectedStatus);
  });

  it('are limited to MAX_FOLLOW_COUNT', async () => {
    const [ana, kai] = [await createTraveler(server, 'Ana'), await createTraveler(server, 'Kai')];
    await insertRankedUsers(server.dependencies, MAX_FOLLOW_COUNT, 250);
    await sql`
      INSERT INTO follows SELECT DISTINCT ${ana.id}::uuid, user_id, reached_at FROM scores
    `.execute(database);

    expect(getErrorCode(await ana.api.put(`/follows/${kai.id}`))).toBe('FOLLOW_LIMIT_REACHED');
  });
});
