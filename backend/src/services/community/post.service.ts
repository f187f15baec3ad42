import { randomUUID } from 'node:crypto';
import {
  ApiError,
  type Page,
  type Plan,
  type Post,
  type PostSummary,
  type SharedStop,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { createPage, getCreationCursor } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listPlacesByIds } from '../../models/place.model.ts';
import {
  deletePostRow,
  listSnapshotStops,
  listVisiblePosts,
  type PostQuery,
} from '../../models/post.model.ts';
import {
  deleteReaction,
  insertReaction,
  type ReactionKey,
} from '../../models/postReaction.model.ts';
import { lockAuthoredRow } from '../../models/reportTargets/lockAuthoredRow.ts';
import { createPlan } from '../plans/plan.service.ts';

export async function listPosts(
  { database }: Dependencies,
  viewerId: string,
  query: PostQuery,
): Promise<Page<PostSummary>> {
  const posts = await listVisiblePosts(database, viewerId, query);
  return createPage(posts, query.limit, getCreationCursor);
}

/** Throws NOT_FOUND unless `viewerId` can see the post. */
export async function getPostSummary(
  database: Database,
  viewerId: string,
  postId: string,
): Promise<PostSummary> {
  const [post] = await listVisiblePosts(database, viewerId, { postId, limit: 1 });
  if (!post) throw new ApiError('NOT_FOUND', `Post ${postId} not found`);
  return post;
}

async function listSharedStops(database: Database, postId: string): Promise<SharedStop[]> {
  const stops = await listSnapshotStops(database, postId);
  const placeIds = stops.map((stop) => stop.placeId);
  const places = await listPlacesByIds(database, placeIds);
  const placesById = new Map(places.map((place) => [place.id, place]));
  return stops.flatMap((stop) => {
    const place = placesById.get(stop.placeId);
    return place ? { ...stop, place } : [];
  });
}

export async function getPost(
  { database }: Dependencies,
  viewerId: string,
  postId: string,
): Promise<Post> {
  const post = await getPostSummary(database, viewerId, postId);
  return { ...post, planSnapshot: post.route && (await listSharedStops(database, postId)) };
}

export function deletePost(
  { database }: Dependencies,
  userId: string,
  postId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // Locks the post before its images, in the same order as a report or a moderator's decision.
    const post = await lockAuthoredRow(transaction, 'posts', postId);
    if (post?.ownerId !== userId) throw new ApiError('NOT_FOUND', `Post ${postId} not found`);
    await deletePostRow(transaction, postId);
  });
}

export async function addReaction({ database }: Dependencies, key: ReactionKey): Promise<void> {
  await getPostSummary(database, key.userId, key.postId);
  await insertReaction(database, key);
}

export function removeReaction({ database }: Dependencies, key: ReactionKey): Promise<void> {
  return deleteReaction(database, key);
}

/** A repeated `newPlanId` returns the existing plan. */
export async function copyPost(
  dependencies: Dependencies,
  userId: string,
  { postId, newPlanId }: { postId: string; newPlanId: string },
): Promise<Plan> {
  const { author, route, planSnapshot } = await getPost(dependencies, userId, postId);
  if (!route || !planSnapshot) {
    throw new ApiError('INVALID_REQUEST', `type of post ${postId} must be route`);
  }

  const { title, dayCount, travelMode } = route;
  const stops = planSnapshot.map(({ placeId, dayNumber, legTravelMode }) => ({
    id: randomUUID(),
    placeId,
    dayNumber,
    legTravelMode,
  }));
  return createPlan(
    dependencies,
    { userId },
    { planId: newPlanId, plan: { title, dayCount, travelMode, stops }, customPlaces: [] },
    { postId, authorId: author.id, authorName: author.displayName },
  );
}
