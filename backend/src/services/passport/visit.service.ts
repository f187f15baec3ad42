import {
  ApiError,
  computeVisitAward,
  findDwellEnd,
  getWeekStartDate,
  MAX_LOCATION_ACCURACY_M,
  MIN_DWELL_MS,
  type Page,
  type Place,
  type User,
  type Visit,
  type VisitRequest,
  type VisitResult,
} from '@wayfinch/common';
import { min as getEarliestDate } from 'date-fns/min';
import type { Database } from '../../database/database.ts';
import type { PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { insertEarnedBadges, listEarnedBadges } from '../../models/badge.model.ts';
import { ALL_TIME_PERIOD_KEY, incrementScore } from '../../models/score.model.ts';
import { lockUser, updateUserRow } from '../../models/user.model.ts';
import {
  findVisitRow,
  insertVisit,
  listStamps,
  listVisitPage,
  toVisit,
} from '../../models/visit.model.ts';
import { getCatalogPlace } from '../places/getCatalogPlace.ts';
import { getCurrentUser } from '../account/user.service.ts';
import { assertPlausibleTimes, assertPossibleTravel } from './visitPlausibility.ts';

interface VerifiedVisit {
  id: string;
  place: Place;
  visitedAt: Date;
}

async function findVisitResult(
  database: Database,
  userId: string,
  visitId: string,
): Promise<VisitResult | undefined> {
  const row = await findVisitRow(database, userId, visitId);
  if (!row) return undefined;

  const newBadges = (await listEarnedBadges(database, userId))
    .filter((badge) => badge.visitId === visitId)
    .map(({ code, city }) => ({ code, city }));
  return { ...toVisit(row), newLevel: row.newLevel, newBadges };
}

async function verifyVisit(
  database: Database,
  user: User,
  { id, placeId, samples, alertRadiusM = user.alertRadiusM }: VisitRequest,
  now: Date,
): Promise<VerifiedVisit> {
  const place = await getCatalogPlace(database, placeId);

  assertPlausibleTimes(samples, now);
  const dwellEnd = findDwellEnd(samples, place, alertRadiusM);
  if (!dwellEnd) {
    throw new ApiError(
      'VISIT_NOT_CONFIRMED',
      `samples must span ${MIN_DWELL_MS} ms within ${alertRadiusM} m of the place, ` +
        `with accuracyM <= ${MAX_LOCATION_ACCURACY_M} and isMocked false`,
    );
  }

  // A device clock that runs ahead must not date the visit into next week.
  const visitedAt = getEarliestDate([dwellEnd.recordedAt, now]);
  await assertPossibleTravel(database, user.id, { lat: place.lat, lng: place.lng, visitedAt });
  return { id, place, visitedAt };
}

async function addXp(database: Database, user: User, xp: number, reachedAt: Date): Promise<void> {
  await updateUserRow(database, user.id, { xp: user.xp + xp });
  const score = { userId: user.id, xp, reachedAt };
  // Ascending periodKey is the lock order of score_counts.
  await incrementScore(database, { ...score, periodKey: getWeekStartDate(reachedAt) });
  await incrementScore(database, { ...score, periodKey: ALL_TIME_PERIOD_KEY });
}

async function awardVisit(
  database: Database,
  user: User,
  { id, place, visitedAt }: VerifiedVisit,
): Promise<VisitResult> {
  const achievements = {
    xp: user.xp,
    stamps: await listStamps(database, user.id),
    earnedBadges: await listEarnedBadges(database, user.id),
  };
  const award = computeVisitAward(achievements, { ...place, placeId: place.id });
  const { xpAwarded, newBadges, ...awardColumns } = award;
  const row = { userId: user.id, id, placeId: place.id, visitedAt, ...awardColumns };

  await insertVisit(database, row);
  await insertEarnedBadges(database, row, newBadges);
  if (xpAwarded > 0) await addXp(database, user, xpAwarded, visitedAt);
  return { ...toVisit(row), ...award };
}

/** A repeated `request.id` returns the stored result. */
export function recordVisit(
  { database, clock }: Dependencies,
  userId: string,
  request: VisitRequest,
): Promise<VisitResult> {
  return database.transaction().execute(async (transaction) => {
    // Serializes the user's visits, so that each award sees all earlier ones.
    await lockUser(transaction, userId);
    const storedResult = await findVisitResult(transaction, userId, request.id);
    if (storedResult) return storedResult;

    const user = await getCurrentUser({ database: transaction }, userId);
    const visit = await verifyVisit(transaction, user, request, clock.now());
    return awardVisit(transaction, user, visit);
  });
}

export function listVisits(
  { database }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Visit>> {
  return listVisitPage(database, userId, query);
}
