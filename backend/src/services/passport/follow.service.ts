import { ApiError, MAX_FOLLOW_COUNT, type Page, type PublicUser } from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteFollow,
  insertFollow,
  isFolloweeVisible,
  listFollowees,
  type Follow,
} from '../../models/follow.model.ts';
import { lockUser } from '../../models/user.model.ts';

export async function followUser({ database, clock }: Dependencies, follow: Follow): Promise<void> {
  const { followerId, followeeId } = follow;
  if (followerId === followeeId) {
    throw new ApiError('INVALID_REQUEST', 'id must differ from the id of the current user');
  }

  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, followerId);
    if (!(await isFolloweeVisible(transaction, follow))) {
      throw new ApiError('NOT_FOUND', `User ${followeeId} not found`);
    }

    await insertFollow(transaction, { ...follow, createdAt: clock.now() });
    const followees = await listFollowees(transaction, followerId);
    if (followees.length > MAX_FOLLOW_COUNT) {
      throw new ApiError('FOLLOW_LIMIT_REACHED', `A user can follow ${MAX_FOLLOW_COUNT} users`);
    }
  });
}

export function unfollowUser({ database }: Dependencies, follow: Follow): Promise<void> {
  return deleteFollow(database, follow);
}

/** One page holds all of them, since MAX_FOLLOW_COUNT bounds the list. */
export async function listFollowedUsers(
  { database }: Dependencies,
  userId: string,
): Promise<Page<PublicUser>> {
  return { items: await listFollowees(database, userId), nextCursor: null };
}
