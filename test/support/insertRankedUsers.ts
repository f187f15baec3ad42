import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { ALL_TIME_PERIOD_KEY } from '@wayfinch/backend/src/models/score.model.ts';
import { DEFAULT_ALERT_RADIUS_M, getWeekStartDate } from '@wayfinch/common';
import { sql, type RawBuilder } from 'kysely';

/**
 * Inserts users who reached `xp` earlier this week, with no visit rows. An SQL expression for `xp`
 * is evaluated once per user.
 */
export async function insertRankedUsers(
  { database, clock }: Dependencies,
  userCount: number,
  xp: number | RawBuilder<number>,
): Promise<void> {
  const now = clock.now();
  // Ascending ids append to each index, which is faster than inserting at random positions.
  await sql`
    WITH new_users AS (
      INSERT INTO users (id, email, display_name, language, alert_radius_m, created_at, xp)
      SELECT id, id || '@example.com', 'Traveler ' || user_number, 'en',
        ${DEFAULT_ALERT_RADIUS_M}, ${now}::timestamptz - random() * interval '1 hour', ${xp}
      FROM (
        SELECT gen_random_uuid() AS id, user_number
        FROM generate_series(1, ${userCount}) AS user_number ORDER BY id
      ) AS sorted_ids
      RETURNING id, xp, created_at
    )
    INSERT INTO scores (user_id, period_key, xp, reached_at, is_hidden)
    SELECT id, period_key, xp, created_at, false
    FROM new_users, unnest(ARRAY[${getWeekStartDate(now)}, ${ALL_TIME_PERIOD_KEY}]) AS period_key
  `.execute(database);
}
