import type { BadgeKey } from '@wayfinch/common';
import type { Database } from '../database/database.ts';
import type { VisitRow } from './visit.model.ts';

interface EarnedBadge extends BadgeKey {
  visitId: string;
  earnedAt: Date;
}

export async function insertEarnedBadges(
  database: Database,
  visit: VisitRow,
  badges: BadgeKey[],
): Promise<void> {
  if (badges.length === 0) return;
  const visitColumns = { userId: visit.userId, visitId: visit.id, earnedAt: visit.visitedAt };
  await database
    .insertInto('userBadges')
    .values(badges.map((badge) => ({ ...badge, ...visitColumns })))
    .execute();
}

/** In the order of their award. */
export function listEarnedBadges(database: Database, userId: string): Promise<EarnedBadge[]> {
  return database
    .selectFrom('userBadges')
    .select(['code', 'city', 'visitId', 'earnedAt'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
}
