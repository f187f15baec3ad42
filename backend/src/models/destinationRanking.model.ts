import type { Coordinates, Interest } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** Returns the catalog destinations, those with the most places for `interests` first. */
export function listDestinationsByInterests(
  database: Database,
  interests: Interest[],
): Promise<(Coordinates & { name: string })[]> {
  return database
    .selectFrom('destinations')
    .innerJoin('places', 'places.destinationId', 'destinations.id')
    .select(['destinations.name', 'destinations.lat', 'destinations.lng'])
    .groupBy('destinations.id')
    .orderBy(sql`count(*) FILTER (WHERE places.interests && ${interests}::text[])`, 'desc')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('destinations.name')
    .execute();
}
