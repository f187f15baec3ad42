import type { Insertable } from 'kysely';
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

export function findSession(database: Database, tokenHash: Buffer): Promise<Session | undefined> {
  return database
    .selectFrom('sessions')
    .select(['id', 'userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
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
