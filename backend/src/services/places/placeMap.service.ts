import type { NearbyPlaces, NearbyQuery, ViewportPlaces, ViewportQuery } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { computeBoundsCenter } from '../../geo/bounds.ts';
import { listNearestPlaces, listProminentPlaces } from '../../models/placeMap.model.ts';
import { findAreaAt } from './area.service.ts';

/** A taller viewport shows more than one city, so the city at its center does not name it. */
const MAX_NAMED_VIEWPORT_HEIGHT_DEGREES = 1.5;

export async function getNearbyPlaces(
  database: Database,
  query: NearbyQuery,
): Promise<NearbyPlaces> {
  const [items, area = null] = await Promise.all([
    listNearestPlaces(database, query),
    findAreaAt(database, query),
  ]);
  return { items, nextCursor: null, area };
}

export async function getViewportPlaces(
  database: Database,
  query: ViewportQuery,
): Promise<ViewportPlaces> {
  const isCityScale = query.north - query.south <= MAX_NAMED_VIEWPORT_HEIGHT_DEGREES;
  const [places, area = null] = await Promise.all([
    listProminentPlaces(database, { ...query, limit: query.limit + 1 }),
    isCityScale ? findAreaAt(database, computeBoundsCenter(query)) : undefined,
  ]);
  return {
    items: places.slice(0, query.limit),
    nextCursor: null,
    area,
    isTruncated: places.length > query.limit,
  };
}
