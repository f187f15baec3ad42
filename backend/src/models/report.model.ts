import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

/** Returns false when the reporter already has a report in the case. */
export async function insertReport(
  database: Database,
  row: Insertable<Tables['reports']>,
): Promise<boolean> {
  const insertedRow = await database
    .insertInto('reports')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('caseId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export async function countUnreviewedReports(database: Database, caseId: string): Promise<number> {
  const { reportCount } = await database
    .selectFrom('reports')
    .select(sql<number>`count(*)`.as('reportCount'))
    .where('caseId', '=', caseId)
    .where('isReviewed', '=', false)
    .executeTakeFirstOrThrow();
  return reportCount;
}

export async function markReportsReviewed(database: Database, caseId: string): Promise<void> {
  await database
    .updateTable('reports')
    .set({ isReviewed: true })
    .where('caseId', '=', caseId)
    .execute();
}
