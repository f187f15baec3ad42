import { CompiledQuery, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

export interface Session {
  id: string;
  userId: string;
  expiresAt: Date;
}

export async function insertSession(
  database: Database,
  row: Insertable<Tables['sessions']>,
): Promise<void> {
  await database.insertInto('sessions').values(row).execute();
}

/** Bypasses the query builder, because every request runs it. */
export async function findSession(
  database: Database,
  tokenHash: Buffer,
): Promise<Session | undefined> {
  const { rows } = await database.executeQuery<Session>(
    CompiledQuery.raw('SELECT id, user_id, expires_at FROM sessions WHERE token_hash = $1', [
      tokenHash,
    ]),
  );
  return rows[0];
}

export async function updateSessionExpiry(
  database: Database,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await database.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}
