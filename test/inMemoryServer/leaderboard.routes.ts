import {
  computeLevel,
  leaderboardFilterSchema,
  parseRequest,
  type LeaderboardEntry,
  type LeaderboardFilter,
  type LeaderboardPage,
  type PublicUser,
} from '@wayfinch/common';
import { z } from 'zod';
import type { InMemoryRoutes } from './inMemoryRouter.ts';
import type { InMemoryAccount } from './user.routes.ts';

const PAGE_SIZE = 30;
const querySchema = leaderboardFilterSchema.extend({ cursor: z.coerce.number().default(0) });

interface InMemoryLeaderboard {
  /** The other users. All XP of the account counts as this week's. */
  travelers: (PublicUser & { weekXp: number; totalXp: number })[];
  followedIds: Set<string>;
}

export function createInMemoryLeaderboard(): InMemoryLeaderboard {
  return { travelers: [], followedIds: new Set() };
}

export function createLeaderboardRoutes(
  { travelers, followedIds }: InMemoryLeaderboard,
  { user }: InMemoryAccount,
): InMemoryRoutes {
  function listEntries({ scope, period }: LeaderboardFilter): LeaderboardEntry[] {
    const otherUsers = travelers
      .filter((traveler) => scope === 'global' || followedIds.has(traveler.id))
      .map(({ weekXp, totalXp, ...traveler }) => ({
        ...traveler,
        xp: period === 'week' ? weekXp : totalXp,
        level: computeLevel(totalXp),
      }));
    const isUserHidden = scope === 'global' && user.isHiddenFromLeaderboard;
    return (isUserHidden ? otherUsers : [...otherUsers, user])
      .filter((entry) => scope === 'friends' || entry.xp > 0)
      .sort((first, second) => second.xp - first.xp)
      .map((entry, index) => ({ ...entry, rank: entry.xp > 0 ? index + 1 : null }));
  }

  return {
    'GET /leaderboard': ({ query }): LeaderboardPage => {
      const { cursor: offset, ...filter } = parseRequest(querySchema, query);
      const entries = listEntries(filter);
      const rank = entries.find((entry) => entry.id === user.id)?.rank ?? null;
      const nextRankEntry = entries.find((entry) => rank && entry.rank === rank - 1);
      const endIndex = offset + PAGE_SIZE;
      return {
        items: entries.slice(offset, endIndex),
        nextCursor: endIndex < entries.length ? String(endIndex) : null,
        currentUser: { ...user, rank, nextRankXp: nextRankEntry?.xp ?? null },
      };
    },
    'GET /follows': () => ({
      items: travelers.filter((traveler) => followedIds.has(traveler.id)),
      nextCursor: null,
    }),
    'PUT /follows/:id': ({ id }) => {
      followedIds.add(id);
    },
    'DELETE /follows/:id': ({ id }) => {
      followedIds.delete(id);
    },
  };
}
