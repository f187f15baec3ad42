import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { recordVisit } from '@wayfinch/backend/src/services/passport/visit.service.ts';
import { MIN_DWELL_MS, type Coordinates, type VisitRequest } from '@wayfinch/common';
import { sub } from 'date-fns/sub';
import { subMilliseconds } from 'date-fns/subMilliseconds';

export interface DemoTrip {
  destinationId: string;
  stampCount: number;
  ageDays: number;
}

const VISIT_INTERVAL_MINUTES = 20;

/** The samples show the shortest dwell at `place` that ends at `visitedAt`. */
export function createVisitRequest(
  { id: placeId, lat, lng }: Coordinates & { id: string },
  visitedAt: Date,
): VisitRequest {
  const samples = [subMilliseconds(visitedAt, MIN_DWELL_MS), visitedAt].map((time) => ({
    lat,
    lng,
    accuracyM: 10,
    isMocked: false,
    recordedAt: time.toISOString(),
  }));
  return { id: randomUUID(), placeId, samples };
}

/** Visits the best-rated places of the destination through the real service. */
export async function recordDemoTrip(
  dependencies: Dependencies,
  userId: string,
  { destinationId, stampCount, ageDays }: DemoTrip,
): Promise<void> {
  const places = await dependencies.database
    .selectFrom('places')
    .select(['id', 'lat', 'lng'])
    .where('destinationId', '=', destinationId)
    .where('isCurated', '=', true)
    .orderBy('rating', 'desc')
    .orderBy('name')
    .limit(stampCount)
    .execute();

  const now = dependencies.clock.now();
  for (const [index, place] of places.entries()) {
    const age = { days: ageDays, minutes: index * VISIT_INTERVAL_MINUTES };
    await recordVisit(dependencies, userId, createVisitRequest(place, sub(now, age)));
  }
}
