import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { createPageSchema } from '../api/page.schema.ts';
import { MAX_COMMENT_LENGTH } from '../limits.ts';
import { authorSchema } from './profile.schema.ts';

export const MAX_COMMENTS_PER_HOUR = 30;

const commentTextSchema = z.string().trim().min(1).max(MAX_COMMENT_LENGTH);

export const newCommentSchema = z.object({ id: idSchema, text: commentTextSchema });
export type NewComment = z.infer<typeof newCommentSchema>;

export const postCommentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  author: authorSchema,
  text: z.string(),
  createdAt: z.iso.datetime(),
});
export type PostComment = z.infer<typeof postCommentSchema>;

export const commentPageSchema = createPageSchema(postCommentSchema);
