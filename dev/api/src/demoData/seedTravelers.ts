import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { followUser } from '@wayfinch/backend/src/services/passport/follow.service.ts';
import { normalizeText } from '@wayfinch/common';
import { TEST_LOGINS } from '../testLogins.ts';
import { findOrInsertDemoUser } from './findOrInsertDemoUser.ts';
import { recordDemoTrip, type DemoTrip } from './recordDemoTrip.ts';

interface DemoTraveler {
  email: string;
  displayName: string;
  /** Oldest first. */
  trips: DemoTrip[];
}

const PAST_TRIP_AGE_DAYS = 90;
const FOLLOWED_NAMES = ['Mina', 'Noor', 'Lea', 'Hugo'];

// A simulated walk must earn XP: no trip is in Portugal or recent enough for impossible travel.
const TEST_TRAVELER: DemoTraveler = {
  ...TEST_LOGINS.traveler,
  trips: [
    { destinationId: 'kyoto', stampCount: 3, ageDays: 150 },
    { destinationId: 'rome', stampCount: 3, ageDays: 45 },
    { destinationId: 'madrid', stampCount: 6, ageDays: 1 },
  ],
};

/** Name, then destination and stamp count of a trip today, then those of a past trip. */
const OTHER_TRAVELERS = [
  ['Tomás', 'tokyo', 18, 'porto', 4],
  ['Mina', 'paris', 15, 'seoul', 10],
  ['Jules', 'new-york', 13, 'london', 2],
  ['Noor', 'istanbul', 11, 'marrakesh', 9],
  ['Ravi', 'singapore', 9, 'bangkok', 3],
  ['Lea', 'vienna', 8, 'prague', 8],
  ['Yuki', 'lisbon', 7, 'kyoto', 2],
  ['Omar', 'berlin', 6, 'amsterdam', 3],
  ['Amara', 'cape-town', 4, 'athens', 1],
  ['Hugo', 'mexico-city', 3, 'barcelona', 2],
  ['Freya', 'sydney', 1, 'banff', 2],
] as const;

/** Returns the user's id. */
async function seedTraveler(dependencies: Dependencies, traveler: DemoTraveler): Promise<string> {
  const userId = await findOrInsertDemoUser(dependencies, traveler);
  for (const trip of traveler.trips) await recordDemoTrip(dependencies, userId, trip);
  return userId;
}

/** Fills the leaderboards and the test traveler's passport, unless any visit exists. */
export async function seedTravelers(dependencies: Dependencies): Promise<void> {
  const anyVisit = await dependencies.database
    .selectFrom('visits')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (anyVisit) return;

  const followerId = await seedTraveler(dependencies, TEST_TRAVELER);
  await Promise.all(
    OTHER_TRAVELERS.map(async (row) => {
      const [displayName, destinationId, stampCount, pastDestinationId, pastStampCount] = row;
      const followeeId = await seedTraveler(dependencies, {
        email: `${normalizeText(displayName)}@example.com`,
        displayName,
        trips: [
          {
            destinationId: pastDestinationId,
            stampCount: pastStampCount,
            ageDays: PAST_TRIP_AGE_DAYS,
          },
          { destinationId, stampCount, ageDays: 0 },
        ],
      });
      if (FOLLOWED_NAMES.includes(displayName))
        await followUser(dependencies, { followerId, followeeId });
    }),
  );
}
