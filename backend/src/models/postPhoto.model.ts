import type { Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

/** Stores a photo that belongs to no post yet. Returns false when an image has the same id. */
export async function insertUnattachedPhoto(
  transaction: Database,
  image: Insertable<Tables['images']>,
): Promise<boolean> {
  const row = await transaction
    .insertInto('images')
    .values(image)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!row) return false;

  await transaction.insertInto('postPhotos').values({ imageId: row.id }).execute();
  return true;
}

/** Returns false unless `imageId` is an unattached photo of `ownerId`. */
export async function attachPhoto(
  database: Database,
  ownerId: string,
  { imageId, ...position }: { imageId: string; postId: string; indexInPost: number },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('postPhotos')
    .from('images')
    .set(position)
    .whereRef('images.id', '=', 'postPhotos.imageId')
    .where('images.id', '=', imageId)
    .where('images.ownerId', '=', ownerId)
    .where('postPhotos.postId', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export async function deletePostImages(database: Database, postId: string): Promise<void> {
  const imageIds = database.selectFrom('postPhotos').select('imageId').where('postId', '=', postId);
  await database.deleteFrom('images').where('id', 'in', imageIds).execute();
}

export async function deleteUnattachedPhotosBefore(
  database: Database,
  cutoff: Date,
): Promise<void> {
  const imageIds = database.selectFrom('postPhotos').select('imageId').where('postId', 'is', null);
  await database
    .deleteFrom('images')
    .where('id', 'in', imageIds)
    .where('createdAt', '<', cutoff)
    .execute();
}
