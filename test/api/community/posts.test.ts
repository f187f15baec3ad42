import { randomUUID } from 'node:crypto';
import { getCatalogPlaceId } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import { postTargetModel } from '@wayfinch/backend/src/models/reportTargets/postTarget.model.ts';
import { deleteExpiredRows } from '@wayfinch/backend/src/services/cleanup.service.ts';
import { MAX_POST_LENGTH, MAX_POST_PHOTO_EDGE_PX, MAX_POSTS_PER_DAY } from '@wayfinch/common';
import { millisecondsInDay } from 'date-fns/constants';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createSolidImage } from '../../support/createSolidImage.ts';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { createCustomPlace, postPlan } from '../../support/planRequests.ts';
import {
  createNewRecommendation,
  fetchPostIds,
  postRecommendation,
  uploadPhoto,
} from '../../support/postRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { waitUntil } from '../../support/waitUntil.ts';

const server = await setUpTestServer();

async function hasBlockedQuery(): Promise<boolean> {
  const { rows } = await server.dependencies.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

function fetchImage(imageId: string): Promise<Response> {
  return fetch(`${server.url}/images/${imageId}`);
}

async function fetchImageMetadata(imageId: string) {
  const response = await fetchImage(imageId);
  return sharp(await response.arrayBuffer()).metadata();
}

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
    const user = await createUser(server);
    const pin = createCustomPlace();
    await postPlan(user, { accommodationId: pin.id, customPlaces: [pin] });

    await expect(postRecommendation(user, { placeId: pin.id })).rejects.toThrow('404');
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

  it("names its post on the place's page, so that it can be reported there", async () => {
    const user = await createUser(server);
    const placeId = getCatalogPlaceId('lisbon', 'carmo-convent');

    const { id } = await postRecommendation(user, { placeId, photoIds: [await uploadPhoto(user)] });

    const response = await user.api.get(`/places/${placeId}`);
    expect(response.body).toMatchObject({ photos: [{ post: { id, authorId: user.id } }] });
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

  it('is deleted with its post while a report is hiding that post', async () => {
    const user = await createUser(server);
    const post = await postRecommendation(user, { photoIds: [await uploadPhoto(user)] });
    const transaction = await server.dependencies.database.startTransaction().execute();
    await postTargetModel.lockRow(transaction, post.id);

    const response = Promise.resolve(user.api.delete(`/posts/${post.id}`));
    await waitUntil(hasBlockedQuery);
    await postTargetModel.setHidden?.(transaction, post.id, true);
    await transaction.commit().execute();

    expect((await response).status).toBe(204);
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
