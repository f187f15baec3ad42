import {
  leaderboardPageSchema,
  type LeaderboardFilter,
  type LeaderboardPage,
} from '@wayfinch/common';
import { subMinutes } from 'date-fns';
import type { TestApi } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { TEST_START_TIME } from '../../support/fakeClock.ts';
import { listDestinationPlaces, recordVisit } from './visitTestHelpers.ts';

type BoardQuery = Partial<LeaderboardFilter> & { cursor?: string | null; limit?: number };

export async function getBoard(user: TestUser, query: BoardQuery = {}): Promise<LeaderboardPage> {
  return leaderboardPageSchema.parse((await user.api.get('/leaderboard').query(query)).body);
}

export async function listNames(user: TestUser, query?: BoardQuery): Promise<string[]> {
  return (await getBoard(user, query)).items.map((entry) => entry.displayName);
}

/** The first stamp gives 250 XP, each further one 50. */
export async function createTraveler(
  server: TestApi,
  displayName: string,
  stampCount = 0,
): Promise<TestUser> {
  const user = await createUser(server, { displayName });
  const places = await listDestinationPlaces(server, 'lisbon');
  for (const [index, place] of places.slice(0, stampCount).entries()) {
    await recordVisit(user, place, subMinutes(TEST_START_TIME, 10 * index));
  }
  return user;
}
