import type { PlaceDetail } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { PLACE_COLUMNS } from './place.model.ts';

/** `description` is the catalog's own text. */
type PlaceDetailRow = Omit<PlaceDetail, 'descriptionLang' | 'photos'>;

/** Omits private places. */
export function listPlaceDetailRows(
  database: Database,
  placeIds: string[],
): Promise<PlaceDetailRow[]> {
  return database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .select([
      'localName',
      'address',
      'reason',
      'localTip',
      'priceLevel',
      'isIndoor',
      'isChildFriendly',
      'isReservationRecommended',
      'description',
      'sources',
    ])
    .where('id', '=', sql<string>`ANY(${placeIds})`)
    .where('origin', '=', 'catalog')
    .execute();
}
