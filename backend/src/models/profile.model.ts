import type { Author, HostStatus, Profile } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { toPublicUser } from './user.model.ts';
import { isUserVisible } from './visibility.ts';

export interface AuthorRow {
  authorId: string;
  displayName: string;
  avatarImageId: string | null;
  hostStatus: HostStatus;
}

export function toAuthor(row: AuthorRow): Author {
  return { ...toPublicUser({ ...row, id: row.authorId }), isHost: row.hostStatus === 'approved' };
}

export async function findVisibleProfile(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<Profile | undefined> {
  const { rows } = await sql<AuthorRow & Omit<Profile, keyof Author>>`
    SELECT id AS author_id, display_name, avatar_image_id, host_status, home_city,
      (
        SELECT json_build_object('bio', bio, 'city', city, 'languages', languages)
        FROM host_applications WHERE user_id = users.id AND users.host_status = 'approved'
      ) AS host,
      (SELECT count(*) FROM posts WHERE author_id = users.id AND NOT hidden) AS post_count,
      (SELECT count(*) FROM follows WHERE followee_id = users.id) AS follower_count,
      (SELECT count(*) FROM follows WHERE follower_id = users.id) AS following_count
    FROM users WHERE id = ${userId} AND ${isUserVisible('users.id', viewerId)}
  `.execute(database);
  const [row] = rows;
  if (!row) return undefined;

  const { authorId, displayName, avatarImageId, hostStatus, ...details } = row;
  return { ...toAuthor(row), ...details };
}
