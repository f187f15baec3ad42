import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import type { PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';

/** True unless `viewerId` and the user in `userIdColumn` have a block in either direction. */
export function hasNoBlock(viewerId: string, userIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(userIdColumn)} NOT IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
  )`;
}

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

export function listBlockedUserRows(
  database: Database,
  blockerId: string,
  { cursor, limit }: PageQuery,
) {
  let query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['users.id', 'displayName', 'avatarImageId', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where(
      sql<boolean>`(blocks.created_at, blocked_id) < (${cursor.timestamp}, ${cursor.id})`,
    );
  }
  return query.execute();
}
