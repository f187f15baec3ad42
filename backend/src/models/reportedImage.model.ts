import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** Derives `images.is_hidden` for the avatar and post photos of `ownerId`. */
export async function updateImageVisibility(transaction: Database, ownerId: string): Promise<void> {
  // Locking in a separate statement lets the update read what a concurrent decision committed.
  await transaction
    .selectFrom('images')
    .select('id')
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await sql`
    UPDATE images
    SET is_hidden = users.is_profile_hidden OR EXISTS (
      SELECT FROM post_photos JOIN posts ON posts.id = post_id
      WHERE image_id = images.id AND posts.hidden
    )
    FROM users
    WHERE users.id = ${ownerId} AND images.owner_id = users.id
      AND (images.id = avatar_image_id OR EXISTS (SELECT FROM post_photos WHERE image_id = images.id))
  `.execute(transaction);
}

/** Finds the image, hidden or not, only when it belongs to the item of the case. */
export async function findReportedJpeg(
  database: Database,
  caseId: string,
  imageId: string,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('moderationCases')
    .leftJoin('postPhotos', 'postPhotos.postId', 'moderationCases.postId')
    .leftJoin('users', 'users.id', 'profileId')
    .innerJoin('images', (join) => join.on(sql<boolean>`images.id IN (image_id, avatar_image_id)`))
    .select('jpeg')
    .where('moderationCases.id', '=', caseId)
    .where('images.id', '=', imageId)
    .executeTakeFirst();
  return row?.jpeg;
}
