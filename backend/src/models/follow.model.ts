import type { PublicUser } from '@wayfinch/common';
import type { Database } from '../database/database.ts';
import { toPublicUser } from './user.model.ts';
import { isUserVisible } from './visibility.ts';

export interface Follow {
  followerId: string;
  followeeId: string;
}

export async function isFolloweeVisible(
  database: Database,
  { followerId, followeeId }: Follow,
): Promise<boolean> {
  const followee = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', followeeId)
    .where(isUserVisible('users.id', followerId))
    .executeTakeFirst();
  return followee !== undefined;
}

export async function insertFollow(
  database: Database,
  follow: Follow & { createdAt: Date },
): Promise<void> {
  await database
    .insertInto('follows')
    .values(follow)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFollow(
  database: Database,
  { followerId, followeeId }: Follow,
): Promise<void> {
  await database
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();
}

/** Most recently followed first. */
export async function listFollowees(database: Database, followerId: string): Promise<PublicUser[]> {
  const rows = await database
    .selectFrom('follows')
    .innerJoin('users', 'users.id', 'follows.followeeId')
    .select(['users.id', 'displayName', 'avatarImageId'])
    .where('followerId', '=', followerId)
    .where(isUserVisible('users.id', followerId))
    .orderBy('follows.createdAt', 'desc')
    .execute();
  return rows.map(toPublicUser);
}

/** Returns the users whom `userId` follows and the other members of the user's folders. */
export async function listFriendIds(database: Database, userId: string): Promise<string[]> {
  const folderMemberIds = database
    .selectFrom('folderMembers as membership')
    .innerJoin('folderMembers as member', 'member.folderId', 'membership.folderId')
    .select('member.userId as id')
    .where('membership.userId', '=', userId)
    .where('member.userId', '!=', userId)
    .where(isUserVisible('member.userId', userId));
  const rows = await database
    .selectFrom('follows')
    .select('followeeId as id')
    .where('followerId', '=', userId)
    .where(isUserVisible('follows.followeeId', userId))
    .union(folderMemberIds)
    .execute();
  return rows.map((row) => row.id);
}
