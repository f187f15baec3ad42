import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import { selectFriendBoardUserIds } from './follow.model.ts';
import { isUserVisible, selectBlockedUserIds } from './visibility.ts';

export const ALL_TIME_PERIOD_KEY = 'all';

/** A board is ordered by `xp` descending, then by `reachedAt` and the user's `id` ascending. */
export interface ScoreSortKey {
  xp: number;
  reachedAt: Date;
  id: string;
}

export interface UserScore extends ScoreSortKey {
  displayName: string;
  avatarImageId: string | null;
  totalXp: number;
  isHidden: boolean;
}

const IS_USER_HIDDEN = sql<boolean>`(users.is_hidden_from_leaderboard OR users.is_profile_hidden)`;

const USER_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.avatarImageId',
  'users.xp as totalXp',
  IS_USER_HIDDEN.as('isHidden'),
] as const;

// A user without XP in the period has no row in scores.
const PERIOD_XP = sql<number>`coalesce(scores.xp, 0)`;
const PERIOD_REACHED_AT = sql<Date>`coalesce(scores.reached_at, users.created_at)`;

// Both expressions match the index of the global board.
const NEGATED_XP = sql<number>`-scores.xp`;
const SORT_COLUMNS = sql`(${NEGATED_XP}, scores.reached_at, scores.user_id)`;

function createSortTuple({ xp, reachedAt, id }: ScoreSortKey) {
  return sql`(${-xp}, ${reachedAt}, ${id})`;
}

function selectVisibleScores(database: Database, periodKey: string) {
  return database
    .selectFrom('scores')
    .where('scores.periodKey', '=', periodKey)
    .where('scores.isHidden', '=', false);
}

/** Adds `score.xp` to the user's score of the period. */
export async function incrementScore(
  database: Database,
  score: Omit<Tables['scores'], 'isHidden'>,
): Promise<void> {
  const isHidden = sql<boolean>`(SELECT ${IS_USER_HIDDEN} FROM users WHERE id = ${score.userId})`;
  await database
    .insertInto('scores')
    .values({ ...score, isHidden })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'periodKey']).doUpdateSet({
        xp: sql`scores.xp + excluded.xp`,
        // A visit that was queued offline can be older than the stored time.
        reachedAt: sql`greatest(scores.reached_at, excluded.reached_at)`,
      }),
    )
    .execute();
}

/** Returns the global board as `viewerId` sees it, from the entry after `cursor`. */
export function listVisibleScores(
  database: Database,
  periodKey: string,
  { viewerId, cursor, limit }: { viewerId: string; cursor?: ScoreSortKey; limit: number },
): Promise<UserScore[]> {
  let query = selectVisibleScores(database, periodKey).where(
    isUserVisible('scores.userId', viewerId),
  );
  if (cursor) query = query.where(SORT_COLUMNS, '>', createSortTuple(cursor));
  return query
    .innerJoin('users', 'users.id', 'scores.userId')
    .select([...USER_COLUMNS, 'scores.xp', 'scores.reachedAt'])
    .orderBy(NEGATED_XP)
    .orderBy('scores.reachedAt')
    .orderBy('scores.userId')
    .limit(limit)
    .execute();
}

function selectUserScores(database: Database, periodKey: string) {
  return database
    .selectFrom('users')
    .leftJoin('scores', (join) =>
      join.onRef('scores.userId', '=', 'users.id').on('scores.periodKey', '=', periodKey),
    )
    .select([...USER_COLUMNS, PERIOD_XP.as('xp'), PERIOD_REACHED_AT.as('reachedAt')]);
}

export function findUserScore(
  database: Database,
  periodKey: string,
  userId: string,
): Promise<UserScore | undefined> {
  return selectUserScores(database, periodKey).where('users.id', '=', userId).executeTakeFirst();
}

/** Returns `limit` entries of the friends board from `offset`, and always that of `viewerId`. */
export function listFriendScores(
  database: Database,
  periodKey: string,
  { viewerId, offset, limit }: { viewerId: string; offset: number; limit: number },
): Promise<(UserScore & { rank: number; precedingXp: number | null })[]> {
  const boardOrder = sql`(ORDER BY ${PERIOD_XP} DESC, ${PERIOD_REACHED_AT}, users.id)`;
  const board = selectUserScores(database, periodKey)
    .select([
      sql<number>`row_number() OVER ${boardOrder}`.as('rank'),
      sql<number | null>`lag(scores.xp) OVER ${boardOrder}`.as('precedingXp'),
    ])
    .where('users.id', '=', sql<string>`ANY(ARRAY(${selectFriendBoardUserIds(viewerId)}))`)
    .where(isUserVisible('users.id', viewerId));
  return database
    .selectFrom(board.as('board'))
    .selectAll()
    .where((builder) => builder.between('rank', offset + 1, offset + limit).or('id', '=', viewerId))
    .orderBy('rank')
    .execute();
}

export async function countHigherScores(
  database: Database,
  periodKey: string,
  xp: number,
): Promise<number> {
  const { userCount } = await database
    .selectFrom('scoreCounts')
    .select(sql<number>`coalesce(sum(user_count), 0)`.as('userCount'))
    .where('periodKey', '=', periodKey)
    .where('xp', '>', xp)
    .executeTakeFirstOrThrow();
  return userCount;
}

/** Counts the visible users who reached `score.xp` earlier, up to `maxCount`. */
export async function countEarlierTies(
  database: Database,
  periodKey: string,
  score: ScoreSortKey,
  maxCount: number,
): Promise<number> {
  const ties = selectVisibleScores(database, periodKey)
    .select('scores.userId')
    .where(NEGATED_XP, '=', -score.xp)
    .where(sql<boolean>`(reached_at, user_id) < (${score.reachedAt}, ${score.id})`)
    // The order keeps the planner on the index; a bare limit invites a sequential scan.
    .orderBy('scores.reachedAt')
    .limit(maxCount);
  const { tieCount } = await database
    .selectFrom(ties.as('ties'))
    .select((builder) => builder.fn.countAll<number>().as('tieCount'))
    .executeTakeFirstOrThrow();
  return tieCount;
}

/** Counts the entries above `score` that a block in either direction hides from its user. */
export async function countBlockedHigherScores(
  database: Database,
  periodKey: string,
  score: ScoreSortKey,
): Promise<number> {
  const { blockedCount } = await selectVisibleScores(database, periodKey)
    .select((builder) => builder.fn.countAll<number>().as('blockedCount'))
    .where('scores.userId', '=', sql<string>`ANY(ARRAY(${selectBlockedUserIds(score.id)}))`)
    .where(SORT_COLUMNS, '<', createSortTuple(score))
    .executeTakeFirstOrThrow();
  return blockedCount;
}

/** Returns the `xp` of the entry directly above `score` on the global board. */
export async function findPrecedingXp(
  database: Database,
  periodKey: string,
  score: ScoreSortKey,
): Promise<number | null> {
  const row = await selectVisibleScores(database, periodKey)
    .select('scores.xp')
    .where(SORT_COLUMNS, '<', createSortTuple(score))
    .where(isUserVisible('scores.userId', score.id))
    .orderBy(NEGATED_XP, 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.xp ?? null;
}
