import { deleteCommentRow } from '../comment.model.ts';
import { toPublicUser } from '../user.model.ts';
import { lockAuthoredRow } from './lockAuthoredRow.ts';
import type { ReportTargetModel } from './reportTargetModel.ts';

export const commentTargetModel: ReportTargetModel = {
  caseColumn: 'commentId',

  lockRow: (transaction, id) => lockAuthoredRow(transaction, 'comments', id),

  findContent: async (database, id) => {
    const row = await database
      .selectFrom('comments')
      .innerJoin('users', 'users.id', 'comments.authorId')
      .innerJoin('posts', 'posts.id', 'postId')
      .select(['users.id', 'displayName', 'avatarImageId', 'comments.text', 'comments.hidden'])
      .select('posts.text as postText')
      .where('comments.id', '=', id)
      .executeTakeFirst();
    if (!row) return undefined;
    return {
      author: toPublicUser(row),
      context: row.postText,
      paragraphs: [row.text],
      imageIds: [],
      isHidden: row.hidden,
    };
  },

  setHidden: async (transaction, id, hidden) => {
    await transaction.updateTable('comments').set({ hidden }).where('id', '=', id).execute();
  },

  removeContent: deleteCommentRow,
};
