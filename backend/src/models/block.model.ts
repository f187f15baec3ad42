import type { Database } from '../database/database.ts';
import { isOlderThanCursor, type PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';

export async function insertBlock(database: Database, row: Tables['blocks']): Promise<void> {
  await database
    .insertInto('blocks')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

/** Newest first. */
export function listBlockedUserRows(
  database: Database,
  blockerId: string,
  { cursor, limit }: PageQuery,
) {
  return database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName', 'avatarImageId', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .where(isOlderThanCursor(['blocks.createdAt', 'id'], cursor))
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}
