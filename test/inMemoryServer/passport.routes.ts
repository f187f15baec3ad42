import {
  ApiError,
  computeBadgeProgress,
  computeLevel,
  computeVisitAward,
  findDwellEnd,
  isSameBadge,
  parseRequest,
  visitRequestSchema,
  type Passport,
  type Place,
  type Stamp,
  type VisitResult,
} from '@wayfinch/common';
import type { InMemoryRoutes } from './inMemoryRouter.ts';
import type { InMemoryAccount } from './user.routes.ts';

export function createInMemoryPassport({ user }: InMemoryAccount) {
  const visits: VisitResult[] = [];
  const stamps: Stamp[] = [];

  function addVisit(id: string, place: Place, visitedAt: string): VisitResult {
    const stamp = { ...place, placeId: place.id, visitedAt };
    const earnedBadges = visits.flatMap((visit) => visit.newBadges);
    const award = computeVisitAward({ xp: user.xp, stamps, earnedBadges }, stamp);
    const visit = { id, placeId: place.id, visitedAt, ...award };

    visits.push(visit);
    if (award.xpAwarded > 0) stamps.unshift(stamp);
    user.xp += award.xpAwarded;
    user.level = computeLevel(user.xp);
    return visit;
  }

  function getPassport(): Passport {
    const badges = computeBadgeProgress(stamps).map((progress) => {
      const earningVisit = visits.find((visit) =>
        visit.newBadges.some((badge) => isSameBadge(badge, progress)),
      );
      return { ...progress, earnedAt: earningVisit?.visitedAt ?? null };
    });
    return { xp: user.xp, level: user.level, badges, stamps };
  }

  return { visits, stamps, addVisit, getPassport };
}

export function createPassportRoutes(
  { visits, addVisit, getPassport }: ReturnType<typeof createInMemoryPassport>,
  places: Place[],
  { user }: InMemoryAccount,
): InMemoryRoutes {
  return {
    'GET /passport': getPassport,
    'POST /visits': ({ body }) => {
      const { id, placeId, samples, alertRadiusM } = parseRequest(visitRequestSchema, body);
      const place = places.find((candidate) => candidate.id === placeId);
      if (!place) throw new ApiError('NOT_FOUND', `Place ${placeId} not found`);

      const dwellEnd = findDwellEnd(samples, place, alertRadiusM ?? user.alertRadiusM);
      if (!dwellEnd) throw new ApiError('VISIT_NOT_CONFIRMED', 'samples contain no dwell');
      return visits.find((visit) => visit.id === id) ?? addVisit(id, place, dwellEnd.recordedAt);
    },
  };
}
