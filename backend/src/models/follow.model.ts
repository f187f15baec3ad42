import type { PublicUser } from '@wayfinch/common';
import { sql, type RawBuilder } from 'kysely';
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
    // The limit keeps this one index lookup per follow. A plain join may scan all users.
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('users')
        .select(['id', 'displayName', 'avatarImageId'])
        .whereRef('id', '=', 'follows.followeeId')
        .limit(sql.lit(1))
        .as('users'),
    )
    .selectAll('users')
    .where('followerId', '=', followerId)
    .where(isUserVisible('users.id', followerId))
    .orderBy('follows.createdAt', 'desc')
    .execute();
  return rows.map(toPublicUser);
}

/** A subquery of `userId`, the users whom it follows and the members of its folders. */
export function selectFriendBoardUserIds(userId: string): RawBuilder<string> {
  return sql`
    SELECT ${userId}::uuid
    UNION SELECT followee_id FROM follows WHERE follower_id = ${userId}
    UNION SELECT user_id FROM folder_members
      WHERE folder_id IN (SELECT folder_id FROM folder_members WHERE user_id = ${userId})`;
}
