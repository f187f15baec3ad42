import { sql, type Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

export type CandidateRow = Selectable<Tables['importCandidates']>;
export type CandidateKey = Pick<CandidateRow, 'jobId' | 'id'>;
export type CandidateFields = Pick<CandidateRow, 'name' | 'confidence' | 'placeId' | 'customPlace'>;

export async function insertCandidates(
  database: Database,
  jobId: string,
  candidates: CandidateFields[],
): Promise<void> {
  if (candidates.length === 0) return;
  await database
    .insertInto('importCandidates')
    .values(candidates.map((candidate) => ({ ...candidate, jobId })))
    .execute();
}

export async function upsertCandidate(
  database: Database,
  key: CandidateKey,
  fields: CandidateFields,
): Promise<void> {
  await database
    .insertInto('importCandidates')
    .values({ ...key, ...fields })
    .onConflict((conflict) =>
      conflict.columns(['jobId', 'id']).doUpdateSet({ ...fields, isRemoved: false }),
    )
    .execute();
}

/** Returns false when the candidate does not exist. */
export async function updateCandidateRemoval(
  database: Database,
  key: CandidateKey,
  isRemoved: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('importCandidates')
    .set({ isRemoved })
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return numUpdatedRows === 1n;
}

/** Removes the other candidates of the job that have the same place as candidate `id`. */
export async function removeDuplicateCandidates(
  database: Database,
  { jobId, id }: CandidateKey,
): Promise<void> {
  await sql`
    UPDATE import_candidates SET is_removed = true
    WHERE job_id = ${jobId} AND id <> ${id}
      AND place_id = (SELECT place_id FROM import_candidates WHERE job_id = ${jobId} AND id = ${id})
  `.execute(database);
}

export function listCandidateRows(database: Database, jobId: string): Promise<CandidateRow[]> {
  return database
    .selectFrom('importCandidates')
    .selectAll()
    .where('jobId', '=', jobId)
    .where('isRemoved', '=', false)
    .orderBy('sequenceNumber')
    .execute();
}
