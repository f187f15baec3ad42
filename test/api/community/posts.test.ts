import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { deleteExpiredRows } from '@wayfinch/backend/src/services/cleanup.service.ts';
import {
  MAX_POST_LENGTH,
  MAX_POST_PHOTO_EDGE_PX,
  MAX_POSTS_PER_DAY,
  planSchema,
  type Plan,
} from '@wayfinch/common';
import { millisecondsInDay } from 'date-fns/constants';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import {
  createCatalogStops,
  createCustomPlace,
  createNewStop,
  fetchPlan,
  postPlan,
} from '../../support/planRequests.ts';
import {
  createNewRecommendation,
  createSolidImage,
  fetchPost,
  fetchPostIds,
  postRecommendation,
  postRoute,
  uploadPhoto,
} from '../../support/postRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();

/** Shares a plan of two days and one idea, which has every kind of private content. */
async function shareRoute() {
  const author = await createUser(server, { displayName: 'Ines' });
  const pin = createCustomPlace({ name: 'Flat of Rita', lat: 38.777123 });
  const hotel = createCustomPlace({ name: 'Hotel Aurora', lat: 38.788456 });
  const stops = [
    ...createCatalogStops('lisbon', ['maat', 'belem-tower'], { note: 'Door code 4711' }),
    createNewStop({ placeId: pin.id }),
    ...createCatalogStops('lisbon', ['carmo-convent'], { dayNumber: 2, localTip: 'Ask for Rui' }),
    ...createCatalogStops('lisbon', ['fado-museum'], { dayNumber: null }),
  ];
  const newPlan = {
    startDate: '2031-03-17',
    accommodationId: hotel.id,
    customPlaces: [pin, hotel],
    stops,
  };
  const plan = await postPlan(author, newPlan);
  return { author, plan, post: await postRoute(author, plan.id), reader: await createUser(server) };
}

async function copyPost(
  user: TestUser,
  postId: string,
  newPlanId: string = randomUUID(),
): Promise<Plan> {
  const response = await user.api.post(`/posts/${postId}/copies`).send({ newPlanId }).expect(200);
  return planSchema.parse(response.body);
}

function fetchImage(imageId: string): Promise<Response> {
  return fetch(`${server.url}/images/${imageId}`);
}

async function fetchImageMetadata(imageId: string) {
  const response = await fetchImage(imageId);
  return sharp(await response.arrayBuffer()).metadata();
}

describe('a shared route', () => {
  it.each([
    ['note', 'Door code'],
    ['tip of a stop', 'Ask for Rui'],
    ['date', '2031-03'],
    ['name of a pin', 'Flat of Rita'],
    ['position of a pin', '38.777123'],
    ['name of the accommodation', 'Hotel Aurora'],
    ['position of the accommodation', '38.788456'],
  ])('leaks no %s', async (_, privateText) => {
    const { post, reader } = await shareRoute();

    const responses = await Promise.all([
      reader.api.get('/posts').query({ authorId: post.authorId }).expect(200),
      reader.api.get(`/posts/${post.id}`).expect(200),
      reader.api.post(`/posts/${post.id}/copies`).send({ newPlanId: randomUUID() }).expect(200),
    ]);

    expect(responses.map(({ text }) => text).join()).not.toContain(privateText);
  });

  it('outlives its plan', async () => {
    const { author, plan, post, reader } = await shareRoute();

    await author.api.delete(`/plans/${plan.id}`).expect(204);

    expect((await fetchPost(reader, post.id)).planSnapshot).toHaveLength(4);
  });

  it('is returned for a repeated id after its plan was deleted', async () => {
    const { author, plan, post } = await shareRoute();
    const { id, type, city, text } = post;
    await author.api.delete(`/plans/${plan.id}`).expect(204);

    const response = await author.api
      .post('/posts')
      .send({ id, type, city, text, planId: plan.id });

    expect(response).toMatchObject({ status: 200, body: post });
  });

  it('requires a stop at a catalog place', async () => {
    const user = await createUser(server);
    const plan = await postPlan(user);

    await expect(postRoute(user, plan.id)).rejects.toThrow('422');
  });

  it("cannot be made from another user's plan", async () => {
    const { plan, reader } = await shareRoute();

    await expect(postRoute(reader, plan.id)).rejects.toThrow('404');
  });
});

describe('a copied route', () => {
  it('has the public stops in their positions', async () => {
    const { plan, post, reader } = await shareRoute();
    const publicStops = plan.stops.filter(({ place }) => place.origin === 'catalog');

    const copy = await copyPost(reader, post.id);

    expect(copy.stops).toMatchObject(
      publicStops.map(({ placeId, dayNumber }) => ({ placeId, dayNumber })),
    );
  });

  it('credits the author after an edit', async () => {
    const { author, post, reader } = await shareRoute();
    const { id, version } = await copyPost(reader, post.id);

    await reader.api.patch(`/plans/${id}`).send({ version, title: 'Mine' }).expect(200);

    const { credit } = await fetchPlan(reader, id);
    expect(credit).toEqual({ postId: post.id, authorId: author.id, authorName: 'Ines' });
  });

  it('does not name a blocked author', async () => {
    const { author, post, reader } = await shareRoute();
    const copy = await copyPost(reader, post.id);

    await reader.api.put(`/blocks/${author.id}`).expect(204);

    expect((await fetchPlan(reader, copy.id)).credit).toBeNull();
  });

  it('keeps its credit through an edit during a block', async () => {
    const { author, post, reader } = await shareRoute();
    const { id, version } = await copyPost(reader, post.id);
    await reader.api.put(`/blocks/${author.id}`).expect(204);

    await reader.api.patch(`/plans/${id}`).send({ version, title: 'Mine' }).expect(200);
    await reader.api.delete(`/blocks/${author.id}`).expect(204);

    expect((await fetchPlan(reader, id)).credit).toMatchObject({ authorId: author.id });
  });

  it('keeps its credit when the post is deleted', async () => {
    const { author, post, reader } = await shareRoute();
    const copy = await copyPost(reader, post.id);

    await author.api.delete(`/posts/${post.id}`).expect(204);

    const { credit } = await fetchPlan(reader, copy.id);
    expect(credit).toMatchObject({ postId: null, authorName: 'Ines' });
  });

  it('is created once for a repeated newPlanId', async () => {
    const { post, reader } = await shareRoute();
    const copy = await copyPost(reader, post.id);

    expect(await copyPost(reader, post.id, copy.id)).toEqual(copy);
  });
});

describe('POST /posts', () => {
  it('keeps markup as text', async () => {
    const markup = `<img src=x onerror="alert(1)"> & '); DROP TABLE posts; --`;
    const user = await createUser(server, { displayName: '<b>Ana</b>' });

    const post = await postRecommendation(user, { text: markup, city: markup });

    expect(post).toMatchObject({
      text: markup,
      city: markup,
      author: { displayName: '<b>Ana</b>' },
    });
  });

  it('accepts a recommendation with no place', async () => {
    const user = await createUser(server);
    const body = { id: randomUUID(), type: 'recommendation', city: 'Lisbon', text: 'Flat shoes.' };

    const response = await user.api.post('/posts').send(body);

    expect(response.body).toMatchObject({ ...body, authorId: user.id, place: null, likes: 0 });
  });

  it.each([
    ['blank text', { text: ' \n ' }, 'INVALID_REQUEST'],
    ['text over the limit', { text: 'a'.repeat(MAX_POST_LENGTH + 1) }, 'INVALID_REQUEST'],
    ['a blank city', { city: ' ' }, 'INVALID_REQUEST'],
    ['four photos', { photoIds: Array.from({ length: 4 }, () => randomUUID()) }, 'INVALID_REQUEST'],
    ['an unknown place', { placeId: randomUUID() }, 'NOT_FOUND'],
  ])('refuses %s', async (_, fields, expectedCode) => {
    const user = await createUser(server);

    const response = await user.api.post('/posts').send(createNewRecommendation(fields));

    expect(getErrorCode(response)).toBe(expectedCode);
  });

  it('refuses a private place', async () => {
    const { author, plan } = await shareRoute();

    await expect(postRecommendation(author, { placeId: plan.accommodation?.id })).rejects.toThrow(
      '404',
    );
  });

  it('requires the terms', async () => {
    const user = await createUser(server, { hasAcceptedTerms: false });

    const response = await user.api.post('/posts').send(createNewRecommendation());

    expect(getErrorCode(response)).toBe('TERMS_NOT_ACCEPTED');
  });

  it('stores a repeated id once', async () => {
    const user = await createUser(server);
    const newPost = createNewRecommendation({ photoIds: [await uploadPhoto(user)] });

    await Promise.all([postRecommendation(user, newPost), postRecommendation(user, newPost)]);

    expect(await fetchPostIds(user, { authorId: user.id })).toEqual([newPost.id]);
  });

  it('refuses only the parallel request that exceeds the daily limit', async () => {
    const user = await createUser(server);
    const newPosts = Array.from({ length: MAX_POSTS_PER_DAY + 1 }, () => createNewRecommendation());

    const responses = await Promise.all(newPosts.map((post) => user.api.post('/posts').send(post)));

    expect(responses.map(getErrorCode).filter(Boolean)).toEqual(['POST_LIMIT_REACHED']);
  });
});

describe('a photo', () => {
  it('loses its location metadata', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 50/1' } };
    const image = createSolidImage().withExif(exif);

    const photoId = await uploadPhoto(await createUser(server), image);

    expect(await sharp(await image.toBuffer()).metadata()).toHaveProperty('exif');
    expect(await fetchImageMetadata(photoId)).not.toHaveProperty('exif');
  });

  it('is resized', async () => {
    const image = createSolidImage(2 * MAX_POST_PHOTO_EDGE_PX, 200);

    const photoId = await uploadPhoto(await createUser(server), image);

    const { width, height } = await fetchImageMetadata(photoId);
    expect([width, height]).toEqual([MAX_POST_PHOTO_EDGE_PX, 100]);
  });

  it("appears on the place's page with credit", async () => {
    const user = await createUser(server, { displayName: 'Ravi' });
    const placeId = getCatalogPlaceId('lisbon', 'pasteis-de-belem');
    const imageId = await uploadPhoto(user);

    await postRecommendation(user, { placeId, photoIds: [imageId] });

    const response = await user.api.get(`/places/${placeId}`);
    expect(response.body).toMatchObject({ photos: [{ imageId, credit: 'Ravi' }] });
  });

  it('cannot be attached by another user', async () => {
    const photoIds = [await uploadPhoto(await createUser(server))];

    await expect(postRecommendation(await createUser(server), { photoIds })).rejects.toThrow('404');
  });

  it('is deleted with its post', async () => {
    const user = await createUser(server);
    const photoId = await uploadPhoto(user);
    const post = await postRecommendation(user, { photoIds: [photoId] });

    await user.api.delete(`/posts/${post.id}`).expect(204);

    expect((await fetchImage(photoId)).status).toBe(404);
  });

  it('expires after a day unless a post uses it', async () => {
    const user = await createUser(server);
    const photoIds = [await uploadPhoto(user), await uploadPhoto(user)];
    await postRecommendation(user, { photoIds: photoIds.slice(0, 1) });
    server.clock.advanceTime(millisecondsInDay + 1);

    await deleteExpiredRows(server.dependencies);

    const responses = await Promise.all(photoIds.map(fetchImage));
    expect(responses.map(({ status }) => status)).toEqual([200, 404]);
  });
});
