import type { Database } from '../database/database.ts';

export async function insertDeletedAccountTokens(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .insertInto('deletedAccountTokens')
    .columns(['tokenHash', 'expiresAt'])
    .expression(
      database
        .selectFrom('sessions')
        .select(['tokenHash', 'expiresAt'])
        .where('userId', '=', userId),
    )
    .execute();
}

export async function isDeletedAccountToken(
  database: Database,
  tokenHash: Buffer,
): Promise<boolean> {
  const row = await database
    .selectFrom('deletedAccountTokens')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteExpiredAccountTokens(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('deletedAccountTokens').where('expiresAt', '<=', now).execute();
}
