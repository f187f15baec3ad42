import { FIRST_VISIT_XP, NEW_COUNTRY_XP } from '../limits.ts';
import { computeLevel } from '../users/level.ts';
import { computeBadgeProgress, countCountries, isSameBadge, type StampFacts } from './badges.ts';
import type { BadgeKey, VisitResult } from './passport.schema.ts';

type VisitAward = Omit<VisitResult, 'id' | 'placeId' | 'visitedAt'>;

/** What a user has earned before a visit. */
interface Achievements {
  xp: number;
  stamps: StampFacts[];
  earnedBadges: BadgeKey[];
}

export function computeVisitAward(
  { xp, stamps, earnedBadges }: Achievements,
  visitStamp: StampFacts,
): VisitAward {
  if (stamps.some((stamp) => stamp.placeId === visitStamp.placeId)) {
    return { xpAwarded: 0, firstVisitXp: 0, newCountryXp: 0, newLevel: null, newBadges: [] };
  }

  const nextStamps = [...stamps, visitStamp];
  const newCountryXp = countCountries(nextStamps) > countCountries(stamps) ? NEW_COUNTRY_XP : 0;
  const xpAwarded = FIRST_VISIT_XP + newCountryXp;
  const level = computeLevel(xp + xpAwarded);
  const newBadges = computeBadgeProgress(nextStamps)
    .filter((badge) => badge.currentCount === badge.targetCount)
    .filter((badge) => !earnedBadges.some((earnedBadge) => isSameBadge(earnedBadge, badge)))
    .map(({ code, city }) => ({ code, city }));

  return {
    xpAwarded,
    firstVisitXp: FIRST_VISIT_XP,
    newCountryXp,
    newLevel: level > computeLevel(xp) ? level : null,
    newBadges,
  };
}
