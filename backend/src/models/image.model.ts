import type { Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

export function getImagePath(imageId: string): string {
  return `/images/${imageId}`;
}

export async function insertImage(
  database: Database,
  row: Insertable<Tables['images']>,
): Promise<string> {
  const { id } = await database
    .insertInto('images')
    .values(row)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function findVisibleJpeg(
  database: Database,
  imageId: string,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('images')
    .select('jpeg')
    .where('id', '=', imageId)
    .where('isHidden', '=', false)
    .executeTakeFirst();
  return row?.jpeg;
}

export async function findImageOwnerId(
  database: Database,
  imageId: string,
): Promise<string | null | undefined> {
  const row = await database
    .selectFrom('images')
    .select('ownerId')
    .where('id', '=', imageId)
    .executeTakeFirst();
  return row?.ownerId;
}

export async function deleteImage(database: Database, imageId: string): Promise<void> {
  await database.deleteFrom('images').where('id', '=', imageId).execute();
}
