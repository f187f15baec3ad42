import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

export async function hasReply(
  database: Database,
  userId: string,
  replyId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('threadTurns')
    .select('replyId')
    .where('replyId', '=', replyId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertReport(database: Database, row: Tables['reports']): Promise<void> {
  await database
    .insertInto('reports')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
