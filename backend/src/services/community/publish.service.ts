import {
  ApiError,
  createSharedRoute,
  MAX_POST_PHOTO_EDGE_PX,
  type NewPost,
  type Post,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findImageOwnerId } from '../../models/image.model.ts';
import { insertPlacePhoto } from '../../models/placePhoto.model.ts';
import { findPostAuthorId, insertPostRow } from '../../models/post.model.ts';
import { attachPhoto, insertUnattachedPhoto } from '../../models/postPhoto.model.ts';
import { normalizeImage } from '../image.service.ts';
import { getCatalogPlace } from '../places/getCatalogPlace.ts';
import { getPlan } from '../plans/plan.service.ts';
import { consumeQuota } from '../quota.service.ts';
import { getPost } from './post.service.ts';
import { getPostingUser, PHOTO_QUOTA, POST_QUOTA } from './postingRules.ts';

type NewRoutePost = Extract<NewPost, { type: 'route' }>;
type NewRecommendation = Extract<NewPost, { type: 'recommendation' }>;

async function buildRouteColumns(database: Database, userId: string, post: NewRoutePost) {
  const plan = await getPlan({ database }, userId, post.planId);
  const { overview, stops } = createSharedRoute(plan, post.title);
  if (stops.length === 0) {
    throw new ApiError('NO_SHAREABLE_STOPS', `Plan ${plan.id} has no stop at a catalog place`);
  }
  const snapshotStops = stops.map(({ placeId, dayNumber, legTravelMode }) => ({
    placeId,
    dayNumber,
    legTravelMode,
  }));
  return { route: JSON.stringify(overview), planSnapshot: JSON.stringify(snapshotStops) };
}

async function buildRecommendationColumns(database: Database, { placeId }: NewRecommendation) {
  if (!placeId) return {};
  const place = await getCatalogPlace(database, placeId);
  return { placeId: place.id };
}

async function attachPhotos(
  transaction: Database,
  userId: string,
  { id: postId, placeId, photoIds }: NewRecommendation,
): Promise<void> {
  for (const [indexInPost, imageId] of photoIds.entries()) {
    if (!(await attachPhoto(transaction, userId, { imageId, postId, indexInPost }))) {
      throw new ApiError('NOT_FOUND', `Photo ${imageId} is not an unattached upload of the user`);
    }
    if (placeId) await insertPlacePhoto(transaction, { imageId, placeId });
  }
}

async function storePost(dependencies: Dependencies, userId: string, post: NewPost): Promise<void> {
  const { database, clock } = dependencies;
  const { id, type, city, text } = post;
  const { hostStatus } = await getPostingUser(dependencies, userId);
  const contentColumns =
    post.type === 'route'
      ? await buildRouteColumns(database, userId, post)
      : await buildRecommendationColumns(database, post);
  const authorColumns = { authorId: userId, isByHost: hostStatus === 'approved' };
  const row = { id, type, city, text, ...contentColumns, ...authorColumns, createdAt: clock.now() };

  await database.transaction().execute(async (transaction) => {
    if (!(await insertPostRow(transaction, row))) {
      // A concurrent request with the same id committed first.
      if ((await findPostAuthorId(transaction, id)) === userId) return;
      throw new ApiError('NOT_FOUND', `Post ${id} not found`);
    }
    await consumeQuota(transaction, POST_QUOTA, { subject: userId, usedAt: row.createdAt });
    if (post.type === 'recommendation') await attachPhotos(transaction, userId, post);
  });
}

/** A repeated `post.id` returns the existing post, also after its plan was deleted. */
export async function createPost(
  dependencies: Dependencies,
  userId: string,
  post: NewPost,
): Promise<Post> {
  const isReplay = (await findPostAuthorId(dependencies.database, post.id)) === userId;
  if (!isReplay) await storePost(dependencies, userId, post);
  return getPost(dependencies, userId, post.id);
}

/** A repeated `imageId` keeps the stored image. */
export async function uploadPostPhoto(
  dependencies: Dependencies,
  userId: string,
  { imageId, bytes }: { imageId: string; bytes: Buffer },
): Promise<void> {
  const { database, clock } = dependencies;
  await getPostingUser(dependencies, userId);
  const image = await normalizeImage(bytes, MAX_POST_PHOTO_EDGE_PX);
  const row = { ...image, id: imageId, ownerId: userId, createdAt: clock.now() };

  await database.transaction().execute(async (transaction) => {
    if (!(await insertUnattachedPhoto(transaction, row))) {
      if ((await findImageOwnerId(transaction, imageId)) === userId) return;
      throw new ApiError('NOT_FOUND', `Photo ${imageId} not found`);
    }
    await consumeQuota(transaction, PHOTO_QUOTA, { subject: userId, usedAt: row.createdAt });
  });
}
