import type { Database } from '../database/database.ts';

/** Serializes the changes to an avatar, so that parallel uploads leave no unused image. */
export function lockAvatar(transaction: Database, userId: string) {
  return transaction
    .selectFrom('users')
    .select(['avatarImageId', 'isProfileHidden'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
