import type { PlacePhoto } from '@wayfinch/common';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import { getImagePath } from './image.model.ts';
import { isUserVisible } from './visibility.ts';

const MAX_PHOTOS_PER_PLACE = 12;

export async function insertPlacePhoto(
  database: Database,
  row: Insertable<Tables['placePhotos']>,
): Promise<void> {
  await database.insertInto('placePhotos').values(row).execute();
}

/** Returns false when the place has no photo with `sourceHash`. */
export async function updateImportedPhotoCredit(
  database: Database,
  { placeId, sourceHash, credit }: { placeId: string; sourceHash: string; credit: string },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('placePhotos')
    .set({ credit })
    .where('placeId', '=', placeId)
    .where('sourceHash', '=', sourceHash)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns the operator's photos in import order, then travelers' photos, newest first. */
export async function listVisiblePhotos(
  database: Database,
  placeIds: string[],
  viewerId: string,
): Promise<(PlacePhoto & { placeId: string })[]> {
  // The subquery hides the length of placeIds from the planner, which can then reuse its plan.
  const { rows } = await sql<Omit<PlacePhoto, 'url'> & { placeId: string }>`
    SELECT photos.*
    FROM unnest((SELECT ${placeIds}::uuid[])) AS requested(id),
    LATERAL (
      SELECT place_id, image_id, width, height, coalesce(credit, display_name, '') AS credit
      FROM place_photos
      JOIN images ON images.id = image_id
      LEFT JOIN users ON users.id = images.owner_id
      WHERE place_id = requested.id AND NOT images.is_hidden
        AND (images.owner_id IS NULL OR ${isUserVisible('images.ownerId', viewerId)})
      ORDER BY CASE WHEN images.owner_id IS NULL THEN images.created_at END,
        images.created_at DESC, image_id
      LIMIT ${MAX_PHOTOS_PER_PLACE}
    ) AS photos
  `.execute(database);
  return rows.map((row) => ({ ...row, url: getImagePath(row.imageId) }));
}
