import { PLACE_COLUMNS } from '@wayfinch/backend/src/models/place.model.ts';
import {
  passportSchema,
  visitResultSchema,
  type Passport,
  type Place,
  type VisitResult,
} from '@wayfinch/common';
import { createVisitRequest } from '@wayfinch/dev-api/src/demoData/recordDemoTrip.ts';
import { subDays } from 'date-fns';
import type { TestApi } from '../../support/createTestServer.ts';
import type { TestUser } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';

export function listDestinationPlaces(server: TestApi, destinationId: string): Promise<Place[]> {
  return server.dependencies.database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('destinationId', '=', destinationId)
    .orderBy('name')
    .execute();
}

export function getPlaceByName(server: TestApi, name: string): Promise<Place> {
  return server.dependencies.database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
}

export async function getPassport({ api }: TestUser): Promise<Passport> {
  return passportSchema.parse((await api.get('/passport')).body);
}

export function sendVisit(
  user: TestUser,
  place: Place,
  visitedAt: Date | string = TEST_START_TIME,
) {
  return user.api.post('/visits').send(createVisitRequest(place, new Date(visitedAt)));
}

export async function recordVisit(...args: Parameters<typeof sendVisit>): Promise<VisitResult> {
  return visitResultSchema.parse((await sendVisit(...args)).body);
}

/** Records one visit per day, the last on the day before TEST_START_TIME. */
export async function recordDailyVisits(user: TestUser, places: Place[]): Promise<VisitResult[]> {
  const visits: VisitResult[] = [];
  for (const [index, place] of places.entries()) {
    visits.push(await recordVisit(user, place, subDays(TEST_START_TIME, places.length - index)));
  }
  return visits;
}
