import { ApiError, type NewComment, type Page, type PostComment } from '@wayfinch/common';
import { createPage, getCreationCursor, type PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteCommentRow,
  findCommentAuthorId,
  insertCommentRow,
  listVisibleComments,
} from '../../models/comment.model.ts';
import { consumeQuota } from '../quota.service.ts';
import { getPostSummary } from './post.service.ts';
import { COMMENT_QUOTA, getPostingUser } from './postingRules.ts';

export async function listComments(
  { database }: Dependencies,
  viewerId: string,
  query: PageQuery & { postId: string },
): Promise<Page<PostComment>> {
  await getPostSummary(database, viewerId, query.postId);
  const comments = await listVisibleComments(database, viewerId, query);
  return createPage(comments, query.limit, getCreationCursor);
}

/** A repeated `id` returns the existing comment. */
export async function createComment(
  dependencies: Dependencies,
  userId: string,
  { id, postId, text }: NewComment & { postId: string },
): Promise<PostComment> {
  const { database, clock } = dependencies;
  await getPostingUser(dependencies, userId);
  await getPostSummary(database, userId, postId);

  const createdAt = clock.now();
  await database.transaction().execute(async (transaction) => {
    const row = { id, postId, authorId: userId, text, createdAt };
    if (!(await insertCommentRow(transaction, row))) return;
    await consumeQuota(transaction, COMMENT_QUOTA, { subject: userId, usedAt: createdAt });
  });

  const query = { postId, commentId: id, limit: 1 };
  const [comment] = await listVisibleComments(database, userId, query);
  if (comment?.authorId !== userId) throw new ApiError('NOT_FOUND', `Comment ${id} not found`);
  return comment;
}

export async function deleteComment(
  { database }: Dependencies,
  userId: string,
  commentId: string,
): Promise<void> {
  if ((await findCommentAuthorId(database, commentId)) !== userId) {
    throw new ApiError('NOT_FOUND', `Comment ${commentId} not found`);
  }
  await deleteCommentRow(database, commentId);
}
