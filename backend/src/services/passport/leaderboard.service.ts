import {
  ApiError,
  computeLevel,
  getWeekStartDate,
  type LeaderboardEntry,
  type LeaderboardPage,
  type Page,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  ALL_TIME_PERIOD_KEY,
  countBlockedHigherScores,
  countEarlierTies,
  countHigherScores,
  findPrecedingXp,
  findUserScore,
  listFriendScores,
  listVisibleScores,
  type UserScore,
} from '../../models/score.model.ts';
import { toPublicUser } from '../../models/user.model.ts';
import { formatCursor, type LeaderboardQuery } from './leaderboardQuery.ts';

/** Past this rank, tied users share one, which bounds the rows that a request counts. */
const MAX_EXACT_RANK = 10_000;

interface BoardRequest extends Pick<LeaderboardQuery, 'cursor' | 'limit'> {
  userId: string;
  periodKey: string;
}

function createEntry(score: UserScore, rank: number | null): LeaderboardEntry {
  return {
    ...toPublicUser(score),
    rank: score.xp > 0 ? rank : null,
    xp: score.xp,
    level: computeLevel(score.totalXp),
  };
}

/** `scores` starts after `cursor`. More than `limit` of them show that another page exists. */
function createEntryPage(
  scores: UserScore[],
  { cursor, limit }: BoardRequest,
): Page<LeaderboardEntry> {
  const offset = cursor?.offset ?? 0;
  const pageScores = scores.slice(0, limit);
  const items = pageScores.map((score, index) => createEntry(score, offset + index + 1));
  const lastScore = pageScores.at(-1);
  if (scores.length <= limit || !lastScore) return { items, nextCursor: null };
  return { items, nextCursor: formatCursor({ ...lastScore, offset: offset + limit }) };
}

function createMissingUserError(userId: string): ApiError {
  return new ApiError('UNAUTHENTICATED', `User ${userId} no longer exists`);
}

async function computeGlobalRank(
  database: Database,
  periodKey: string,
  score: UserScore,
): Promise<number> {
  const [higherCount, blockedCount] = await Promise.all([
    countHigherScores(database, periodKey, score.xp),
    countBlockedHigherScores(database, periodKey, score),
  ]);
  const maxTieCount = Math.max(0, MAX_EXACT_RANK - higherCount);
  const tieCount = await countEarlierTies(database, periodKey, score, maxTieCount);
  return higherCount + tieCount - blockedCount + 1;
}

async function getOwnGlobalEntry(
  database: Database,
  { userId, periodKey }: BoardRequest,
): Promise<LeaderboardPage['currentUser']> {
  const score = await findUserScore(database, periodKey, userId);
  if (!score) throw createMissingUserError(userId);
  if (score.isHidden || score.xp === 0) return { ...createEntry(score, null), nextRankXp: null };

  const [rank, nextRankXp] = await Promise.all([
    computeGlobalRank(database, periodKey, score),
    findPrecedingXp(database, periodKey, score),
  ]);
  return { ...createEntry(score, rank), nextRankXp };
}

async function getGlobalBoard(database: Database, request: BoardRequest): Promise<LeaderboardPage> {
  const { userId, periodKey, cursor, limit } = request;
  const [scores, currentUser] = await Promise.all([
    listVisibleScores(database, periodKey, { viewerId: userId, cursor, limit: limit + 1 }),
    getOwnGlobalEntry(database, request),
  ]);
  return { ...createEntryPage(scores, request), currentUser };
}

async function getFriendsBoard(
  database: Database,
  request: BoardRequest,
): Promise<LeaderboardPage> {
  const { userId, periodKey, cursor, limit } = request;
  const offset = cursor?.offset ?? 0;
  const scores = await listFriendScores(database, periodKey, {
    viewerId: userId,
    offset,
    limit: limit + 1,
  });
  const ownScore = scores.find((score) => score.id === userId);
  if (!ownScore) throw createMissingUserError(userId);

  const scoresAfterCursor = scores.filter((score) => score.rank > offset);
  const nextRankXp = ownScore.xp > 0 ? ownScore.precedingXp : null;
  return {
    ...createEntryPage(scoresAfterCursor, request),
    currentUser: { ...createEntry(ownScore, ownScore.rank), nextRankXp },
  };
}

export function getLeaderboard(
  { database, clock }: Dependencies,
  userId: string,
  { scope, period, cursor, limit }: LeaderboardQuery,
): Promise<LeaderboardPage> {
  const periodKey = period === 'all' ? ALL_TIME_PERIOD_KEY : getWeekStartDate(clock.now());
  const request = { userId, periodKey, cursor, limit };
  return scope === 'global'
    ? getGlobalBoard(database, request)
    : getFriendsBoard(database, request);
}
