import type { Destination } from '@wayfinch/common';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

type DestinationRow = Selectable<Tables['destinations']> & Pick<Destination, 'placeCount'>;

/** The names and the extent of a destination. */
export type DestinationOutline = Pick<DestinationRow, (typeof OUTLINE_COLUMNS)[number]>;

const OUTLINE_COLUMNS = [
  'id',
  'name',
  'alternateNames',
  'countryCode',
  'timeZone',
  'lat',
  'lng',
  'radiusM',
] as const;

const PLACE_COUNT = sql<number>`(
  SELECT count(*) FROM places WHERE destination_id = destinations.id AND is_listed
)`.as('placeCount');

const outlinesByDatabase = new WeakMap<Database, DestinationOutline[]>();

/** Reads the table once, because only `prepareDatabase` writes it. */
export async function listDestinationOutlines(database: Database): Promise<DestinationOutline[]> {
  const outlines =
    outlinesByDatabase.get(database) ??
    (await database.selectFrom('destinations').select(OUTLINE_COLUMNS).orderBy('name').execute());
  outlinesByDatabase.set(database, outlines);
  return [...outlines];
}

export function listDestinations(
  database: Database,
): Promise<(Destination & DestinationOutline)[]> {
  return database
    .selectFrom('destinations')
    .select([...OUTLINE_COLUMNS, 'tagline', 'coverTypes', PLACE_COUNT])
    .orderBy('name')
    .execute();
}

export function findDestination(
  database: Database,
  destinationId: string,
): Promise<DestinationRow | undefined> {
  return database
    .selectFrom('destinations')
    .selectAll()
    .select(PLACE_COUNT)
    .where('id', '=', destinationId)
    .executeTakeFirst();
}

export async function listCatalogFileHashes(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('destinations').select('fileHash').execute();
  return rows.map((row) => row.fileHash);
}

export async function upsertDestination(
  database: Database,
  row: Insertable<Tables['destinations']>,
): Promise<void> {
  await database
    .insertInto('destinations')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}
