import { ApiError, type Place } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { listPlacesByIds } from '../../models/place.model.ts';

/** Throws NOT_FOUND for a private place, as for an unknown `placeId`. */
export async function getCatalogPlace(database: Database, placeId: string): Promise<Place> {
  const [place] = await listPlacesByIds(database, [placeId]);
  if (place?.origin !== 'catalog') throw new ApiError('NOT_FOUND', `Place ${placeId} not found`);
  return place;
}
