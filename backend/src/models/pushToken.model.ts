import type { Language } from '@wayfinch/common';
import type { Database } from '../database/database.ts';

interface PushRecipient {
  userId: string;
  language: Language;
  tokens: string[];
}

/** A session has one token, and a token belongs to the session that registered it last. */
export async function replacePushToken(
  database: Database,
  { sessionId, token }: { sessionId: string; token: string },
): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
  await database
    .insertInto('pushTokens')
    .values({ sessionId, token })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
    .execute();
}

export function listPushRecipients(database: Database, folderId: string): Promise<PushRecipient[]> {
  return database
    .selectFrom('folderMembers')
    .innerJoin('users', 'users.id', 'folderMembers.userId')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select(['users.id as userId', 'language'])
    .select(({ fn }) => fn.agg<string[]>('array_agg', ['token']).as('tokens'))
    .where('folderId', '=', folderId)
    .groupBy('users.id')
    .execute();
}
