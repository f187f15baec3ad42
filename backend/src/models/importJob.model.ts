import { ACTIVE_IMPORT_STATUSES } from '@wayfinch/common';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../database/database.ts';
import { isOlderThanCursor, type PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';

export type ImportJobRow = Selectable<Tables['importJobs']>;
export type NewImportJobRow = Insertable<Tables['importJobs']>;
export type ImportJobKey = Pick<ImportJobRow, 'id' | 'userId'>;

export const IMPORT_SUMMARY_COLUMNS = [
  'id',
  'sourceType',
  'sourceUrl',
  'platform',
  'title',
  'status',
  'stage',
  'error',
  'createdAt',
] as const;

/** Returns false when `row.id` exists. */
export async function insertImportJob(database: Database, row: NewImportJobRow): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('importJobs')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Queues the worker task in SQL, so that it commits together with the caller's transaction. */
export async function enqueueImportRun(
  database: Database,
  jobId: string,
  delayMs = 0,
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      'runImport',
      json_build_object('id', ${jobId}::uuid),
      run_at := now() + ${delayMs} * interval '1 millisecond'
    )`.execute(database);
}

export function findImportJob(database: Database, id: string): Promise<ImportJobRow | undefined> {
  return database.selectFrom('importJobs').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Returns up to `limit + 1` rows, newest first. */
export function listImportSummaryRows(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  return database
    .selectFrom('importJobs')
    .select(IMPORT_SUMMARY_COLUMNS)
    .select(
      sql<number>`(
        SELECT count(*) FROM import_candidates WHERE job_id = import_jobs.id AND NOT is_removed
      )`.as('resultCount'),
    )
    .where('userId', '=', userId)
    .where(isOlderThanCursor(['createdAt', 'id'], cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

export function listActiveImportJobs(database: Database, createdUntil: Date) {
  return database
    .selectFrom('importJobs')
    .select(['id', 'userId', 'createdAt'])
    .where('status', 'in', ACTIVE_IMPORT_STATUSES)
    .where('createdAt', '<=', createdUntil)
    .execute();
}

function buildActiveJobUpdate(database: Database, id: string) {
  return database
    .updateTable('importJobs')
    .where('id', '=', id)
    .where('status', 'in', ACTIVE_IMPORT_STATUSES);
}

/** Returns false when the job has ended or has been deleted. */
export async function updateActiveImportJob(
  database: Database,
  id: string,
  changes: Updateable<Tables['importJobs']>,
): Promise<boolean> {
  const result = await buildActiveJobUpdate(database, id).set(changes).executeTakeFirst();
  return result.numUpdatedRows === 1n;
}

/** Returns false while another worker holds the lease. */
export async function acquireImportLease(
  database: Database,
  id: string,
  { now, leaseExpiresAt }: { now: Date; leaseExpiresAt: Date },
): Promise<boolean> {
  const result = await buildActiveJobUpdate(database, id)
    .set({ status: 'analyzing', leaseExpiresAt })
    .where('leaseExpiresAt', '<=', now)
    .executeTakeFirst();
  return result.numUpdatedRows === 1n;
}

export async function deleteImportJob(database: Database, id: string): Promise<void> {
  await database.deleteFrom('importJobs').where('id', '=', id).execute();
}

export async function deleteImportJobsBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('importJobs').where('createdAt', '<', cutoff).execute();
}
