import DataLoader from 'dataloader';
import { CompiledQuery, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

const MAX_BATCH_SIZE = 50;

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

/** Loads a session by the SHA-256 hash of its token. */
export type SessionLoader = DataLoader<Buffer, Session | undefined>;

/** Bypasses the query builder, because every request runs it. */
async function findSessions(
  database: Database,
  tokenHashes: readonly Buffer[],
): Promise<(Session | undefined)[]> {
  const { rows } = await database.executeQuery<Session & { tokenHash: Buffer }>(
    CompiledQuery.raw(
      'SELECT id, user_id, expires_at, token_hash FROM sessions WHERE token_hash = ANY((SELECT $1::bytea[])::bytea[])',
      [tokenHashes],
    ),
  );
  return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash.equals(tokenHash)));
}

/** The requests of one event-loop turn share a query. Nothing is cached, so a sign-out is immediate. */
export function createSessionLoader(database: Database): SessionLoader {
  return new DataLoader((tokenHashes) => findSessions(database, tokenHashes), {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: MAX_BATCH_SIZE,
  });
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
