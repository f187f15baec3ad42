import type { PostComment } from '@wayfinch/common';
import type { Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import { isOlderThanCursor, type PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';
import { toAuthor } from './profile.model.ts';
import { isContentVisible } from './visibility.ts';

/** Returns up to `limit + 1` of the comments that `viewerId` can see, newest first. */
export async function listVisibleComments(
  database: Database,
  viewerId: string,
  { postId, commentId, cursor, limit }: PageQuery & { postId: string; commentId?: string },
): Promise<PostComment[]> {
  let query = database
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id', 'authorId', 'text', 'comments.createdAt'])
    .select(['displayName', 'avatarImageId', 'hostStatus'])
    .where('postId', '=', postId)
    .where(isContentVisible('comments', viewerId))
    .where(isOlderThanCursor(['comments.createdAt', 'comments.id'], cursor))
    .orderBy('comments.createdAt', 'desc')
    .orderBy('comments.id', 'desc')
    .limit(limit + 1);
  if (commentId) query = query.where('comments.id', '=', commentId);
  const rows = await query.execute();
  return rows.map((row) => ({
    id: row.id,
    postId,
    authorId: row.authorId,
    author: toAuthor(row),
    text: row.text,
    createdAt: row.createdAt.toISOString(),
  }));
}

/** Also finds the author of a hidden comment. */
export async function findCommentAuthorId(
  database: Database,
  commentId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('comments')
    .select('authorId')
    .where('id', '=', commentId)
    .executeTakeFirst();
  return row?.authorId;
}

/** Returns false when a comment with the same id exists. */
export async function insertCommentRow(
  database: Database,
  row: Insertable<Tables['comments']>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('comments')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export async function deleteCommentRow(database: Database, commentId: string): Promise<void> {
  await database.deleteFrom('comments').where('id', '=', commentId).execute();
}
