import { randomUUID } from 'node:crypto';
import { updateUserRow } from '@wayfinch/backend/src/models/user.model.ts';
import { MAX_COMMENT_LENGTH, MAX_COMMENTS_PER_HOUR, postPageSchema } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { createNewStop, postPlan } from '../../support/planRequests.ts';
import {
  fetchComments,
  fetchPost,
  fetchPostIds,
  postComment,
  postRecommendation,
  postRoute,
} from '../../support/postRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
const { database } = server.dependencies;

/** Creates one post in a city that no other test uses. */
async function createFeed() {
  const city = `São Paulo ${randomUUID()}`;
  const author = await createUser(server, { displayName: 'Ines' });
  const post = await postRecommendation(author, { city });
  server.clock.advanceTime(1000);
  return { city, author, post, reader: await createUser(server) };
}

describe('GET /posts', () => {
  it('lists the newest post first', async () => {
    const { city, post, reader } = await createFeed();
    const newerPost = await postRecommendation(reader, { city });

    expect(await fetchPostIds(reader, { city })).toEqual([newerPost.id, post.id]);
  });

  it('pages through posts that share a timestamp', async () => {
    const { city, reader } = await createFeed();
    await Promise.all([1, 2, 3].map(() => postRecommendation(reader, { city })));
    const fetchPage = async (cursor?: string | null) =>
      postPageSchema.parse((await reader.api.get('/posts').query({ city, cursor, limit: 2 })).body);

    const firstPage = await fetchPage();
    const secondPage = await fetchPage(firstPage.nextCursor);

    const pagedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(pagedIds).toEqual(await fetchPostIds(reader, { city }));
  });

  it('matches a city as it is typed', async () => {
    const { city, post, reader } = await createFeed();

    expect(await fetchPostIds(reader, { city: city.replace('São', ' SAO ') })).toEqual([post.id]);
  });

  it('filters by type', async () => {
    const { city, reader } = await createFeed();
    const plan = await postPlan(reader, { stops: [createNewStop()] });
    const route = await postRoute(reader, plan.id, city);

    expect(await fetchPostIds(reader, { city, type: 'route' })).toEqual([route.id]);
  });

  it('counts the earlier posts of a new host as host posts', async () => {
    const { city, author, post, reader } = await createFeed();
    await postRecommendation(reader, { city });

    await updateUserRow(database, author.id, { hostStatus: 'approved' });

    expect(await fetchPostIds(reader, { city, hostsOnly: true })).toEqual([post.id]);
  });

  it('lists only the posts that the user saved', async () => {
    const { author, post, reader } = await createFeed();
    const otherPost = await postRecommendation(author);
    await author.api.put(`/posts/${otherPost.id}/save`).expect(204);

    await reader.api.put(`/posts/${post.id}/save`).expect(204);

    expect(await fetchPostIds(reader, { savedOnly: true })).toEqual([post.id]);
  });

  it.each(['type=story', 'cursor=x', 'hostsOnly=maybe', 'authorId=1', 'city=a&city=b'])(
    'refuses the query %s',
    async (query) => {
      const user = await createUser(server);

      expect((await user.api.get(`/posts?${query}`)).status).toBe(400);
    },
  );
});

describe('likes', () => {
  it('counts a repeated like once', async () => {
    const { post, reader } = await createFeed();

    await Promise.all([1, 2].map(() => reader.api.put(`/posts/${post.id}/like`).expect(204)));

    expect(await fetchPost(reader, post.id)).toMatchObject({ likes: 1, isLiked: true });
  });

  it('removes a like', async () => {
    const { post, reader } = await createFeed();
    await reader.api.put(`/posts/${post.id}/like`).expect(204);

    await reader.api.delete(`/posts/${post.id}/like`).expect(204);

    expect(await fetchPost(reader, post.id)).toMatchObject({ likes: 0, isLiked: false });
  });
});

describe('comments', () => {
  it('keeps markup as text', async () => {
    const { author, post, reader } = await createFeed();

    await postComment(reader, post.id, '<script>alert(1)</script>');

    expect(await fetchComments(author, post.id)).toMatchObject([
      { text: '<script>alert(1)</script>' },
    ]);
  });

  it.each([
    ['blank text', ' '],
    ['text over the limit', 'a'.repeat(MAX_COMMENT_LENGTH + 1)],
  ])('refuses %s', async (_, text) => {
    const { post, reader } = await createFeed();

    await expect(postComment(reader, post.id, text)).rejects.toThrow('400');
  });

  it('requires the terms', async () => {
    const { post } = await createFeed();
    const user = await createUser(server, { hasAcceptedTerms: false });

    await expect(postComment(user, post.id)).rejects.toThrow('403');
  });

  it('refuses a comment over the hourly limit', async () => {
    const { post, reader } = await createFeed();
    await Promise.all(
      Array.from({ length: MAX_COMMENTS_PER_HOUR }, () => postComment(reader, post.id)),
    );

    await expect(postComment(reader, post.id)).rejects.toThrow('429');
  });
});

describe('deletion', () => {
  it("refuses another user's post", async () => {
    const { post, reader } = await createFeed();

    expect((await reader.api.delete(`/posts/${post.id}`)).status).toBe(404);
  });

  it("refuses another user's comment", async () => {
    const { author, post, reader } = await createFeed();
    const comment = await postComment(author, post.id);

    expect((await reader.api.delete(`/comments/${comment.id}`)).status).toBe(404);
  });

  it("removes the user's own comment", async () => {
    const { post, reader } = await createFeed();
    const comment = await postComment(reader, post.id);

    await reader.api.delete(`/comments/${comment.id}`).expect(204);

    expect(await fetchComments(reader, post.id)).toEqual([]);
  });

  it('takes a deleted account out of the counts', async () => {
    const { author, post, reader } = await createFeed();
    for (const user of [author, reader]) {
      await user.api.put(`/posts/${post.id}/like`).expect(204);
      await postComment(user, post.id);
    }

    await reader.api.delete('/me');

    expect(await fetchPost(author, post.id)).toMatchObject({ likes: 1, commentCount: 1 });
  });
});

describe('GET /profiles/:id', () => {
  it('returns only the public fields', async () => {
    const { author, reader } = await createFeed();
    await reader.api.put(`/follows/${author.id}`).expect(204);

    const response = await reader.api.get(`/profiles/${author.id}`);

    expect(response.body).toEqual({
      id: author.id,
      displayName: 'Ines',
      avatarUrl: null,
      homeCity: null,
      isHost: false,
      host: null,
      postCount: 1,
      followerCount: 1,
      followingCount: 0,
    });
  });
});
