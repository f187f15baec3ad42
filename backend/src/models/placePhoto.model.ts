import type { PlacePhoto } from '@wayfinch/common';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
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

/**
 * An expression for the photos of a row of `places` that `viewerId` can see: the operator's in
 * import order, then travelers' photos, newest first.
 */
export function selectVisiblePhotosJson(viewerId: string) {
  return sql<Omit<PlacePhoto, 'url'>[]>`to_json(ARRAY(
    SELECT json_build_object(
      'imageId', image_id, 'width', width, 'height', height,
      'credit', coalesce(credit, display_name, ''),
      'post', (
        SELECT json_build_object('id', post_id, 'authorId', images.owner_id)
        FROM post_photos
        WHERE post_photos.image_id = images.id AND post_id IS NOT NULL
      )
    )
    FROM place_photos
    JOIN images ON images.id = image_id
    LEFT JOIN users ON users.id = images.owner_id
    WHERE place_id = places.id AND NOT images.is_hidden
      AND (images.owner_id IS NULL OR ${isUserVisible('images.ownerId', viewerId)})
    ORDER BY CASE WHEN images.owner_id IS NULL THEN images.created_at END,
      images.created_at DESC, image_id
    LIMIT ${sql.lit(MAX_PHOTOS_PER_PLACE)}
  ))`;
}
