import { z } from 'zod';
import { createPageSchema } from '../api/page.schema.ts';
import { publicUserSchema } from '../users/user.schema.ts';

export const MAX_FOLLOW_COUNT = 1000;

export const leaderboardFilterSchema = z.object({
  scope: z.enum(['global', 'friends']).default('global'),
  period: z.enum(['week', 'all']).default('week'),
});
export type LeaderboardFilter = z.infer<typeof leaderboardFilterSchema>;

const leaderboardEntrySchema = publicUserSchema.extend({
  /** Null without XP in the period, and on the global board for a hidden user. */
  rank: z.int().nullable(),
  /** Earned in the period. */
  xp: z.int(),
  level: z.int(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardPageSchema = createPageSchema(leaderboardEntrySchema).extend({
  currentUser: leaderboardEntrySchema.extend({
    /** The `xp` of the entry directly above. Null for rank 1 and without a rank. */
    nextRankXp: z.int().nullable(),
  }),
});
export type LeaderboardPage = z.infer<typeof leaderboardPageSchema>;
