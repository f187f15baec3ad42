import { idSchema, leaderboardFilterSchema } from '@wayfinch/common';
import { z } from 'zod';
import { pageQuerySchema } from '../../database/pagination.ts';
import type { ScoreSortKey } from '../../models/score.model.ts';

/** The last entry of the previous page, and the number of entries up to it. */
interface LeaderboardCursor extends ScoreSortKey {
  offset: number;
}

const integerTextSchema = z.string().regex(/^\d{1,9}$/);
const timestampTextSchema = z.string().regex(/^\d{1,13}$/);

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([integerTextSchema, integerTextSchema, timestampTextSchema, idSchema]))
  .transform(([offset, xp, reachedAtMs, id]): LeaderboardCursor => ({
    offset: Number(offset),
    xp: Number(xp),
    reachedAt: new Date(Number(reachedAtMs)),
    id,
  }));

export const leaderboardQuerySchema = leaderboardFilterSchema.extend({
  cursor: cursorSchema.optional(),
  limit: pageQuerySchema.shape.limit,
});
export type LeaderboardQuery = z.output<typeof leaderboardQuerySchema>;

export function formatCursor({ offset, xp, reachedAt, id }: LeaderboardCursor): string {
  return [offset, xp, reachedAt.getTime(), id].join('_');
}
