import { randomUUID } from 'node:crypto';
import { createPageSchema, publicUserSchema } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createAuthorContent, listUnavailableParts } from './authorContent.ts';

const BLOCKED_PARTS = ['post', 'feedEntry', 'comment', 'profile', 'placePhoto'];

const server = await setUpTestServer();
const reader = await createUser(server);

async function blockUser(blocker: TestUser, blockedUser: TestUser): Promise<void> {
  await blocker.api.put(`/blocks/${blockedUser.id}`).expect(204);
}

async function getBlockPage(user: TestUser, query: object = {}) {
  const response = await user.api.get('/blocks').query(query);
  return createPageSchema(publicUserSchema).parse(response.body);
}

describe('a block', () => {
  it("hides the blocked user's content from the blocker", async () => {
    const content = await createAuthorContent(server);

    await blockUser(reader, content.author);

    expect(await listUnavailableParts(reader, content)).toEqual(BLOCKED_PARTS);
  });

  it("hides the blocker's content from the blocked user", async () => {
    const content = await createAuthorContent(server);

    await blockUser(content.author, reader);

    expect(await listUnavailableParts(reader, content)).toEqual(BLOCKED_PARTS);
  });

  it('ends when the blocker deletes it', async () => {
    const content = await createAuthorContent(server);
    await blockUser(reader, content.author);

    await reader.api.delete(`/blocks/${content.author.id}`).expect(204);

    expect(await listUnavailableParts(reader, content)).toEqual([]);
  });

  it('cannot be deleted by the blocked user', async () => {
    const blocker = await createUser(server);
    await blockUser(blocker, reader);

    await reader.api.delete(`/blocks/${blocker.id}`);

    expect((await reader.api.get(`/profiles/${blocker.id}`)).status).toBe(404);
  });

  it('ends the follows in both directions for good', async () => {
    const user = await createUser(server);
    await user.api.put(`/follows/${reader.id}`).expect(204);
    await reader.api.put(`/follows/${user.id}`).expect(204);

    await blockUser(reader, user);
    await reader.api.delete(`/blocks/${user.id}`);

    const response = await reader.api.get(`/profiles/${user.id}`);
    expect(response.body).toMatchObject({ followerCount: 0, followingCount: 0 });
  });

  it('is idempotent', async () => {
    const blocker = await createUser(server);

    await Promise.all([blockUser(blocker, reader), blockUser(blocker, reader)]);

    expect((await getBlockPage(blocker)).items).toHaveLength(1);
  });

  it('is listed in pages, newest first', async () => {
    const blocker = await createUser(server);
    await blockUser(blocker, await createUser(server, { displayName: 'Older' }));
    server.clock.advanceTime(1000);
    await blockUser(blocker, await createUser(server, { displayName: 'Newer' }));

    const firstPage = await getBlockPage(blocker, { limit: 1 });
    const secondPage = await getBlockPage(blocker, { limit: 1, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ displayName: 'Newer' }] },
      { items: [{ displayName: 'Older' }], nextCursor: null },
    ]);
  });

  it.each([
    ['the requester', 400, reader.id],
    ['an unknown user', 404, randomUUID()],
  ])('of %s answers %i', async (_description, expectedStatus, userId) => {
    expect((await reader.api.put(`/blocks/${userId}`)).status).toBe(expectedStatus);
  });
});
