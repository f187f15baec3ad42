import { computeBadgeProgress, isSameBadge, type Passport } from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import { listEarnedBadges } from '../../models/badge.model.ts';
import { listStamps } from '../../models/visit.model.ts';
import { getCurrentUser } from '../account/user.service.ts';

export async function getPassport({ database }: Dependencies, userId: string): Promise<Passport> {
  const [{ xp, level }, stamps, earnedBadges] = await Promise.all([
    getCurrentUser({ database }, userId),
    listStamps(database, userId),
    listEarnedBadges(database, userId),
  ]);
  const badges = computeBadgeProgress(stamps).map((progress) => {
    const earnedBadge = earnedBadges.find((badge) => isSameBadge(badge, progress));
    return { ...progress, earnedAt: earnedBadge?.earnedAt.toISOString() ?? null };
  });
  return { xp, level, badges, stamps };
}
