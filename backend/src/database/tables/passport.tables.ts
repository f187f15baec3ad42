import type { BadgeCode } from '@wayfinch/common';
import type { Generated } from 'kysely';

export interface PassportTables {
  visits: {
    userId: string;
    id: string;
    placeId: string;
    visitedAt: Date;
    firstVisitXp: number;
    newCountryXp: number;
    newLevel: number | null;
  };
  userBadges: {
    id: Generated<number>;
    userId: string;
    code: BadgeCode;
    city: string | null;
    visitId: string;
    earnedAt: Date;
  };
  follows: { followerId: string; followeeId: string; createdAt: Date };
  scores: { userId: string; periodKey: string; xp: number; reachedAt: Date; isHidden: boolean };
  scoreCounts: { periodKey: string; xp: number; userCount: number };
}
