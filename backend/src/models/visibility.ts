import { sql, type RawBuilder } from 'kysely';

/** A subquery of the users who have a block with `viewerId` in either direction. */
export function selectBlockedUserIds(viewerId: string): RawBuilder<string> {
  return sql`
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}`;
}

/**
 * A condition: the user in `userIdColumn` is `viewerId`, or has a profile that is not hidden and no
 * block with `viewerId` in either direction. `userIdColumn` is qualified by its table.
 */
export function isUserVisible(userIdColumn: string, viewerId: string): RawBuilder<boolean> {
  return sql`${sql.ref(userIdColumn)} NOT IN (
    SELECT id FROM users WHERE is_profile_hidden AND id <> ${viewerId}
    UNION ALL ${selectBlockedUserIds(viewerId)}
  )`;
}

/** A condition on `table`: the row is not hidden and `viewerId` can see its author. */
export function isContentVisible(
  table: 'posts' | 'comments',
  viewerId: string,
): RawBuilder<boolean> {
  return sql`(NOT ${sql.ref(`${table}.hidden`)} AND ${isUserVisible(`${table}.authorId`, viewerId)})`;
}
