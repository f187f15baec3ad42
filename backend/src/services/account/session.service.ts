import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '@wayfinch/common';
import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isDeletedAccountToken } from '../../models/deletedAccountToken.model.ts';
import {
  deleteSession,
  insertSession,
  updateSessionExpiry,
  type Session,
} from '../../models/session.model.ts';
import { getSessionRoom } from '../../realtime/socketServer.ts';

export type { Session };

/** A session expires this long after its last use. */
const SESSION_TTL_DAYS = 90;
const TOKEN_LENGTH_BYTES = 32;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
  await insertSession(database, {
    userId,
    tokenHash: hashToken(token),
    expiresAt: addDays(now, SESSION_TTL_DAYS),
  });
  return token;
}

async function createRejectionError(database: Database, token: unknown): Promise<ApiError> {
  if (typeof token === 'string' && (await isDeletedAccountToken(database, hashToken(token)))) {
    return new ApiError('ACCOUNT_DELETED', 'Bearer token belongs to a deleted account');
  }
  return new ApiError('UNAUTHENTICATED', 'Bearer token is missing, unknown or expired');
}

export async function authenticateToken(
  { database, sessionLoader, clock }: Dependencies,
  token: unknown,
): Promise<Session> {
  const now = clock.now();
  const session =
    typeof token === 'string' ? await sessionLoader.load(hashToken(token)) : undefined;
  if (!session || session.expiresAt <= now) throw await createRejectionError(database, token);

  // Extending at most once a day keeps most requests free of this write.
  const extendedExpiry = addDays(now, SESSION_TTL_DAYS);
  if (differenceInDays(extendedExpiry, session.expiresAt) >= 1) {
    await updateSessionExpiry(database, session.id, extendedExpiry);
  }
  return session;
}

export async function endSession(
  { database, socketServer }: Dependencies,
  sessionId: string,
): Promise<void> {
  await deleteSession(database, sessionId);
  socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
}
