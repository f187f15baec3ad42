import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import { deletePostRow } from '../post.model.ts';
import { updateImageVisibility } from '../reportedImage.model.ts';
import { toPublicUser } from '../user.model.ts';
import { lockAuthoredRow } from './lockAuthoredRow.ts';
import type { ReportTargetModel } from './reportTargetModel.ts';

export const postTargetModel: ReportTargetModel = {
  caseColumn: 'postId',

  lockRow: (transaction, id) => lockAuthoredRow(transaction, 'posts', id),

  findContent: async (database, id) => {
    const row = await database
      .selectFrom('posts')
      .innerJoin('users', 'users.id', 'authorId')
      .select(['users.id', 'displayName', 'avatarImageId', 'city', 'text', 'route', 'hidden'])
      .select(
        sql<string[]>`ARRAY(
          SELECT image_id FROM post_photos WHERE post_id = posts.id ORDER BY index_in_post
        )`.as('imageIds'),
      )
      .where('posts.id', '=', id)
      .executeTakeFirst();
    if (!row) return undefined;
    return {
      author: toPublicUser(row),
      context: row.city,
      paragraphs: compact([row.route?.title, row.text]),
      imageIds: row.imageIds,
      isHidden: row.hidden,
    };
  },

  setHidden: async (transaction, id, hidden) => {
    const { authorId } = await transaction
      .updateTable('posts')
      .set({ hidden })
      .where('id', '=', id)
      .returning('authorId')
      .executeTakeFirstOrThrow();
    await updateImageVisibility(transaction, authorId);
  },

  removeContent: deletePostRow,
};
