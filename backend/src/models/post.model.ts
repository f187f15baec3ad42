import { normalizeText, type PostFilter, type PostSummary } from '@wayfinch/common';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import { isOlderThanCursor, type PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';
import type { SnapshotStop } from '../database/tables/community.tables.ts';
import { getImagePath } from './image.model.ts';
import { selectPlaceJson } from './place.model.ts';
import { deletePostImages } from './postPhoto.model.ts';
import { toAuthor, type AuthorRow } from './profile.model.ts';
import { isContentVisible } from './visibility.ts';

export type PostQuery = PostFilter & PageQuery & { postId?: string };

interface PostRow extends Omit<PostSummary, 'author' | 'photos' | 'createdAt'>, AuthorRow {
  imageIds: string[];
  createdAt: Date;
}

function toPostSummary(row: PostRow): PostSummary {
  const { displayName, avatarImageId, hostStatus, imageIds, createdAt, ...post } = row;
  return {
    ...post,
    author: toAuthor(row),
    photos: imageIds.map((imageId) => ({ imageId, url: getImagePath(imageId) })),
    createdAt: createdAt.toISOString(),
  };
}

/** OFFSET 0 keeps the other filters out, with which a reused plan would read a whole city. */
function selectSavedPosts(viewerId: string): RawBuilder<unknown> {
  return sql`(
    SELECT * FROM posts
    WHERE id = ANY(ARRAY(SELECT post_id FROM post_saves WHERE user_id = ${viewerId})) OFFSET 0
  )`;
}

function matchesQuery(viewerId: string, query: PostQuery): RawBuilder<unknown> {
  const { postId, city, type, authorId, hostsOnly, cursor } = query;
  const conditions = [
    isContentVisible('posts', viewerId),
    isOlderThanCursor(['posts.createdAt', 'posts.id'], cursor),
  ];
  if (postId) conditions.push(sql`posts.id = ${postId}`);
  if (city) conditions.push(sql`posts.city_key = ${normalizeText(city)}`);
  if (type) conditions.push(sql`posts.type = ${type}`);
  if (authorId) conditions.push(sql`posts.author_id = ${authorId}`);
  if (hostsOnly) conditions.push(sql`posts.is_by_host`);
  return sql.join(conditions, sql` AND `);
}

/** Returns up to `query.limit + 1` of the posts that `viewerId` can see, newest first. */
export async function listVisiblePosts(
  database: Database,
  viewerId: string,
  query: PostQuery,
): Promise<PostSummary[]> {
  const candidatePosts = query.savedOnly ? selectSavedPosts(viewerId) : sql`posts`;
  const { rows } = await sql<PostRow>`
    SELECT page.id, page.author_id, page.type, page.city, page.text, page.route, page.created_at,
      page.like_count AS likes, users.display_name, users.avatar_image_id, users.host_status,
      ${selectPlaceJson('page.placeId')} AS place,
      ARRAY(
        SELECT image_id FROM post_photos WHERE post_id = page.id ORDER BY index_in_post
      ) AS image_ids,
      (
        SELECT count(*) FROM comments
        WHERE post_id = page.id AND ${isContentVisible('comments', viewerId)}
      ) AS comment_count,
      EXISTS (SELECT FROM post_likes WHERE post_id = page.id AND user_id = ${viewerId}) AS is_liked,
      EXISTS (SELECT FROM post_saves WHERE post_id = page.id AND user_id = ${viewerId}) AS is_saved
    FROM (
      SELECT * FROM ${candidatePosts} AS posts WHERE ${matchesQuery(viewerId, query)}
      ORDER BY created_at DESC, id DESC LIMIT ${query.limit + 1}
    ) AS page
    JOIN users ON users.id = page.author_id
    ORDER BY page.created_at DESC, page.id DESC
  `.execute(database);
  return rows.map(toPostSummary);
}

export async function listSnapshotStops(
  database: Database,
  postId: string,
): Promise<SnapshotStop[]> {
  const row = await database
    .selectFrom('posts')
    .select('planSnapshot')
    .where('id', '=', postId)
    .executeTakeFirst();
  return row?.planSnapshot ?? [];
}

/** Also finds the author of a hidden post. */
export async function findPostAuthorId(
  database: Database,
  postId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', postId)
    .executeTakeFirst();
  return row?.authorId;
}

/** Returns false when a post with the same id exists. */
export async function insertPostRow(
  database: Database,
  row: Omit<Insertable<Tables['posts']>, 'cityKey'>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('posts')
    .values({ ...row, cityKey: normalizeText(row.city) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Also deletes the photos of the post. */
export async function deletePostRow(transaction: Database, postId: string): Promise<void> {
  await deletePostImages(transaction, postId);
  await transaction.deleteFrom('posts').where('id', '=', postId).execute();
}
