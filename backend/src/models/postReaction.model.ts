import type { PostReaction } from '@wayfinch/common';
import type { Database } from '../database/database.ts';

const TABLE_BY_REACTION = { like: 'postLikes', save: 'postSaves' } as const;

export interface ReactionKey {
  reaction: PostReaction;
  postId: string;
  userId: string;
}

export async function insertReaction(
  database: Database,
  { reaction, postId, userId }: ReactionKey,
): Promise<void> {
  await database
    .insertInto(TABLE_BY_REACTION[reaction])
    .values({ postId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteReaction(
  database: Database,
  { reaction, postId, userId }: ReactionKey,
): Promise<void> {
  await database
    .deleteFrom(TABLE_BY_REACTION[reaction])
    .where('postId', '=', postId)
    .where('userId', '=', userId)
    .execute();
}
